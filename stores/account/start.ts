import { profileInView, signedInProfile } from '@/core/account/people';
import { onReturnToApp } from '@/services/app-state';
import { expectSession } from '@/services/cloud/connection';
import { logged } from '@/services/log';
import { onPeopleChangedByOtherTab, readPeople } from '@/services/storage/people';
import { currentProfileId } from '@/services/storage/profile';
import { currentAccount, useAccountStore } from '../cloud/account-store';
import { loseAccount } from '../cloud/leave-account';
import { inOrder, restartFeatures, type Stop, useLaunchStore } from '../features';

async function followOtherTabs(): Promise<void> {
  const people = await readPeople();
  const isSame =
    profileInView(people).id === currentProfileId() && people.signedInUid === (currentAccount()?.uid ?? null);
  if (!isSame) await restartFeatures();
}

/** It waits for no request and no Firebase. */
export function startAccount(): Stop {
  const { people } = useLaunchStore.getState();
  const profile = people && signedInProfile(people);
  useAccountStore.setState({ account: profile ? { uid: profile.uid, email: profile.email } : null });
  const follow = (): unknown => followOtherTabs().catch(logged('following another tab'));
  return inOrder(
    onPeopleChangedByOtherTab(follow),
    // A tab that the browser had frozen heard nothing.
    onReturnToApp(follow),
    profile ? expectSession(loseAccount) : inOrder(),
    () => useAccountStore.setState({ hasJustSignedIn: false, isLeaving: false }),
  );
}
