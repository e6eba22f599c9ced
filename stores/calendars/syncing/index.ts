export { maybeCompleteAuthSession as handBackConsent } from 'expo-web-browser';
export { openEventCache } from './event-cache';
export { followPlan } from './follow-plan';
export { adoptAccountLink, linkCalendars, showCalendar, unlinkCalendars } from './linking';
export { forgetLink, startSyncing, syncAll, syncLink } from './rounds';
