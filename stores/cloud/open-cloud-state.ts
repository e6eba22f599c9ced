import { openAccount } from './account-store';
import { followAccount, openEntitlement } from './entitlement-store';
import { giveUpInterrupted } from './unanswered-attempts';

/** Reads who is signed in and their runs from this device. It waits for no request and no Firebase. */
export async function openCloudState(): Promise<void> {
  await Promise.all([openAccount(), openEntitlement()]);
  followAccount();
  void giveUpInterrupted();
}
