import { join } from 'node:path';
import * as z from 'zod/mini';
import { DEFAULT_DURATION_MIN } from '@/core/model/limits';
import type { Reading } from '@/core/model/reading';
import { expand } from '@/core/series/rule';
import { contextAt } from '../case-protocol';
import { listReading } from '../listed-items';
import { type CasePlan, casePlanSchema, planAfter } from '../plan-case';
import { caseSchema, CORPUS, type Label, recordsIn } from './cases';
import { judge } from './judge';

const changeCaseSchema = z.extend(caseSchema, { plan: casePlanSchema });

/** A text, the plan that it arrives in, and as its `items`, that plan afterwards. */
export type ChangeCase = z.infer<typeof changeCaseSchema>;

export const changeCases = (names = ['messages', 'everyday', 'short']): ChangeCase[] =>
  names
    .flatMap((name) => recordsIn(join(CORPUS, 'changes', `${name}.jsonl`)))
    .map((one) => changeCaseSchema.parse(one));

export type Entry = Pick<Label, 'title' | 'date' | 'start' | 'durationMin'>;

export const keyOf = ({ title, date, start, durationMin }: Entry): string =>
  `${title} ${date} ${start ? `${start} ${durationMin ?? DEFAULT_DURATION_MIN}` : ''}`;

/** A plan as labels list it. */
export function listed(plan: CasePlan): Label[] {
  return plan.flatMap(({ rrule, ...entry }) =>
    (rrule ? expand(rrule, entry.date, () => true) : [entry.date]).map((date) => ({ ...entry, date, keys: [] })),
  );
}

/** How a case's plan differs afterwards. */
export function differenceOf({ plan, items }: ChangeCase): Record<'gone' | 'moved' | 'added' | 'prepared', Label[]> {
  const before = listed(plan);
  const like = (one: Label, others: Label[]): Label | undefined => others.find((other) => keyOf(other) === keyOf(one));
  const come = items.filter((one) => !like(one, before));
  const wasPlanned = (one: Label): boolean => plan.some(({ title }) => title === one.title);
  const gone = before.filter((one) => !like(one, items));
  const isMoved = (one: Label): boolean => wasPlanned(one) && gone.some(({ title }) => title === one.title);
  return {
    gone,
    moved: come.filter(isMoved),
    added: come.filter((one) => !isMoved(one)),
    prepared: items.filter((one) => (one.prep?.length ?? 0) > (like(one, before)?.prep?.length ?? Infinity)),
  };
}

/** An item is wrongly changed if it is moved or removed, and the labels leave all of that name alone. */
export function judgeChange(one: ChangeCase, reading: Reading): Record<string, boolean> {
  const context = contextAt(one.now, one.tz, one.locale);
  const after = listReading(planAfter(one.plan, one.text, reading, context), context);
  const changed = differenceOf(one).gone.map(({ title }) => title);
  const isStillThere = (was: Label): boolean =>
    after.items.some(
      ({ title, date, start }) => title === was.title && date === was.date && start === (was.start ?? start),
    );
  const { needsNoEdit, isSilentlyWrong } = judge(one, after);
  return {
    needsNoEdit,
    isSilentlyWrong,
    isMarked: [...after.items, ...after.maybes].some(({ doubts }) => doubts.some(({ kind }) => kind === 'change')),
    changesWrongItem: listed(one.plan).some((was) => !changed.includes(was.title) && !isStillThere(was)),
  };
}
