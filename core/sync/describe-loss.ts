import { partOf } from '../model/content';
import { dayOfItem } from '../model/item';
import { originalDayOf, seriesIdOf } from '../model/occurrence-ids';
import type { Plan } from '../model/plan';
import type { Item, LiveRecord } from '../model/records';
import { shorten } from '../model/text';
import { isSeries, occurrenceOn } from '../series/occurrences';
import type { TimeWording } from '../time/time-wording';
import type { Zone } from '../time/zone';
import type { LostEdit, LostRecord } from './lost-edit';
import { lostCutIn } from './lost-schedule';
import { strandedIn } from './stranded';

const NAME_CHARS = 60;

const PART_NAMES: Record<string, string> = {
  status: 'tick',
  done: 'tick',
  place: 'place',
  notes: 'notes',
  link: 'link',
  reminderOffsetMin: 'reminder',
  targetCalendarId: 'choice of calendar',
  sessionsPerWeek: 'number of sessions',
  minutesPerSession: 'session length',
  wakeStart: 'waking hours',
  wakeEnd: 'waking hours',
  defaultReminderMin: 'default reminder',
  cloudConsent: 'choice about cloud parsing',
  lockCountdown: 'lock-screen countdown',
  liveCountdown: 'live countdown',
  theme: 'theme',
  textSize: 'text size',
};

interface Habits {
  wording: TimeWording;
  zone: Zone;
}

function asItem(record: LiveRecord, plan: Plan): Item | undefined {
  if (!('changes' in record)) return 'title' in record ? record : undefined;
  const [series, day] = [plan.find('items', seriesIdOf(record.id)), originalDayOf(record.id)];
  return day && series && isSeries(series) ? occurrenceOn(series, day, record) : series;
}

function nameOf(record: LiveRecord, plan: Plan): string {
  if ('cloudConsent' in record) return 'A setting';
  if ('minutes' in record) return 'A logged session';
  const { title } = asItem(record, plan) ?? ('changes' in record ? record.changes : {});
  const name = 'text' in record ? record.text : 'name' in record ? record.name : title;
  return name ? `“${shorten(name, NAME_CHARS)}”` : 'An item';
}

function describeEdit({ record, fields }: LostRecord, plan: Plan, { wording, zone }: Habits): string {
  if (('status' in record && record.status === 'removed') || 'isLeftOut' in record) return 'deletion';
  const item = asItem(record, plan);
  const phrases = fields.map(partOf).map((part) => {
    if (['title', 'text', 'name'].includes(part)) return nameOf(record, plan);
    if (part !== 'when' || !item) return PART_NAMES[part] ?? 'change';
    return `time (${wording.date(dayOfItem(item, zone))}${item.start === null ? '' : `, ${wording.time(item.start)}`})`;
  });
  return [...new Set(phrases)].join(' and ');
}

/** What to tell the user of a lost edit, and the label of the button that puts it back. */
export function describeLoss(lost: LostEdit, plan: Plan, habits: Habits): { text: string; label: string } {
  const [first] = lost.records;
  const name = nameOf(plan.find(first.collection, first.record.id) ?? first.record, plan);
  const day = strandedIn(lost)?.day;
  if (day) {
    const date = habits.wording.date(day);
    return { text: `${name} was rescheduled on another device, without your change to ${date}.`, label: 'Keep mine' };
  }
  const cut = lostCutIn(lost);
  if (cut) {
    const text = `${name} was rescheduled or deleted on another device, without your change from ${habits.wording.date(cut.date)}.`;
    return { text, label: 'Use mine' };
  }
  if (lost.kind === 'deleted') {
    return { text: `${name} was deleted on another device, with your changes to it.`, label: 'Bring it back' };
  }
  if (lost.kind === 'returned') {
    return { text: `${name} is back: it was changed on another device after you deleted it.`, label: 'Delete again' };
  }
  const text = `${name} was changed on another device, which replaced your ${describeEdit(first, plan, habits)}.`;
  return { text, label: 'Use mine' };
}
