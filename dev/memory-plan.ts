import type { Change } from '@/core/model/change';
import type { Entry } from '@/core/model/entry';
import type { Plan } from '@/core/model/plan';
import { stampAll } from '@/core/model/stamp-all';
import type { Instant } from '@/core/time/zone';
import { viewOf } from '@/services/storage/plan-view';
import { RecordIndex } from '@/services/storage/record-index';

/** The app's own `Plan`, with no storage behind it. */
export class MemoryPlan {
  plan: Plan;
  private readonly index = new RecordIndex();

  constructor(
    entries: readonly Entry[],
    private readonly now: Instant,
  ) {
    for (const entry of entries) this.index.admit(entry);
    this.plan = viewOf(this.index);
  }

  apply(changes: readonly Change[]): Plan {
    for (const entry of stampAll(changes, (collection, id) => this.index.known(collection, id)?.record, this.now)) {
      this.index.admit(entry);
    }
    return (this.plan = viewOf(this.index));
  }
}
