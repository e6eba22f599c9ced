import type { PlacedLine } from '../../model/page';
import type { Doubt, ReadingContext, TextSpan } from '../../model/reading';
import { overlaps } from '../../schedule/period';
import { type Anchor, spanOfAnchor, type Survey } from '../candidates/anchors';
import { type Part, PARTS } from '../candidates/joins';
import { giverOf, giversTo, type Judged, titleTokens } from '../choices/candidate';
import { settingFor, unjoined, withJoin } from '../choices/choose-joins';
import { weaknessOfEntry } from '../choices/print-entries';
import { isSetOut } from '../choices/print-evidence';
import { weighMisplaced } from '../choices/weigh-misplaced';
import { mentionFinder } from '../dates/find-mentions';
import { phrasesOf } from '../dates/phrases';
import { hasDay } from '../dates/when';
import { chanceOf } from '../learned/clues';
import type { Model } from '../learned/model';
import { namesSomething } from '../page/outline';
import { type DoubtKind, doubtOf } from '../slots/doubts';
import type { Slot } from '../slots/placing';
import { timingOf } from '../slots/timing';

/** These mark about a quarter of the items in untidy text. In a long list, many marks would be ignored. */
const MARKED_FROM = { few: 0.075, many: 0.12 };
const FEW_ITEMS = 4;
const RIVAL_FROM = 0.1;
/** A mark with no better reason than this would read as nonsense. */
const WORTH_NAMING = 0.07;

type Weakness = [size: number, DoubtKind, other?: Slot];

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
  const least = keptDates.size <= FEW_ITEMS ? MARKED_FROM.few : MARKED_FROM.many;
  if (chanceOf(weighMisplaced(item, survey, model)) < least) return undefined;
  const { anchor, chance, timing } = item;
  const [day, time] = [runnerUp(item, 'day', keptDates), runnerUp(item, 'time', keptDates)];
  const isFromElsewhere = (part: Part): boolean =>
    (giverOf(item, part) ?? anchor).sentence.block !== anchor.sentence.block;
  // A day and a time, typed or set apart in print, are a plan, however little their words say so.
  const isTyped = survey.genre === 'typed' || (survey.genre === 'brief' && anchor.sentence.block.shape === 'field');
  const isAnnounced = timing.start && ((isTyped && hasDay(anchor.when)) || isSetOut(anchor, survey));
  const unused = survey.dates
    .slice(Math.max(0, anchor.datesBefore - 2), anchor.datesBefore + 3)
    .filter((date) => date.sentence.block.paragraph === anchor.sentence.block.paragraph && date.role !== 'taken in')
    .filter((date) => !keptDates.has(date) && !giversTo(item).includes(date));
  const faint: [boolean, DoubtKind][] = [
    [unused.some(({ own }) => own.start && own.start !== timing.start), timing.start ? 'choice' : 'time-nearby'],
    [unused.some(({ when, own }) => hasDay(when) && own.date !== timing.date), 'other-day'],
    [isFromElsewhere('day'), 'day-borrowed'],
    [isFromElsewhere('time'), 'time-borrowed'],
  ];
  const weaknesses: Weakness[] = [
    [2 * (day?.chance ?? 0), giverOf(item, 'day') ? 'day-borrowed' : 'other-day', day?.slot],
    [2 * (time?.chance ?? 0), giverOf(item, 'time') ? 'time-borrowed' : 'time-nearby', time?.slot],
  ];
  if (!isAnnounced)
    weaknesses.push(
      [1 - chance, 'unsure'],
      [item.whens.some(hasDay) ? 0 : 0.3 + 2 * (day?.chance ?? 0), 'no-day', day?.slot],
      [titleTokens(item).some(namesSomething) ? 0 : 0.25, 'unnamed'],
      ...faint.map(([holds, kind]): Weakness => [holds ? WORTH_NAMING : 0, kind]),
    );
  const [weakness, kind, other] = weaknesses.reduce((worst, next) => (next[0] > worst[0] ? next : worst));
  return weakness < WORTH_NAMING ? undefined : doubtOf(kind, other);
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
  const weakness = weaknessOfEntry(item);
  return weakness && doubtOf(weakness);
}
