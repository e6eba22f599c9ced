import { afterErasing } from '@/core/account/people';
import type { Account } from '@/core/cloud/sign-in';
import { holdsPlan, newProfileId, readPeople, writePeople } from '@/services/storage/people';
import { eraseFromDevice, storeLeaving } from '../cloud/leave-account';
import { ask } from '../question-store';

/** A plan that this device holds out of view. */
export interface OtherPlan {
  id: string;
  /** Null for the one that was made signed out. */
  owner: Account | null;
}

export async function findOtherPlans(): Promise<OtherPlan[]> {
  const { accounts, signedInUid, signedOut } = await readPeople();
  const putAway = accounts.filter(({ uid }) => uid !== signedInUid).map((owner) => ({ id: owner.id, owner }));
  return signedInUid && (await holdsPlan(signedOut.id)) ? [...putAway, { id: signedOut.id, owner: null }] : putAway;
}

export async function eraseOtherPlan({ id, owner }: OtherPlan): Promise<void> {
  const answer = await ask({
    title: 'Erase this plan here?',
    message: owner
      ? `What ${owner.email} has synced stays in that account, if it still exists. Everything else is lost for good.`
      : 'It is in no account, so it is lost for good. Sign out to see it first.',
    answers: ['Erase it from this device', 'Keep it'],
    dangerous: 'Erase it from this device',
  });
  // Another tab may have brought it into view meanwhile.
  if (answer !== 'Erase it from this device' || !(await findOtherPlans()).some((plan) => plan.id === id)) return;
  if (owner) return void (await storeLeaving(owner.uid, 'erased'));
  await eraseFromDevice(id);
  const people = await readPeople();
  await writePeople(afterErasing({ ...people, signedOut: { ...people.signedOut, id: newProfileId() } }, id));
}
