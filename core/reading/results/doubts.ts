import type { PlacedLine } from '../../model/page';
import type { Doubt, ReadingContext, TextSpan } from '../../model/reading';
import { overlaps } from '../../schedule/period';
import { type Anchor, spanOfAnchor, type Survey } from '../candidates/anchors';
import { PARTS } from '../candidates/joins';
import { giverOf, giversTo, type Judged } from '../choices/candidate';
import { settingFor, unjoined, withJoin } from '../choices/choose-joins';
import { isSetOut } from '../choices/print-evidence';
import { weighMisplaced } from '../choices/weigh-misplaced';
import { mentionFinder } from '../dates/find-mentions';
import { phrasesOf } from '../dates/phrases';
import { hasDay } from '../dates/when';
import { chanceOf } from '../learned/clues';
import type { Model } from '../learned/model';
import { type DoubtKind, doubtOf } from '../slots/doubts';
import type { Slot } from '../slots/placing';
import { timingOf } from '../slots/timing';

/** This marks about a quarter of the items in untidy text. */
const MARKED_FROM = 0.17;
const RIVAL_FROM = 0.1;

const ifOther = (slot: Slot, { timing }: Judged): Slot | null =>
  slot.date !== timing.date || slot.start !== timing.start ? slot : null;

/** Where the item would be had one of its parts gone to the runner-up. */
function runnerUp(
  item: Judged,
  changed: 'day' | 'time',
  keptDates: Set<Anchor>,
): { slot: Slot; chance: number } | undefined {
  for (const other of item.joins[changed]?.slice(1, 4) ?? []) {
    const isAnotherItem = other.value && keptDates.has(other.value) && other.chance < RIVAL_FROM * 3;
    if (other.chance < RIVAL_FROM / 3 || isAnotherItem) continue;
    const { timing } = PARTS.reduce(
      (timed, part) => withJoin(timed, part, part === changed ? [other] : (item.joins[part] ?? [])),
      unjoined(item.anchor),
    );
    if (ifOther(timing, item)) return { slot: timing, chance: other.chance };
  }
  return undefined;
}

/** A doubt for an item that may well be misplaced or invented, about the choice that was least sure. */
export function doubtOfChoices(item: Judged, keptDates: Set<Anchor>, survey: Survey, model: Model): Doubt | undefined {
  if (chanceOf(weighMisplaced(item, survey, model)) < MARKED_FROM) return undefined;
  const [day, time] = [runnerUp(item, 'day', keptDates), runnerUp(item, 'time', keptDates)];
  const hasNoDay = !item.whens.some(hasDay);
  const weaknesses: [number, DoubtKind, Slot?][] = [
    [1 - item.chance, 'unsure'],
    [
      2 * (day?.chance ?? 0) + (hasNoDay ? 0.3 : 0),
      giverOf(item, 'day') ? 'day-borrowed' : hasNoDay ? 'no-day' : 'other-day',
      day?.slot,
    ],
    [2 * (time?.chance ?? 0), giverOf(item, 'time') ? 'time-borrowed' : 'time-nearby', time?.slot],
    [(1 - (item.titles[0]?.chance ?? 0)) / 4, 'unnamed'],
  ];
  const [, kind, other] = weaknesses.reduce((worst, next) => (next[0] > worst[0] ? next : worst));
  // A day and a time, typed or set apart in print, are a plan, however little their words say so.
  const isAnnounced =
    item.timing.start &&
    ((survey.genre === 'typed' && item.alone.score > 0 && hasDay(item.anchor.when)) || isSetOut(item.anchor, survey));
  return kind === 'unsure' && isAnnounced && Math.max(day?.chance ?? 0, time?.chance ?? 0) < RIVAL_FROM
    ? undefined
    : doubtOf(kind, other);
}

/** A list that runs through the year shows which year its late entries are in. */
export const isWorthSaying = ({ kind }: Doubt, { anchor, chance }: Judged): boolean =>
  kind !== 'far-ahead' || !anchor.sentence.block.diary || chance < 0.5;

/** A doubt for an item whose day or time was hard to make out, with where the other spelling would put it. */
export function doubtOfPrint(
  item: Judged,
  unclear: PlacedLine['unclear'],
  text: string,
  { locale }: ReadingContext,
): Doubt | undefined {
  const dates: TextSpan[] = [item.anchor, ...giversTo(item)].filter(({ phrase }) => phrase).map(spanOfAnchor);
  for (const date of dates) {
    const words = unclear.find((span) => overlaps(span, date));
    if (!words) continue;
    const respelled = text.slice(date.start, words.start) + words.other + text.slice(words.end, date.end);
    const when = words.other === null ? undefined : phrasesOf(mentionFinder(locale)(respelled), respelled)[0]?.whens[0];
    return doubtOf('misread', when && ifOther(timingOf({ ...item.whens[0], ...when }, settingFor(item)), item));
  }
  return undefined;
}
