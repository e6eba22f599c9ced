import { format } from 'date-fns/format';
import { resolveTiming } from '../../model/item';
import type { ReadItem } from '../../model/reading';
import type { Item } from '../../model/records';
import { countOf } from '../../model/text';
import { describeHours, placeBeside } from '../../schedule/describe-line';
import { periodOf } from '../../schedule/period';
import { describeRule } from '../../series/describe-rule';
import type { Reach } from '../../series/edit-item';
import { type Day, dayToDate, mondayOf } from '../../time/day';
import { describeMinutes, type TimeWording } from '../../time/time-wording';
import type { Zone } from '../../time/zone';
import type { Removal, Update } from '../matching/effects';
import type { PreviewRow } from '../preview';
import { type Slot, slotOf } from '../read-item';

const ALREADY = {
  plan: 'Already in your plan',
  calendar: 'Already in your calendar',
  text: 'Twice in this text',
  removed: 'Already removed',
};

interface RowWords {
  /** What is done to something planned: "Move", "Add prep to". */
  verb: string | null;
  title: string;
  day: string;
  time: string;
  details: string[];
}

export function describeSlot({ date, start }: Slot, wording: TimeWording): string {
  return start ? `${wording.date(date)} ${wording.clock(start)}` : wording.date(date);
}

export function describeTarget(item: Item, wording: TimeWording, zone: Zone): string {
  return `${item.title}, ${describeSlot(slotOf(item, zone), wording)}`;
}

/** "Tue 12 Jan 16:20 → Thu 15:50", or "From Tue 2 Feb at 17:30". */
export function describeMove(was: Slot, now: Slot, reach: Reach, wording: TimeWording): string {
  if (reach === 'following')
    return `From ${wording.date(now.date)}${now.start ? ` at ${wording.clock(now.start)}` : ''}`;
  const side = (slot: Slot): string =>
    was.date !== now.date ? describeSlot(slot, wording) : slot.start ? wording.clock(slot.start) : 'No time';
  const isSameWeek = was.date !== now.date && mondayOf(was.date) === mondayOf(now.date);
  const briefly = { ...wording, date: (day: Day) => format(dayToDate(day), 'EEE') };
  return `${side(was)} → ${isSameWeek ? describeSlot(now, briefly) : side(now)}`;
}

function describeTime(item: ReadItem, wording: TimeWording, zone: Zone): string {
  const timing = { ...resolveTiming(item, zone), kind: item.kind };
  const period = periodOf(timing);
  if (period) return describeHours(period, timing, wording);
  return item.span ? `to ${wording.date(item.span.lastDay)}` : item.allDay ? 'All day' : 'No time';
}

/** "Bring costume, towel, hat" */
function describePrep(prep: readonly string[]): string {
  const verbOf = (task = ''): string => /^\S+ /.exec(task)?.[0] ?? '';
  return prep
    .map((task, index) => (verbOf(task) === verbOf(prep[index - 1]) ? task.slice(verbOf(task).length) : task))
    .join(', ');
}

function detailsOf(item: Partial<ReadItem> & Pick<ReadItem, 'date'>, wording: TimeWording): (string | false)[] {
  const { title = '', date, start, durationMin, repeat, span, timeWords, place, prep = [] } = item;
  const skipped = repeat?.skipped ?? [];
  return [
    !!repeat && describeRule(repeat.rule, date, wording),
    skipped.length > 2 && `${countOf(skipped.length, 'day')} skipped`,
    skipped.length > 0 && skipped.length <= 2 && `Not ${skipped.map(wording.date).join(' or ')}`,
    !!span?.arrival && `From ${wording.clock(span.arrival)}`,
    !!span?.leaving && `Until ${wording.clock(span.leaving)}`,
    !start && !!durationMin && describeMinutes(durationMin),
    !start && (timeWords ?? false),
    placeBeside({ title, place }) ?? false,
    prep.length > 0 && describePrep(prep),
  ];
}

function describeUpdate(update: Update, item: ReadItem, wording: TimeWording, zone: Zone) {
  const { target, reach, fields, prep } = update;
  const was = slotOf(target, zone);
  const isMoved = was.date !== item.date || was.start !== item.start;
  const isTimeGiven = was.date === item.date && was.start === null;
  const isOnlyPrep = Object.keys(fields).length === 0 && prep.length > 0;
  const details = [
    (isMoved || reach === 'following') && describeMove(was, item, reach, wording),
    !!target.repeat && reach === 'one' && 'This day only',
    !isMoved && !!fields.durationMin && `Now lasts ${describeMinutes(fields.durationMin)}`,
    !!fields.title && `Was “${target.title}”`,
    !!fields.repeat && describeRule(fields.repeat.rule, item.date, wording),
    'exceptions' in update && 'Some of its days change',
    !!update.dropped &&
      `No longer ${update.dropped.map((other) => wording.date(slotOf(other, zone).date)).join(' or ')}`,
    ...detailsOf({ date: item.date, place: fields.place, prep }, wording),
    !!(fields.link ?? fields.notes) && (fields.link ? 'New link' : 'New notes'),
  ];
  return { verb: isMoved ? (isTimeGiven ? 'Schedule' : 'Move') : isOnlyPrep ? 'Add prep to' : 'Update', details };
}

function describeRemoval({ target, reach, others }: Removal, wording: TimeWording, zone: Zone): string | false {
  const [first, last] = [target, others.at(-1) ?? target].map((item) => wording.date(slotOf(item, zone).date));
  if (!target.repeat) return false;
  if (reach !== 'one') return reach === 'all' ? 'The whole series' : `From ${first} on`;
  return others.length > 0 ? `${first} to ${last}, ${others.length + 1} times` : `${first} only`;
}

export function describeRow({ item, day, effect, match }: PreviewRow, wording: TimeWording, zone: Zone): RowWords {
  const isUnplaced = effect.kind === 'ask' || effect.kind === 'absent';
  const words = (verb: string | null, details: (string | false)[]): RowWords => ({
    verb,
    title: item.title,
    day: wording.date(day),
    time: isUnplaced && !item.start ? '' : describeTime(item, wording, zone),
    details: details.filter((detail) => detail !== false),
  });
  const readOnly = match.readOnly !== null && `“${match.readOnly}” is in a linked calendar: change it there`;
  const isCancelled = match.change?.kind === 'cancelled';
  switch (effect.kind) {
    case 'add':
      return words(null, [...detailsOf(item, wording), readOnly]);
    case 'update': {
      const { verb, details } = describeUpdate(effect, item, wording, zone);
      return words(verb, details);
    }
    case 'remove':
      return words('Remove', [describeRemoval(effect, wording, zone)]);
    case 'ask':
      return words(isCancelled ? 'Remove' : match.change?.kind === 'moved' ? 'Move' : 'Update', []);
    case 'absent':
      return words(null, [readOnly || `${isCancelled ? 'Cancelled' : 'Changed'}. Not in your plan`]);
    case 'known': {
      const time = effect.start ? wording.clock(effect.start) : item.allDay ? 'All day' : 'No time';
      return { ...words(null, [ALREADY[effect.where]]), title: effect.title, day: wording.date(effect.date), time };
    }
  }
}
