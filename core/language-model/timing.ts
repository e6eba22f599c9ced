import type { ReadingContext, ReadItem } from '../model/reading';
import { readClauses } from '../reading/clauses/read-clauses';
import { spanOf } from '../reading/excerpt';
import { mentionFinder } from '../reading/mentions/find-mentions';
import { readText } from '../reading/read-text';
import { sentAt } from '../reading/resolving/sent-at';
import { unwrap } from '../reading/wrapping/unwrap';
import { clockToMinutes, DAY_MINUTES } from '../time/clock';

/** A title that says nothing about time. */
const NEUTRAL = 'Appointment';

/** Under a chat stamp or a mail's date, "tomorrow" counts from when it was sent. */
export function contextAt(text: string, offset: number, context: ReadingContext): ReadingContext {
  const stamp = unwrap(text).find(({ lines }) =>
    lines.some((line) => line.text !== '' && spanOf(line).start <= offset && offset < spanOf(line).end),
  )?.stamp;
  if (!stamp) return context;
  const findMentions = mentionFinder(context.locale);
  return { ...context, now: sentAt(stamp, (sentence) => readClauses(sentence, findMentions), context) };
}

const clockFace = (item: ReadItem | undefined): number | null =>
  item?.start ? clockToMinutes(item.start) % (DAY_MINUTES / 2) : null;

/** What the rule reader makes of some date words: one item, or one for each occurrence. Null if they are no date. */
export function timingsOf(dateWords: string, title: string, context: ReadingContext): ReadItem[] | null {
  const readAs = (name: string): ReadItem[] => {
    const result = readText(`- ${name} ${dateWords}`, context);
    return result.ok ? result.reading.items : [];
  };
  const plain = readAs(NEUTRAL);
  if (plain.length === 0 || plain.some((item) => item.title !== NEUTRAL)) return null;
  // The title may settle am or pm, as in "Dinner at 7", but must not bring a day or time of its own.
  const titled = readAs(title);
  const changesOnlyHalfDay =
    titled.length === plain.length &&
    titled.every((item, nth) => item.start !== plain[nth]?.start && clockFace(item) === clockFace(plain[nth]));
  return changesOnlyHalfDay ? titled : plain;
}
