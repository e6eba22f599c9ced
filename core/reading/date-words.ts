// What a language model's reading needs: it names the things and quotes their date words, and the grammar places them.
import type { Doubt, ReadingContext } from '../model/reading';
import { mentionFinder } from './dates/find-mentions';
import { merged, overlaps } from './dates/phrases';
import type { When } from './dates/when';
import { cleanLines } from './page/clean-lines';
import { readWording } from './page/lay-out';
import { unwrap } from './page/unwrap';
import { momentAt, sentAt } from './slots/sent-at';
import { doubtsAbout, type Timing, timingOf } from './slots/timing';
import { spanOf } from './text/excerpt';

/** Under a chat stamp or a mail's date, "tomorrow" counts from when it was sent. */
export function contextAt(text: string, offset: number, context: ReadingContext): ReadingContext {
  const stamp = unwrap(text).find(({ lines }) =>
    lines.some((line) => line.text !== '' && spanOf(line).start <= offset && offset < spanOf(line).end),
  )?.stamp;
  return stamp ? { ...context, now: sentAt(stamp, context) } : context;
}

/** Each time that some date words give. The title only settles am or pm. Null if other words are among them. */
export function readDateWords(
  words: string,
  title: string,
  { now, zone, locale }: ReadingContext,
): (Timing & { doubts: Doubt[] })[] | null {
  const { tokens } = readWording(
    `on ${cleanLines(words)
      .map(({ text }) => text)
      .join(' ')}`,
    mentionFinder(locale),
  );
  if (tokens.some(({ word }) => word.isTelling || word.tag === 'number')) return null;
  const whens = tokens.reduce<When[]>(
    (known, { phrase }) =>
      known.flatMap((when) =>
        phrase && !overlaps(when, phrase.whens[0]) ? phrase.whens.map((part) => merged(when, part)) : when,
      ),
    [{}],
  );
  const read = momentAt(now, zone);
  const setting = { written: read, read, zone, words: title };
  return whens.map((when) => {
    const timing = timingOf(when, setting);
    return { ...timing, doubts: doubtsAbout(when, timing, setting) };
  });
}
