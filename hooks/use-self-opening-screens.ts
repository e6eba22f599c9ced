import { useEffect } from 'react';
import { openScreen, openTab } from '@/services/navigation';
import { useSignInGateStore } from '@/stores/cloud/sign-in-gate';
import { usePhotoStore } from '@/stores/photo/photo-store';
import { useInboxStore } from '@/stores/shares/inbox-store';

/** No store navigates. These are the screens that open because of what one holds. */
export function useSelfOpeningScreens(): void {
  const arrival = useInboxStore(({ arrivals }) => arrivals.at(-1));
  useEffect(() => {
    if (arrival) openScreen('Inbox');
  }, [arrival]);

  const hasRecoveredPhoto = usePhotoStore(({ isRecovered }) => isRecovered);
  useEffect(() => {
    if (hasRecoveredPhoto) openTab('Capture');
  }, [hasRecoveredPhoto]);

  const signInNeed = useSignInGateStore(({ need }) => need);
  useEffect(() => {
    if (signInNeed) openScreen('SignIn', { reason: signInNeed.reason });
  }, [signInNeed]);
}
