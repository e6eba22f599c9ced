import type { ReadItem } from '@/core/model/reading';
import { firstAnswer } from '@/core/reading/first-answer';
import type { DoubtKind } from '@/core/reading/resolving/doubts';
import { namesEvent } from '@/core/reading/words/events';
import { startsWithTaskVerb } from '@/core/reading/words/verbs';
import { clockToMinutes } from '@/core/time/clock';
import { endsInStamp } from '../kinds/chat';
import { BULLET } from '../layout/blocks';
import { usualSize } from '../layout/box';
import type { Phrase } from '../layout/phrase';
import { DEADLINE, PRICE } from '../layout/words';
import { givesStart, type Printed } from './print';
import { layoutDoubt, type Sign } from './suspect';

const SMALL_PRINT_SHARE = 0.75;
const HEADLINE_SCALE = 1.4;
const FRESH_STAMP_MIN = 180;
const SHORTEST_OPENING_MIN = 240;
const NO_PLAN_DOUBTS: string[] = ['unsure', 'unnamed', 'past-time', 'past-day', 'no-day'] satisfies DoubtKind[];

const namesAPlan = ({ title }: ReadItem): boolean => namesEvent(title) || startsWithTaskVerb(title);
const areAll = (lines: Phrase[], isOfKind: (line: Phrase) => boolean): boolean =>
  lines.length > 0 && lines.every(isOfKind);

/** The lines that show an item's start, or its day if it has no start. */
function linesOf(item: ReadItem, printed: Printed[]): Phrase[] {
  return printed.filter((one) => (item.start ? givesStart(one, item) : one.day === item.date)).map(({ line }) => line);
}

const SIGNS: Sign[] = [
  function stamp({ item, printed, now, datedBy, isPieced }) {
    if (!item.start || item.start > now || isPieced) return undefined;
    const minutes = clockToMinutes(item.start);
    const isFresh = datedBy === 'nothing' && clockToMinutes(now) - minutes <= FRESH_STAMP_MIN;
    const isStamped = areAll(linesOf(item, printed), ({ text, day }) => !day && endsInStamp(` ${text}`));
    if (isStamped && (isFresh || minutes % 5 !== 0))
      return layoutDoubt('maybe-stamp', datedBy === 'nothing' ? null : { date: item.date, start: null });
  },
  function price({ item, words, datedBy, lines }) {
    if (datedBy === 'date' || namesAPlan(item) || lines.filter(({ text }) => PRICE.test(text)).length < 2)
      return undefined;
    if (item.start && PRICE.test(words)) return layoutDoubt('maybe-price');
  },
  function openingHours({ item, datedBy }) {
    if (datedBy !== 'date' && (item.durationMin ?? 0) >= SHORTEST_OPENING_MIN && !namesAPlan(item))
      return layoutDoubt('maybe-hours');
  },
  function smallPrint({ item, isPieced, others, printed, lines }) {
    if (isPieced || namesAPlan(item) || DEADLINE.test(item.title)) return undefined;
    const ofOthers = printed.filter(({ day }) => others.some(({ date }) => date === day));
    const mainSize = Math.max(usualSize(lines), usualSize(ofOthers.map(({ line }) => line)));
    if (areAll(linesOf(item, printed), ({ size }) => size < SMALL_PRINT_SHARE * mainSize))
      return layoutDoubt('small-print');
  },
  function nothingNamesAPlan({ item, datedBy, others }) {
    if (item.start && datedBy === 'name' && ![item, ...others].some(namesAPlan)) return layoutDoubt('maybe-no-plan');
  },
  function headingCutOff({ item, datedBy, others, words, lines }) {
    if (datedBy !== 'nothing' || item.start) return undefined;
    const isAmongTasks = others.some(({ title, date }) => date === item.date && startsWithTaskVerb(title));
    if (isAmongTasks || lines.some(({ text }) => BULLET.test(text))) return undefined;
    const [dated, ...later] = others.filter(({ date, start }) => start || date > item.date);
    const isHeadline = lines.some(({ text, size }) => words.includes(text) && size > HEADLINE_SCALE * usualSize(lines));
    const isBesideOneDay = !startsWithTaskVerb(item.title) && later.every(({ date }) => date === dated?.date);
    if (dated && (isHeadline || isBesideOneDay))
      return layoutDoubt('maybe-heading', { date: dated.date, start: dated.start });
  },
  function amongUnlikelyItems({ others, datedBy }) {
    const unlikely = others.filter(({ doubts }) => doubts.some(({ kind }) => NO_PLAN_DOUBTS.includes(kind)));
    if (datedBy !== 'date' && unlikely.length >= Math.max(1, others.length / 2)) return layoutDoubt('unclear-page');
  },
];

/** Doubts where an item, or its time, may have been made from print that tells of no plan. */
export const mayBeInvented: Sign = (suspect) => firstAnswer(SIGNS, suspect);
