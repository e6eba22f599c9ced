import ICAL from 'ical.js';
import type { TextSpan } from '../model/reading';
import { FileFault } from './file-fault';

export interface ContentLine extends TextSpan {
  /** In lower case. */
  name: string;
  /** Unfolded. */
  text: string;
}

/** What stands between a BEGIN and its END. */
export interface Component extends TextSpan {
  name: string;
  lines: ContentLine[];
  children: Component[];
}

export interface Property {
  parameters: Record<string, string | undefined>;
  /** As jCal (RFC 7265) has them. */
  values: unknown[];
}

function contentLines(text: string): ContentLine[] {
  // A mail or a web page may have indented the whole file.
  const indent = /^([ \t]*)BEGIN:V/im.exec(text)?.[1] ?? '';
  const lines: ContentLine[] = [];
  for (const { 0: whole, index } of text.matchAll(/[^\r\n\uFEFF][^\r\n]*/g)) {
    const line = whole.startsWith(indent) ? whole.slice(indent.length) : whole;
    const [last, end] = [lines.at(-1), index + whole.length];
    if (last && /^[ \t\u00A0]/.test(line)) Object.assign(last, { text: last.text + line.slice(1), end });
    else if (line)
      lines.push({ name: /^[\w-]+(?=[;:])/.exec(line)?.[0].toLowerCase() ?? '', text: line, start: index, end });
  }
  return lines;
}

/**
 * The text as a tree, whose root holds whatever stands around the file. The library's own tree has no offsets, and it
 * gives up a whole file for one bad line that nobody needs, such as the map data that Apple leaves unescaped.
 */
export function componentsOf(text: string): Component {
  const root: Component = { name: '', lines: [], children: [], start: 0, end: text.length };
  const parents: Component[] = [];
  let open = root;
  for (const line of contentLines(text)) {
    const [, edge, name = ''] = /^(begin|end):([\w-]+)\s*$/.exec(line.text.slice(0, 80).toLowerCase()) ?? [];
    if (edge === 'begin') {
      const child = { name, lines: [], children: [], start: line.start, end: line.end };
      open.children.push(child);
      parents.push(open);
      open = child;
    } else if (edge === 'end') {
      if (name !== open.name) throw new FileFault('calendar-damaged');
      open.end = line.end;
      open = parents.pop() ?? root;
    } else open.lines.push(line);
  }
  if (open !== root) throw new FileFault('calendar-damaged');
  return root;
}

/** The library throws plain errors at what it can't parse. */
export function parsed<T>(parse: () => T): T {
  try {
    return parse();
  } catch (cause) {
    throw Object.assign(new FileFault('calendar-damaged'), { cause });
  }
}

export function propertiesOf({ lines }: Component, name: string): Property[] {
  return lines
    .filter((line) => line.name === name)
    .map(({ text }) => {
      // Some servers put spaces after a rule's commas.
      const line = name === 'rrule' ? text.replace(/\s/g, '').toUpperCase() : text.trimEnd();
      const [, parameters, , ...values] = parsed<[string, Property['parameters'], ...unknown[]]>(() =>
        ICAL.parse.property(line),
      );
      return { parameters, values };
    });
}

export function textsOf(component: Component, name: string): string[] {
  return propertiesOf(component, name).map(({ values }) => values.join(',').trim());
}

/** Empty where there is none. */
export function textIn(component: Component, name: string): string {
  return textsOf(component, name)[0] ?? '';
}

/** For a property that holds one of a few fixed words. */
export function wordIn(component: Component, name: string): string {
  return textIn(component, name).toUpperCase();
}
