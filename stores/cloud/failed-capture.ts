import type { CloudFailure } from '@/core/cloud/endpoint';
import type { ParseFailure } from '@/core/cloud/parse';
import { put } from '@/core/model/change';
import { newId } from '@/services/ids';
import { logged } from '@/services/log';
import { commit } from '../plan/plan-store';

/** Records a capture whose cloud output was empty or invalid. Its text is still in the box, so none is kept here. */
export function noteIfOutputFailed({ reason }: CloudFailure<ParseFailure>, fromFile: boolean): void {
  if (reason !== 'nothing-found' && reason !== 'unreadable' && reason !== 'server-error') return;
  const capture = { id: newId(), updatedAt: 0, deletedAt: null, rawText: '', fromFile, itemIds: [], receipt: '' };
  // Nothing of the user's is lost if this cannot be saved.
  commit((_, now) => [put('captures', { ...capture, parser: 'cloud', status: 'failed', createdAt: now })]).catch(
    logged('noting a failed capture'),
  );
}
