import type { ReadTime, TextSpan } from '../../model/reading';
import { spanOfAnchor, type Survey } from '../candidates/anchors';
import { giverOf, giversTo, type Judged } from '../choices/candidate';
import { hasDay, isDated } from '../dates/when';
import { spanOf } from '../text/excerpt';

const MAX_GAP_CHARS = 16;

const inOrder = (spans: TextSpan[]): TextSpan[] => [...spans].sort((left, right) => left.start - right.start);

/** In text order, with those that only a few words part made one. */
export function joinedSpans(spans: TextSpan[], text: string): TextSpan[] {
  const joined: TextSpan[] = [];
  for (const { start, end } of inOrder(spans)) {
    const last = joined.at(-1);
    if (last && start - last.end <= MAX_GAP_CHARS && !/[\n\r]/.test(text.slice(last.end, start)))
      last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}

/** The sentences and lines that nothing was read from. */
export function leftoversOf({ sentences, asides }: Survey, sources: TextSpan[]): TextSpan[] {
  const used = inOrder(sources);
  const pieces = inOrder([
    ...asides,
    ...sentences.map(({ excerpt, block }) => (block.role === 'row' ? block.span : spanOf(excerpt))),
  ]);
  let next = 0;
  return pieces.filter(({ start, end }, index) => {
    while ((used[next]?.end ?? Infinity) <= start) next++;
    return (used[next]?.start ?? Infinity) >= end && pieces[index - 1]?.start !== start;
  });
}

/** Every day and time in the text. A time has the day of its heading, or of the item that uses it. */
export function timesOf({ dates }: Survey, judged: Judged[]): ReadTime[] {
  const dated = judged.filter((one) => one.isKept || giverOf(one, 'day')).reverse();
  const days = new Map(
    dated.flatMap((one) => [one.anchor, ...giversTo(one)].map((date) => [date, one.timing.date] as const)),
  );
  return dates
    .filter(({ when }) => isDated(when))
    .map((anchor) => ({
      words: spanOfAnchor(anchor),
      date:
        hasDay(anchor.when) || anchor.when.minutesFromNow
          ? anchor.own.date
          : (days.get(anchor) ?? anchor.dayHeading?.own.date ?? null),
      start: anchor.own.start,
      durationMin: anchor.own.durationMin,
    }));
}
