import { uniqueBy } from '@/core/model/collections';
import { seriesIdOf } from '@/core/model/occurrence-ids';
import { atMost } from '@/core/model/text';
import type { BusyPeriod } from '@/core/schedule/busy';
import type { Diary } from '@/core/schedule/diary';
import { daysTouched, type Period } from '@/core/schedule/period';
import { clashesOf, type Freed, periodsOf, type Placeable, withoutItems, withPlaced } from '@/core/schedule/placing';
import { dayOf } from '@/core/time/zone';
import { describeSlots } from '@/core/timeline/describe-when';
import { freeSlotsFor } from '@/core/timeline/free-slots';
import { untilCalendarsAreRead } from '../calendars/events-store';
import { useClockStore } from '../clock-store';
import { ask } from '../question-store';
import { currentDiary } from './diary';

const MAX_LINES = 8;

interface Clash<T> {
  item: T;
  with: BusyPeriod[];
}

function linesOf(clashes: readonly Clash<Placeable>[]): string[] {
  const { wording, zone } = useClockStore.getState();
  const others = clashes.flatMap((clash) => clash.with);
  const lines = uniqueBy(others, ({ id }) => id)
    .sort((left, right) => left.start - right.start)
    .map((busy) => `${busy.title}, ${wording.date(dayOf(busy.start, zone))}, ${wording.period(busy)}`);
  return atMost(MAX_LINES, lines);
}

/** A period is the free slot that the user chose for `item`. */
async function warn(diary: Diary, clashes: Clash<Placeable>[], item: Placeable): Promise<Period | 'anyway' | null> {
  const { wording, now } = useClockStore.getState();
  const slots = freeSlotsFor(diary, item, now);
  const isAlone = clashes.length === 1;
  const newIds = clashes.map((clash) => seriesIdOf(clash.item.id));
  const areAllNew = clashes.every((clash) => clash.with.every(({ id }) => newIds.includes(seriesIdOf(id))));
  const heading = describeSlots(slots, item, wording, diary);
  const answer = await ask({
    title: 'Times overlap',
    message: isAlone
      ? `“${item.title}” overlaps:`
      : `${clashes.length} new items overlap ${areAllNew ? 'each other' : 'these'}:`,
    lines: linesOf(clashes),
    offers: { heading: isAlone ? heading : `“${item.title}”: ${heading}`, answers: slots.map(wording.period) },
    answers: ['Save anyway', 'Back'],
  });
  return answer === 'Save anyway' ? 'anyway' : (slots.find((slot) => wording.period(slot) === answer) ?? null);
}

/**
 * Warns of overlaps with the plan, the calendars and each other, but never blocks. Gives the items as they are to be
 * saved: one that the user moved to a free slot has a new `start` and `date`. Null if the user went back.
 */
export async function settleOverlaps<T extends Placeable>(
  items: readonly T[],
  freed: readonly Freed[] = [],
): Promise<T[] | null> {
  const { now, zone } = useClockStore.getState();
  const periods = items.flatMap((item) => periodsOf(item, now));
  await untilCalendarsAreRead(periods.flatMap((period) => daysTouched(period, zone)));
  const diary = withPlaced(withoutItems(currentDiary(), freed), items, now);
  const clashes = items
    .map((item) => ({ item, with: clashesOf(diary, item, now) }))
    .filter((clash) => clash.with.length > 0);
  const first = clashes[0]?.item;
  const answer = first ? await warn(diary, clashes, first) : 'anyway';
  if (!answer || answer === 'anyway') return answer && [...items];
  const slot = { start: answer.start, date: dayOf(answer.start, zone) };
  return settleOverlaps(
    items.map((item) => (item === first ? { ...item, ...slot } : item)),
    freed,
  );
}
