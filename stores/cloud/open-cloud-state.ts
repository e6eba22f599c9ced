import { openAccount } from './account-store';
import { followAccount, openEntitlement } from './entitlement-store';

/** Reads who is signed in and their runs from this device. It makes no request and loads no Firebase. */
export async function openCloudState(): Promise<void> {
  await Promise.all([openAccount(), openEntitlement()]);
  followAccount();
}
