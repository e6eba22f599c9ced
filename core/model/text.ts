/** Cuts text to a length, at a word where there is one, and never inside an emoji's two halves. */
export function shorten(text: string, maxChars: number): string {
  if (text.length <= maxChars) return text;
  const head = text.slice(0, maxChars - 1).replace(/[\uD800-\uDBFF]$/, '');
  const lastSpace = text.lastIndexOf(' ', head.length);
  return `${(lastSpace > maxChars / 2 ? head.slice(0, lastSpace) : head).trimEnd()}…`;
}

export function countOf(count: number, noun: string): string {
  // Hermes builds one of the system's formatters for each call.
  return `${count < 1000 ? count : count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** A pattern for a web address in running text. */
export const LINK = String.raw`\b(?:https?://|www\.)[^\s<>"]*[^\s<>".,;:!?)\]]`;

/** With a capital first letter, unless its word has its own capitals, like "iPhone". */
export function capitalised(text: string): string {
  return /^[a-z][A-Z]|^(?:https?:|www\.)/.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Mon, Tue and Wed" */
export function listInWords(parts: readonly string[]): string {
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

/** Ends in "and 3 more" where there are too many. */
export function atMost(count: number, lines: readonly string[]): string[] {
  return lines.slice(0, count).concat(lines.length > count ? `and ${lines.length - count} more` : []);
}
