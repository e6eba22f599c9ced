import { DomUtils, parseDocument } from 'htmlparser2';

export type Node = ReturnType<typeof parseDocument>['children'][number];
export type Element = ReturnType<typeof DomUtils.findAll>[number];

const MAX_DEPTH = 200;

/** A page's nodes, cut off at a depth that any walk can reach. */
export function nodesOf(html: string): Node[] {
  const prune = (nodes: Node[], depth: number): Node[] => {
    for (const node of nodes)
      if (DomUtils.isTag(node)) node.children = depth < MAX_DEPTH ? prune(node.children, depth + 1) : [];
    return nodes;
  };
  return prune(parseDocument(html).children, 0);
}

export const named =
  (...names: string[]) =>
  ({ name }: Element): boolean =>
    names.includes(name);
