import { type Change, netChanges, unchangedOccurrence } from '../../model/change';
import { canonicalJson } from '../../model/changed-fields';
import { contentOf, differingParts } from '../../model/content';
import type { Plan } from '../../model/plan';
import type { Occurrence } from '../../model/records';
import { fingerprintOf } from '../../model/spans';
import { undoOf } from '../../series/undo';
import type { Step } from '../receipt';

/** No more of a change than `undoOf` needs. */
export function stepOf({ collection, id, record, shown }: Change): Step {
  if (!shown) return { collection, id, record: {} };
  if (!record || collection === 'occurrences') return { collection, id, record, shown };
  const names = differingParts(contentOf(shown), contentOf(record)).flat();
  const named = (whole: object): Step['record'] & object =>
    Object.fromEntries(Object.entries(whole).filter(([name]) => names.includes(name)));
  return { collection, id, record: named(record), shown: named(shown) };
}

export function stepsOf(changes: readonly Change[], plan: Plan): Step[] {
  return netChanges(changes, plan).map(stepOf);
}

/** An occurrence with no record of its own, and one whose record says nothing, count as the same. */
export function undoOfSteps(steps: readonly Step[], plan: Plan): Change[] {
  const orBlank = <T>(record: T, { collection, id }: Pick<Step, 'collection' | 'id'>): T | Occurrence =>
    record || collection !== 'occurrences' ? record : unchangedOccurrence(id);
  const find = ((collection, id) => orBlank(plan.find(collection, id), { collection, id })) as Plan['find'];
  const changes = steps.map((step) => ({ ...step, record: orBlank(step.record, step) })) as Change[];
  return netChanges(undoOf(changes, { ...plan, find }), plan);
}

/** Stands for all that the user sees of a series, so that it can be told whether any of it was edited since. */
export function fingerprintOfSeries(id: string, plan: Plan): string {
  const { occurrences, preps } = plan.recordsUnder(id);
  const telling = occurrences.filter(({ status, changes }) => status !== 'planned' || Object.keys(changes).length > 0);
  const records = [plan.find('items', id) ?? [], plan.prepsOf(id), preps, telling].flat();
  const facts = records.flatMap((record) =>
    Object.entries(contentOf(record))
      .filter(([name]) => name !== 'externalRefs')
      .map((field) => record.id + canonicalJson(field)),
  );
  return fingerprintOf(facts.sort().join());
}
