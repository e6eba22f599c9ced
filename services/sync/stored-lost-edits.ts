import * as z from 'zod/mini';
import { type LostEdit, lostEditSchema } from '@/core/sync/lost-edit';
import { createQueue } from '../queue';
import { savedValue } from '../storage/saved-value';

/** About a thousand edits, and well within a row of Android's storage. Past it, the oldest go. */
const MAX_CHARS = 600_000;

const saved = savedValue('sync/lost-edits', z.array(lostEditSchema));
const inTurn = createQueue();

/** Those that the user has not yet answered, newest first. */
export async function readLostEdits(): Promise<LostEdit[]> {
  return (await saved.read()) ?? [];
}

function replace(old: readonly LostEdit[], added: readonly LostEdit[]): Promise<void> {
  return inTurn(async () => {
    const oldIds = new Set(old.map(({ id }) => id));
    let chars = 0;
    const edits = [...added, ...(await readLostEdits()).filter(({ id }) => !oldIds.has(id))].filter(
      (edit, index) => (chars += JSON.stringify(edit).length) <= MAX_CHARS || index === 0,
    );
    await (edits.length > 0 ? saved.write(edits) : saved.remove());
  });
}

export const keepLostEdits = (edits: readonly LostEdit[]): Promise<void> => replace(edits, edits);
export const forgetLostEdits = (edits: readonly LostEdit[]): Promise<void> => replace(edits, []);
