import { type Change, netChanges } from '../model/change';
import { entryKey } from '../model/entry';
import { isOccurrenceOf, originalDayOf, seriesIdOf } from '../model/occurrence-ids';
import type { Plan } from '../model/plan';
import type { Collection, LiveRecord } from '../model/records';
import { daysOfSeries, isSeries, occurrenceOn, prepsOfOccurrence } from './occurrences';

/** Gathers the changes of one commit, where a later one may build on an earlier. */
export class PendingPlan {
  /** Finds records as they will be. Its queries by day still answer for the plan as it is. */
  readonly plan: Plan;
  private readonly latest = new Map<string, Change>();

  constructor(private readonly saved: Plan) {
    const find = <C extends Collection>(collection: C, id: string): LiveRecord<C> | undefined => {
      const day = collection === 'items' && originalDayOf(id);
      if (day) return this.occurrence(id, day) as LiveRecord<C> | undefined;
      const change = this.latest.get(entryKey(collection, id));
      return change ? ((change.record ?? undefined) as LiveRecord<C> | undefined) : saved.find(collection, id);
    };
    const recordsUnder: Plan['recordsUnder'] = (seriesId) => {
      const { occurrences, preps } = saved.recordsUnder(seriesId);
      return {
        occurrences: this.overlaid('occurrences', occurrences).filter(({ id }) => isOccurrenceOf(seriesId, id)),
        preps: this.overlaid('preps', preps).filter(({ itemId }) => isOccurrenceOf(seriesId, itemId)),
      };
    };
    const prepsOf: Plan['prepsOf'] = (id) => {
      const [day, seriesId] = [originalDayOf(id), seriesIdOf(id)];
      const near = day ? recordsUnder(seriesId).preps : this.overlaid('preps', saved.prepsOf(id));
      const own = near.filter(({ itemId }) => itemId === id);
      return day ? prepsOfOccurrence(prepsOf(seriesId), day, own) : own;
    };
    this.plan = { ...saved, find, recordsUnder, prepsOf };
  }

  apply(changes: readonly Change[]): void {
    for (const change of changes) this.latest.set(entryKey(change.collection, change.id), change);
  }

  changes(): Change[] {
    return netChanges([...this.latest.values()], this.saved);
  }

  private occurrence(id: string, day: string): LiveRecord<'items'> | undefined {
    const series = this.plan.find('items', seriesIdOf(id));
    if (!series || !isSeries(series) || !daysOfSeries(series).has(day)) return undefined;
    const own = this.plan.find('occurrences', id);
    return own?.status === 'removed' ? undefined : occurrenceOn(series, day, own);
  }

  private overlaid<C extends Collection>(collection: C, records: readonly LiveRecord<C>[]): LiveRecord<C>[] {
    const pending = [...this.latest.values()].filter((change) => change.collection === collection);
    return [
      ...records.filter(({ id }) => !this.latest.has(entryKey(collection, id))),
      ...pending.flatMap(({ record }) => (record ? [record as LiveRecord<C>] : [])),
    ];
  }
}
