import { defaultReminderOf } from '../../alerts/default-reminder';
import { changedFields } from '../../model/changed-fields';
import { isDeadline, resolveTiming } from '../../model/item';
import { DEFAULT_DURATION_MIN, LIMITS } from '../../model/limits';
import { originalDayOf, seriesIdOf } from '../../model/occurrence-ids';
import type { ReadItem } from '../../model/reading';
import type { Item } from '../../model/records';
import { type Reach, withWholeTiming } from '../../series/edit-item';
import { nearestOccurrence } from '../../series/nearest-occurrence';
import { partsOf, type Rule, ruleOf } from '../../series/rule';
import { daysBetween, daysFrom, shiftDay } from '../../time/day';
import type { Zone } from '../../time/zone';
import { exceptionChanges } from '../commit/item-records';
import type { RowPatch } from '../draft/row-edit';
import { slotOf, storedItemOf } from '../read-item';
import type { Surroundings } from '../surroundings';
import { isKnownAs } from './by-uid';
import { nameWordsOf, shareIn } from './names';
import { hasNotesOfItsFile, type Known } from './recognise';
import type { Statement } from './statements';

const MAX_CANCELLED_DAYS = 366;

export interface Update {
  kind: 'update';
  target: Item;
  reach: Reach;
  /** Only what differs. */
  fields: Partial<Item>;
  prep: string[];
  /** A calendar file's skipped and changed days, where they differ from the series' own. */
  exceptions?: ReadItem['repeat'];
  /** Extra dates that a calendar file's event no longer has. */
  dropped?: Item[];
}

export interface Removal {
  kind: 'remove';
  target: Item;
  reach: Reach;
  /** Further days or items that go with it. */
  others: Item[];
}

/** What a row does when it is included. `ask` waits for the user's choice, and `absent` found nothing to change. */
export type Effect = { kind: 'add' | 'ask' | 'absent' } | Update | Removal | ({ kind: 'known' } & Known);

const without = (fields: RowPatch, unsaid: unknown[]): RowPatch =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => !unsaid.includes(value)));

function withNewLines(notes: string | null, more: string | null | undefined): string | null {
  const lines = (more?.split('\n') ?? []).filter((line) => !notes?.includes(line));
  const joined = [notes, ...lines].filter(Boolean).join('\n');
  return joined && joined.length <= LIMITS.notesChars ? joined : notes;
}

/** What a text says of a planned item. A passing mention fills its blanks, and only a change replaces anything. */
function statedOf(statement: Statement, target: Item, zone: Zone): RowPatch {
  const { item, change } = statement;
  const becomes = without(change?.becomes ?? {}, [undefined]);
  if (change?.uid) return becomes;
  const { date, start, span, repeat } = item;
  const hasOwnLength = slotOf(target, zone).start === start && target.durationMin !== DEFAULT_DURATION_MIN;
  const slot = change ? {} : { date, start, span, repeat, durationMin: hasOwnLength ? null : item.durationMin };
  const blanks = { place: target.place ?? item.place, link: target.link ?? item.link };
  return {
    ...without({ ...blanks, ...slot, isDeadline: item.isDeadline, prep: item.prep }, [null]),
    ...becomes,
    title: target.title,
    kind: target.kind,
    notes: withNewLines(target.notes, becomes.notes ?? item.notes),
  };
}

function retimed(target: Item, stated: RowPatch, zone: Zone): Partial<Item> {
  const was = { ...slotOf(target, zone), durationMin: target.durationMin, allDay: target.allDay, span: target.span };
  const date = stated.date ?? was.date;
  const carried = was.span && {
    ...was.span,
    lastDay: shiftDay(was.span.lastDay, daysBetween(was.date, date)),
    arrival: stated.start ?? was.span.arrival,
  };
  const { span = carried, start = was.start, durationMin } = stated;
  const allDay = span !== null || (stated.allDay ?? (was.allDay && !start));
  const next = { date, start: allDay ? null : start, durationMin: durationMin ?? was.durationMin, allDay, span };
  if (Object.keys(changedFields(was, next)).length === 0) return {};
  const timing = resolveTiming({ ...next, isDeadline: stated.isDeadline ?? isDeadline(target) }, zone);
  return { ...timing, span, timeWords: next.start ? null : (stated.timeWords ?? null) };
}

/** Null where moving the series gives the new rhythm anyway, which keeps its end in step. */
function newRuleOf(old: Rule, stated: Rule): Rule | null {
  const [was, now] = [partsOf(old), partsOf(stated)];
  if (now.COUNT ?? now.UNTIL) return stated;
  const isOneDayMoved = was.FREQ === 'WEEKLY' && now.FREQ === 'WEEKLY' && !`${was.BYDAY}${now.BYDAY}`.includes(',');
  return isOneDayMoved && was.INTERVAL === now.INTERVAL ? null : ruleOf({ ...now, COUNT: was.COUNT, UNTIL: was.UNTIL });
}

function revised(target: Item, stated: RowPatch, reach: Reach, { plan, diary, today }: Surroundings): Item {
  const { title, kind, place, link, notes } = stated;
  const rule =
    reach === 'following' && stated.repeat && target.repeat && newRuleOf(target.repeat.rule, stated.repeat.rule);
  const item: Item = {
    ...target,
    ...(without({ title, kind, place, link, notes }, [undefined]) as Partial<Item>),
    ...retimed(target, stated, diary.zone),
    repeat: rule && target.repeat ? { ...target.repeat, rule } : target.repeat,
  };
  const gainsStart = target.start === null && item.start !== null && !target.reminderOffsetMin;
  return gainsStart ? { ...item, reminderOffsetMin: defaultReminderOf(item, plan.settings, today) } : item;
}

/** A calendar file's event takes the place of its earlier version. Ticks, prep, reminder and calendar stay. */
function replacing(target: Item, read: ReadItem, around: Surroundings): Update {
  const { plan } = around;
  const { zone } = around.diary;
  const next = storedItemOf(read, { id: target.id, createdAt: target.createdAt }, zone);
  const { title, start, durationMin, allDay, span, repeat } = next;
  const details = { place: next.place ?? target.place, link: next.link ?? target.link };
  const date = start !== null && start === target.start ? target.date : next.date;
  const timing = { date, start, durationMin, allDay, span, repeat };
  const notes = hasNotesOfItsFile(target, around) ? next.notes : withNewLines(target.notes, next.notes);
  const item = { ...target, title, ...details, ...timing, notes };
  const hasOtherDays = exceptionChanges(item, read.repeat, zone, target.repeat ? plan : undefined).length > 0;
  const fields = withWholeTiming(changedFields(target, item), item);
  return { kind: 'update', target, reach: 'all', fields, prep: [], ...(hasOtherDays && { exceptions: read.repeat }) };
}

function updating(statement: Statement, target: Item, patch: RowPatch, reach: Reach, around: Surroundings): Update {
  const stated = { ...statedOf(statement, target, around.diary.zone), ...patch };
  const item = revised(target, stated, reach, around);
  const fields = withWholeTiming(changedFields(target, item), item);
  const listed = around.plan.prepsOf(target.id).map(({ text }) => nameWordsOf(text));
  const isListed = (words: string[]): boolean => listed.some((other) => shareIn(words, other) === 1);
  const prep = (stated.prep ?? []).filter((text) => !isListed(nameWordsOf(text)));
  // Details of a whole series are no reason to cut it in two.
  const isForAll = reach === 'following' && statement.change?.reach !== 'following' && !fields.date && !fields.repeat;
  return { kind: 'update', target, reach: isForAll ? 'all' : reach, fields, prep };
}

function removing({ change }: Statement, target: Item, others: Item[], reach: Reach, around: Surroundings): Removal {
  const { date } = slotOf(target, around.diary.zone);
  const count = reach === 'one' && target.repeat ? daysBetween(date, change?.was.lastDay ?? date) : 0;
  const laterDays = daysFrom(shiftDay(date, 1), Math.min(count, MAX_CANCELLED_DAYS))
    .flatMap((day) => around.diary.itemsOn(day))
    .filter(({ id }) => id !== target.id && seriesIdOf(id) === seriesIdOf(target.id));
  return { kind: 'remove', target, reach, others: [...others, ...new Set(laterDays)] };
}

/** A text never rewrites the past: "all" of a series is all that is left of it. */
function reachOf({ item, change }: Statement, target: Item, chosen: Reach | undefined): Reach {
  if (!originalDayOf(target.id)) return target.repeat ? 'all' : 'one';
  const said = change?.reach ?? ((change ? change.becomes.repeat : item.repeat) ? 'all' : 'one');
  return (chosen ?? said) === 'one' ? 'one' : 'following';
}

/** What a statement does to the items that it is about, with the user's corrections. */
export function effectOn(
  [target, ...others]: readonly [Item, ...Item[]],
  statement: Statement,
  { patch, reach: chosen }: { patch: RowPatch; reach?: Reach },
  surroundings: Surroundings,
): Effect {
  const reach = reachOf(statement, target, chosen);
  if (statement.change?.kind === 'cancelled') return removing(statement, target, others, reach, surroundings);
  const isNewVersion = isKnownAs(target, statement.item.uid) && !originalDayOf(target.id);
  const update = isNewVersion
    ? replacing(target, { ...statement.item, ...patch }, surroundings)
    : updating(statement, target, patch, reach, surroundings);
  if (isNewVersion && others.length > 0) return { ...update, dropped: others };
  const hasNews = Object.keys(update.fields).length + update.prep.length > 0 || 'exceptions' in update;
  const slot = slotOf(
    nearestOccurrence(surroundings.plan, target.id, surroundings.today) ?? target,
    surroundings.diary.zone,
  );
  return hasNews ? update : { kind: 'known', where: 'plan', title: target.title, ...slot };
}
