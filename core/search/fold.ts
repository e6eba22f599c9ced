/** Letters and marks that Unicode does not take apart, as people type them without. */
const PLAIN: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', '’': "'" };
const MARKED = new RegExp(`[\\u0300-\\u036f${Object.keys(PLAIN).join('')}]`, 'g');

/** Text without its case and accents. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(MARKED, (marked) => PLAIN[marked] ?? '');
}

/** What a query asks for: each of these, anywhere and in any order. */
export function termsOf(query: string): string[] {
  return [...new Set(fold(query).match(/\S+/g))];
}
