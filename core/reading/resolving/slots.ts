import type { Doubt, ReadItem } from '../../model/reading';
import { DAY_MINUTES, MINUTE_MS } from '../../time/clock';
import { type Day, shiftDay } from '../../time/day';
import { toInstant } from '../../time/zone';
import type { When } from '../mentions/when';
import { HALF_DAY, lengthOf } from './clock';
import { doubtOf } from './doubts';
import { type Choice, choose, isAhead, type Place, placeAt, placeOf, type Setting } from './placing';

export type Slot = Place & Pick<ReadItem, 'durationMin' | 'allDay' | 'doubts'>;

const SMALL_HOURS_END = '04:00';

const onDay = (day: Day, { start, when }: Choice, setting: Setting): Place =>
  placeOf(day, start?.minutes, when, setting);

/** Each gives its doubt where a sensible person could have meant something else. */
const DOUBTS: ((choice: Choice, setting: Setting) => Doubt | false | undefined)[] = [
  function aboutTheDay(choice, setting) {
    const doubt = choice.rule?.doubt?.(setting.written.day);
    return doubt && doubtOf(doubt.kind, doubt.other ? onDay(doubt.other, choice, setting) : null);
  },
  function inTheSmallHours(choice, setting) {
    const { day, clock } = setting.written;
    return (
      choice.rule?.form === 'tomorrow' && clock < SMALL_HOURS_END && doubtOf('small-hours', onDay(day, choice, setting))
    );
  },
  function amOrPm({ start, rule, when, first }, setting) {
    if (!start?.doubtful) return false;
    const [minutes, today] = [(start.minutes + HALF_DAY) % DAY_MINUTES, setting.written.day];
    const nextSuchDay = isAhead(today, minutes, when, setting) ? today : shiftDay(today, 1);
    return doubtOf('half-day', placeOf(rule || when.repeat ? first : nextSuchDay, minutes, when, setting));
  },
  function alreadyPast(choice, setting) {
    const { rule, days, first } = choice;
    const { readOn } = setting;
    if ((days.at(-1) ?? first) >= readOn || onDay(first, choice, setting).date >= readOn) return false;
    const next = [rule?.on(readOn), rule?.on(shiftDay(readOn, 31))].find((day) => day && day >= readOn);
    return doubtOf('past-day', onDay(next ?? readOn, choice, setting));
  },
  function leftOpen(choice, setting) {
    const { when, first } = choice;
    const other = when.alternative && placeWith(when.alternative, when, onDay(first, choice, setting), setting);
    return other && doubtOf('choice', other);
  },
  function cutShort({ cut }) {
    return cut && doubtOf(cut, null);
  },
];

/** Where a time would fall with some of its parts changed, unless that is where it falls already. */
export function placeWith(change: When, when: When, picked: Place, setting: Setting): Place | undefined {
  const [other] = slotsOf({ ...when, ...change, alternative: undefined }, setting);
  return other && (other.date !== picked.date || other.start !== picked.start)
    ? { date: other.date, start: other.start }
    : undefined;
}

function workOutSlots(when: When, setting: Setting): Slot[] {
  const { written, zone } = setting;
  if (when.minutesFromNow !== undefined && !when.start) {
    const from = when.day ? toInstant(when.day.on(written.day), written.clock, zone) : written.instant;
    return [
      {
        ...placeAt(from + when.minutesFromNow * MINUTE_MS, zone),
        durationMin: lengthOf(when),
        allDay: false,
        doubts: [],
      },
    ];
  }
  const choice = choose(when, setting);
  const { days, durationMin, allDay } = choice;
  const doubts = DOUBTS.flatMap((doubtAbout) => doubtAbout(choice, setting) || []);
  return days.map((day, index) => ({
    ...onDay(day, choice, setting),
    durationMin,
    allDay,
    doubts: index === 0 ? doubts : [],
  }));
}

const known = new WeakMap<When, { setting: Setting; slots: Slot[] }>();

function isSameSetting(left: Setting, right: Setting): boolean {
  const isSameMinute = Math.floor(left.written.instant / MINUTE_MS) === Math.floor(right.written.instant / MINUTE_MS);
  return (
    isSameMinute &&
    left.readOn === right.readOn &&
    left.zone === right.zone &&
    left.words === right.words &&
    left.after === right.after
  );
}

/** Where on the timeline a stated time falls: one slot, or one for each day of a span or repeat. */
export function slotsOf(when: When, setting: Setting): Slot[] {
  const last = known.get(when);
  if (last && isSameSetting(last.setting, setting)) return last.slots;
  const slots = workOutSlots(when, setting);
  known.set(when, { setting, slots });
  return slots;
}
