import { DomUtils } from 'htmlparser2';
import type { Page } from '../../model/page';
import { oneLine } from '../../model/text';
import { type Element, named, type Node } from './dom';

const { existsOne, findAll, isTag, isText, textContent } = DomUtils;

const setOf = (names: string): Set<string> => new Set(names.split(' '));
const UNREAD = setOf(
  'head title script style nav dialog button select textarea noscript template iframe svg s del strike',
);
const UNREAD_ROLES = setOf('navigation contentinfo dialog alertdialog search');
const PARAGRAPHS = setOf('article section aside table h1 h2 h3 h4 h5 h6');
const LINES = setOf(
  'p div br hr li ul ol dl dt dd tr td th caption header footer main address blockquote figure figcaption details summary form pre',
);
const HEADING_SIZES: Record<string, number> = { h1: 2, h2: 1.5, h3: 1.3, h4: 1.2 };
/** A cell with more than this lays out a page, and is no table's. */
const MAX_CELL_CHARS = 400;

/** An empty one parts two blocks. */
interface Line {
  text: string;
  size: number;
}

const GAP: Line = { text: '', size: 1 };

const isMain = ({ name, attribs }: Element): boolean => name === 'main' || attribs.role === 'main';
const isWithin = ({ parent }: Node, test: (element: Element) => boolean): boolean =>
  !!parent && isTag(parent) && (test(parent) || isWithin(parent, test));
const isMostlyLinks = (element: Element): boolean =>
  2 * oneLine(textContent(findAll(named('a'), element.children))).length > oneLine(textContent(element)).length;

function isUnread(element: Element): boolean {
  const { name, attribs, children } = element;
  if (UNREAD.has(name) || UNREAD_ROLES.has(attribs.role ?? '') || 'hidden' in attribs) return true;
  if (/display: ?none|line-through/.test(attribs.style ?? '')) return true;
  if (name === 'aside') return isMostlyLinks(element);
  const isSiteWide =
    (name === 'header' || name === 'footer' || attribs.role === 'banner') &&
    !isWithin(element, named('main', 'article', 'section'));
  return isSiteWide && !existsOne((inner) => inner.name === 'h1' && !isMostlyLinks(inner), children);
}

/** Styles set neighbouring elements apart, unless they are the halves of a word or a time. */
const runsOn = (before: string, after: string): boolean =>
  /^(?:[a-z]{2}|.[^\w£$€(]|:\d|\d(?:st|nd|rd|th)\b)|^[A-Z][a-z]/.test(before.slice(-1) + after);

const wordsIn = (element: Element): string =>
  linesIn(element.children, 1)
    .map(({ text }) => text)
    .filter(Boolean)
    .join(' ');

/** A cell that spans rows is repeated in each. */
function rowsOf(table: Element): Line[] {
  const grid: string[][] = [];
  const rows = findAll((row) => row.name === 'tr' && !isUnread(row), table.children);
  rows.forEach(({ children }, index) => {
    const row = (grid[index] ??= []);
    let column = 0;
    for (const cell of children.filter(isTag)) {
      while (row[column] !== undefined) column++;
      const [words, { rowspan, colspan }] = [wordsIn(cell), cell.attribs];
      for (let down = index; down < Math.min(rows.length, index + (Number(rowspan) || 1)); down++)
        (grid[down] ??= [])[column] = words;
      column += Math.min(Number(colspan) || 1, 50);
    }
  });
  const captions = findAll(named('caption'), table.children).map(wordsIn);
  return [...captions, ...grid.map((cells) => cells.join('\t'))]
    .filter((text) => text.trim())
    .map((text) => ({ text, size: 1 }));
}

function linesOf(element: Element, size: number): Line[] {
  const { name, children } = element;
  const laysOut = (inner: Element): boolean =>
    inner.name === 'table' || (inner.name === 'td' && oneLine(textContent(inner)).length > MAX_CELL_CHARS);
  if (name === 'table' && !existsOne(laysOut, children)) return [GAP, ...rowsOf(element), GAP];
  if (name === 'dt') return [];
  const [first, ...others] = linesIn(children, HEADING_SIZES[name] ?? size);
  if (!first) return [];
  const term = DomUtils.prevElementSibling(element);
  if (name === 'dd' && term?.name === 'dt')
    return [{ ...first, text: `${wordsIn(term).replace(/:$/, '')}: ${first.text}` }, ...others];
  if (name === 'li' && others.length === 0) return [{ ...first, text: `- ${first.text}` }];

  const texts = [first, ...others].map(({ text }) => text);
  const isDateBadge =
    texts.length <= 4 && texts.every((text) => /^\w{1,9}$/.test(text)) && texts.some((text) => /^\d\d?$/.test(text));
  if (isDateBadge) return [{ ...first, text: texts.join(' ') }];
  return PARAGRAPHS.has(name) || name === 'li' ? [GAP, first, ...others] : [first, ...others];
}

function linesIn(nodes: Node[], size: number): Line[] {
  const lines: Line[] = [];
  // In pieces, since a look at the end of a growing string copies all of it.
  const open: string[] = [];
  const close = (): void => {
    const text = oneLine(open.splice(0).join(''));
    if (text) lines.push({ text, size });
  };
  const walk = (node: Node): void => {
    if (isText(node)) open.push(runsOn(open.at(-1) ?? '', node.data) ? node.data : ` ${node.data}`);
    if (!isTag(node) || isUnread(node)) return;
    if (!LINES.has(node.name) && !PARAGRAPHS.has(node.name)) return node.children.forEach(walk);
    close();
    for (const line of linesOf(node, size)) lines.push(line);
  };
  nodes.forEach(walk);
  close();
  // A card's date may stand over its one heading.
  const isCard = lines.length < 10 && lines.filter((line) => line.size > size).length === 1;
  return isCard ? [GAP, ...lines.filter((line) => line !== GAP)] : lines;
}

/** A web page's own words. Where it marks its main part, only that is read, with its title and any panel beside it. */
export function wordsOf(nodes: Node[]): Page {
  const isWanted = (element: Element): boolean => isMain(element) || named('h1', 'aside')(element);
  const parts = findAll(
    (element) => isWanted(element) && !isWithin(element, (outer) => isWanted(outer) || isUnread(outer)),
    nodes,
  );
  const page: Page = { text: '', lines: [] };
  linesIn(parts.some(isMain) ? parts : nodes, 1).forEach(({ text, size }, index, lines) => {
    if (!text) return;
    if (page.text) page.text += lines[index - 1]?.text ? '\n' : '\n\n';
    page.lines.push({
      start: page.text.length,
      end: (page.text += text).length,
      size,
      sheet: 0,
      box: null,
      unclear: [],
    });
  });
  return page;
}
