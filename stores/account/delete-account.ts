import { deleteAccountEndpoint } from '@/core/account/deletion';
import { describeCommonFailure } from '@/core/cloud/wording';
import { callFunction } from '@/services/cloud/call-function';
import { withCloud } from '@/services/cloud/connection';
import { isAccountDeleted } from '@/services/sync/firestore-remote';
import { endSession } from '../cloud/account-store';
import { showNotice } from '../notice-store';
import { erasePlanHere, restartSync, stopSync } from '../sync/sync';

const DELETION_TIMEOUT_MS = 60_000;
const NOTICE_ID = 'account-deleted';

/** A deletion that has begun is finished by the server, even if its reply never came. */
async function hasBegun(uid: string): Promise<boolean> {
  const result = await withCloud((cloud) => isAccountDeleted(cloud, uid));
  return result.ok && result.value;
}

/** Resolves to what went wrong, if anything did. The plan here is erased only once the account is known to be gone. */
export async function deleteAccount(uid: string, confirmation: string, keepsPlan: boolean): Promise<string | null> {
  stopSync();
  const result = await callFunction(deleteAccountEndpoint, { confirmation }, DELETION_TIMEOUT_MS);
  if (!result.ok && !(await hasBegun(uid))) {
    void restartSync();
    return describeCommonFailure(result);
  }
  await endSession();
  if (keepsPlan || (await erasePlanHere())) {
    const here = keepsPlan ? 'Your plan is still on this device.' : 'Your plan is erased from this device too.';
    showNotice({ id: NOTICE_ID, tone: 'info', text: `Your account is deleted. ${here}` });
  }
  return null;
}
