import { deleteAccountEndpoint } from '@/core/account/deletion';
import { CALENDAR_SECRETS } from '../calendar/ownership';
import { Refusal } from '../shared/refusal';
import { serve } from '../shared/serve';
import { closeAccount, eraseAccount } from './deletion';

export const deleteAccount = serve(
  deleteAccountEndpoint,
  { secrets: CALENDAR_SECRETS, timeoutSeconds: 540 },
  async (_confirmed, { caller, deletedUid }) => {
    const uid = caller?.kind === 'account' ? caller.uid : deletedUid;
    if (!uid) throw new Refusal('sign-in-needed');
    await closeAccount(uid);
    await eraseAccount(uid);
    return {};
  },
);
