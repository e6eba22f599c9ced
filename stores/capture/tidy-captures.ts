import * as z from 'zod/mini';
import { tidyingChanges } from '@/core/capture/tidying';
import { idSchema } from '@/core/model/fields';
import { logged } from '@/services/log';
import { createQueue } from '@/services/queue';
import { savedValue } from '@/services/storage/saved-value';
import { inOrder, type Stop } from '../features';
import { commit, findEntry, onPlanChange, type PlanEvent } from '../plan/plan-store';
import { useUndoStore } from '../undo-store';

const QUIET_MS = 10_000;

/** The captures that may have become spent. They are stored, since the app is often closed soon after a deletion. */
const savedSuspects = savedValue('captures-to-tidy', z.array(idSchema));

function tidyCaptures(suspectIds: readonly string[]): Promise<void> {
  const isDeleted = (itemId: string): boolean => (findEntry('items', itemId)?.record.deletedAt ?? null) !== null;
  return commit((plan, now) => tidyingChanges(plan, suspectIds, isDeleted, now));
}

function suspectsOf({ origin, entries, replaced }: PlanEvent): string[] {
  return entries.flatMap(({ collection, record }, index) => {
    const before = replaced?.[index];
    if (collection === 'captures') return origin === 'commit' && !before ? record.id : [];
    const wasItem = before?.collection === 'items' && before.record.deletedAt === null && before.record;
    return (record.deletedAt !== null && wasItem && wasItem.captureId) || [];
  });
}

/** Lets go of old captures' text a while after a change, once Undo can no longer bring their items back. */
export function startTidyingCaptures(): Stop {
  const inTurn = createQueue();
  let wait = setTimeout(tidy, QUIET_MS);

  function tidyLater(): void {
    clearTimeout(wait);
    wait = setTimeout(tidy, QUIET_MS);
  }

  function tidy(): void {
    if (useUndoStore.getState().offer) return tidyLater();
    inTurn(async () => {
      const ids = await savedSuspects.read();
      if (ids) await tidyCaptures(ids).then(() => savedSuspects.remove());
    }).catch(logged('tidying captures'));
  }

  const unsubscribe = onPlanChange((event) => {
    const ids = suspectsOf(event);
    if (ids.length === 0) return;
    inTurn(async () => savedSuspects.write([...new Set([...((await savedSuspects.read()) ?? []), ...ids])])).catch(
      logged('noting spent captures'),
    );
    tidyLater();
  });
  return inOrder(
    unsubscribe,
    () => clearTimeout(wait),
    () => inTurn(async () => undefined),
  );
}
