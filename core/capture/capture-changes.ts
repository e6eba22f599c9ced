import { type Change, put, remove, wasEditedSinceCreation } from '../model/change';
import { groupBy } from '../model/collections';
import { LIMITS } from '../model/limits';
import type { Plan } from '../model/plan';
import type { Capture, Item } from '../model/records';
import { removeItem } from '../series/edit-item';
import type { Instant, Zone } from '../time/zone';
import { itemChanges } from './item-records';
import type { Preview } from './preview';

interface Circumstances {
  captureId: string;
  now: Instant;
  zone: Zone;
  targetCalendarId: string | null;
  newId: () => string;
}

export function addingChanges({ draft, parser, rows }: Preview, plan: Plan, circumstances: Circumstances): Change[] {
  const { captureId, now, zone, targetCalendarId, newId } = circumstances;
  const fromFile = draft.source === 'photo';
  const included = rows.filter((row) => row.isIncluded).map((row) => ({ ...row, id: newId() }));
  const items = included.flatMap(({ id, item, words, period }, index) => {
    const fields = {
      id,
      captureId,
      targetCalendarId,
      source: draft.source,
      // Items sync, and the text of a photo must not.
      sourceText: fromFile ? null : words,
      reminderOffsetMin: period ? plan.settings.defaultReminderMin : null,
      // A millisecond apart, so that untimed items keep the order they were written in.
      createdAt: now + index,
    };
    return itemChanges(item, fields, zone, newId);
  });
  const itemIds = included.map(({ id }) => id);
  const earlier = groupBy(plan.captures(), ({ status }) => status === 'failed');
  const agedOut = [...(earlier.get(true) ?? []), ...(earlier.get(false) ?? []).slice(LIMITS.captureHistory - 1)];
  return [
    ...items,
    put('captures', {
      id: captureId,
      updatedAt: 0,
      deletedAt: null,
      rawText: draft.text,
      fromFile,
      parser,
      status: 'succeeded',
      itemIds,
      receipt: '',
      createdAt: now,
    }),
    ...agedOut.map(({ id }) => remove('captures', id)),
  ];
}

export function undoingChanges(capture: Capture, plan: Plan): Change[] {
  return [
    ...itemsOf(capture, plan).flatMap(({ id }) => removeItem(plan, id)),
    put('captures', { ...capture, status: 'undone' }),
  ];
}

/** The capture's items that undoing it would take later work away with. */
export function editedItemsOf(capture: Capture, plan: Plan): Item[] {
  const { createdAt } = capture;
  return itemsOf(capture, plan).filter((item) =>
    [item, ...plan.prepsOf(item.id)].some(({ updatedAt }) => wasEditedSinceCreation({ createdAt, updatedAt })),
  );
}

function itemsOf(capture: Capture, plan: Plan): Item[] {
  return capture.itemIds.flatMap((id) => plan.find('items', id) ?? []);
}
