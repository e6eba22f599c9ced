import { titleFrom } from '../capture/title-from';
import type { Reading, TextSpan } from '../model/reading';
import { touches } from '../model/spans';

/** A line as a title or a place: its longest stretch without a day or a time. */
export function nameIn(text: string, line: TextSpan, { times }: Reading): string {
  const cuts = times.map(({ words }) => words).filter((words) => touches(words, line));
  const [longest = ''] = [...cuts, { start: line.end }]
    .map(({ start }, index) => text.slice(cuts[index - 1]?.end ?? line.start, start))
    .map((words) => (cuts.length > 0 ? words.replace(/^\W*(?:at|in)\b|\b(?:is )?(?:at|on|by|from)\W*$/gi, '') : words))
    .sort((a, b) => b.length - a.length);
  return titleFrom(/\p{L}/u.test(longest) ? longest : text.slice(line.start, line.end));
}
