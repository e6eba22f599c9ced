import { randomUUID } from 'node:crypto';
import * as z from 'zod/mini';
import { captureChanges } from '@/core/capture/commit/capture-changes';
import { prepChanges } from '@/core/capture/commit/item-records';
import { EMPTY_DRAFT } from '@/core/capture/draft/draft';
import { type Matcher, matchReading } from '@/core/capture/matching/match';
import { previewOf, type PreviewRow } from '@/core/capture/preview';
import { asReadItem, storedItemOf } from '@/core/capture/read-item';
import { mayBePlanned } from '@/core/capture/review/sections';
import type { Surroundings } from '@/core/capture/surroundings';
import { type Change, put } from '@/core/model/change';
import { rootIdOf } from '@/core/model/occurrence-ids';
import type { Plan } from '@/core/model/plan';
import { type Doubt, newReadItem, type Reading, type ReadingContext, readItemSchema } from '@/core/model/reading';
import type { Item } from '@/core/model/records';
import { dayOf } from '@/core/time/zone';
import { MemoryPlan } from './memory-plan';

const { title, date, start, durationMin, allDay, prep } = readItemSchema.shape;

/** The plan that a labelled case's text arrives in. */
export const casePlanSchema = z.array(
  z.object({ title, date, start, durationMin, allDay, prep: z._default(prep, []), rrule: z.optional(z.string()) }),
);

/** A plan with no linked calendars. */
export function surroundingsOf(plan: Plan, { now, zone }: Pick<ReadingContext, 'now' | 'zone'>): Surroundings {
  return {
    plan,
    now,
    today: dayOf(now, zone),
    diary: {
      zone,
      waking: plan.settings,
      itemsOn: (day) => plan.itemsOn(day, zone),
      eventsOn: () => [],
      calendarsOn: () => 'known',
    },
  };
}

export type CasePlan = z.infer<typeof casePlanSchema>;

export function memoryWith(given: CasePlan, { now, zone }: ReadingContext): MemoryPlan {
  const memory = new MemoryPlan([], now);
  const stored = ({ rrule, ...fields }: CasePlan[number]): Change[] => {
    const read = newReadItem({ ...fields, source: [], repeat: rrule ? { rule: rrule, zone, skipped: [] } : null });
    const item = storedItemOf(read, { id: randomUUID(), createdAt: now }, zone);
    return [put('items', item), ...prepChanges(item.id, read.prep, 0, randomUUID)];
  };
  memory.apply(given.flatMap(stored));
  return memory;
}

const ASKED: Doubt = { kind: 'change', reason: 'The user is asked which item is meant.', other: null };

const doubtsOf = (row: PreviewRow): Doubt[] =>
  row.effect.kind === 'ask' || mayBePlanned(row) ? [ASKED, ...row.item.doubts] : row.item.doubts;

/** The whole plan after a text's preview is accepted as it stands, an occurrence at a time, with its rows' doubts. */
export function planAfter(
  given: CasePlan,
  text: string,
  reading: Reading,
  context: ReadingContext,
  match: Matcher = matchReading,
): Pick<Reading, 'items' | 'maybes'> {
  const { now, zone } = context;
  const memory = memoryWith(given, context);
  const surroundings = surroundingsOf(memory.plan, context);
  const read = { text, reading, picked: [], parser: 'on_device_local' as const, refusal: null };
  const preview = previewOf({ ...EMPTY_DRAFT, text }, read, match(read, surroundings), surroundings);
  const circumstances = { captureId: randomUUID(), now, zone, targetCalendarId: null, newId: randomUUID };
  const { changes, lines } = captureChanges(preview, memory.plan, circumstances);
  const plan = memory.apply(changes);
  const isAbout = ({ match, effect }: PreviewRow, item: Item): boolean =>
    ('target' in effect ? [effect.target] : match.choices).some((one) => rootIdOf(one) === rootIdOf(item)) ||
    lines.some(({ key, itemId }) => key === match.key && itemId === rootIdOf(item));

  const [first = surroundings.today] = [...given, ...reading.items, { date: surroundings.today }]
    .map((one) => one.date)
    .sort();
  const items = new Set([...plan.daysWithItems(first, zone)].flatMap((day) => plan.itemsOn(day, zone)));
  const planned = Array.from(items, (item) => ({
    ...asReadItem(item, [], zone),
    prep: plan.prepsOf(item.id).map((task) => task.text),
    doubts: preview.rows.filter((row) => row.isIncluded && isAbout(row, item)).flatMap(doubtsOf),
  }));
  const removed = preview.rows.flatMap(({ effect, item }) => (effect.kind === 'remove' ? item : []));
  // An unsure removal has no item left to carry its doubt.
  return { items: planned, maybes: removed.filter(({ doubts }) => doubts.length > 0) };
}
