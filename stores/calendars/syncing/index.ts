import { inOrder, type Stop } from '../../features';
import { announceDrifts } from './review-drifts';
import { startRounds } from './rounds';

export { maybeCompleteAuthSession as handBackConsent } from 'expo-web-browser';
export { driftOf } from './drifts-store';
export { openEventCache } from './event-cache';
export { followPlan } from './follow-plan';
export { adoptAccountLink, linkCalendars, showCalendar, unlinkCalendars } from './linking';
export { reviewDrift } from './review-drifts';
export { syncAll, syncLink } from './rounds';

export async function startSyncing(): Promise<Stop> {
  return inOrder(await startRounds(), announceDrifts());
}
