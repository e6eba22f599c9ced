import { lazily, remembering } from './memo';

type Template<Result> = (strings: TemplateStringsArray, ...parts: (string | number)[]) => Result;

/** A piece of a regular expression. It may run over several lines: a line break and its indent are ignored. */
export const piece: Template<string> = (strings, ...parts) => String.raw(strings, ...parts).replace(/\n\s*/g, '');

/** A pattern that ignores case. */
export const pattern: Template<RegExp> = (strings, ...parts) => new RegExp(piece(strings, ...parts), 'i');

/** A pattern that ignores case and finds every match. */
export const everyMatch: Template<RegExp> = (strings, ...parts) => new RegExp(piece(strings, ...parts), 'gi');

/** A pattern in which capitals count. */
export const casedPattern: Template<RegExp> = (strings, ...parts) => new RegExp(piece(strings, ...parts));

/** A comma-separated list as a piece that matches any entry, longest first. `(a|b)` and `?` spell variants. */
export const anyOf: Template<string> = (strings, ...parts) => {
  const entries = String.raw(strings, ...parts)
    .trim()
    .split(/,\s+/)
    .sort((left, right) => right.length - left.length);
  return `(?:${entries.join('|').replace(/\((?!\?)/g, '(?:')})`;
};

/** A space-separated list of single words. */
export const wordSet: Template<ReadonlySet<string>> = (strings, ...parts) =>
  new Set(
    String.raw(strings, ...parts)
      .trim()
      .split(/\s+/),
  );

export interface Glossary<Value> {
  /** Matches any spelling. */
  piece: string;
  lookUp(text: string): Value | undefined;
}

/** Values by their spellings, each key a piece of a pattern. */
export function glossary<Value>(entries: Record<string, Value>): Glossary<Value> {
  const spellings = lazily(() => Object.keys(entries).map((key) => pattern`^${anyOf`${key}`}$`));
  const indexOf = remembering((text) => spellings().findIndex((spelling) => spelling.test(text)));
  const values = Object.values(entries);
  return { piece: anyOf`${Object.keys(entries).join(', ')}`, lookUp: (text) => values[indexOf(text)] };
}

/** Letters of any script, as ranges: a Unicode property class would be compiled into a large table. */
export const LETTERS = piece`a-zA-Z\u00c0-\u1fff\u3040-\udfff\uf900-\ufdff\ufe70-\ufefc`;

const WORD = new RegExp(piece`[${LETTERS}\d]+(?:['-][${LETTERS}\d]+|:1\b)*`, 'g');
const WORD_CHARACTER = casedPattern`[${LETTERS}\d]`;

export function wordsOf(text: string): string[] {
  return text.toLowerCase().match(WORD) ?? [];
}

export function hasWords(text: string): boolean {
  return WORD_CHARACTER.test(text);
}

/** The named groups of each match of a global pattern. Hermes's `matchAll` loses them, so this uses `exec`. */
export function groupsOfEach(text: string, everyOne: RegExp): Partial<Record<string, string>>[] {
  const groups = [];
  everyOne.lastIndex = 0;
  for (let match = everyOne.exec(text); match?.[0]; match = everyOne.exec(text)) groups.push(match.groups ?? {});
  return groups;
}
