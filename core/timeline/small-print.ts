import type { Clock } from '../time/clock';
import type { TimeWording } from '../time/time-wording';

/**
 * A title in lines of about so many letters, the last of which runs on. It breaks only between words: in a narrow block,
 * "Orthodont" cut at the edge reads better than "Orthodo" over "ntist".
 */
export function titleLines(title: string, letters: number, maxLines: number): string[] {
  const lines: string[] = [];
  for (const word of title.split(/\s+/)) {
    const last = lines.at(-1);
    const isLastLine = lines.length >= maxLines;
    if (last && isLastLine && last.length >= letters) break;
    const joins = last && (isLastLine || last.length + 1 + word.length <= letters);
    lines.push(joins ? `${lines.pop()} ${word}` : word);
  }
  return lines;
}

/** "17:00" or "5p", for where a few letters are all that fit. */
export function shortClock(clock: Clock, wording: TimeWording): string {
  return wording.clock(clock).replace(/(:00)? (.)m$/, '$2');
}
