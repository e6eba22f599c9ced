import type { LinkingOptions } from '@react-navigation/native';
import { isConsentWindow } from '@/services/calendars/consent-return';
import type { StackRoutes } from '@/services/navigation';

/** Makes the browser's Back work as a phone's does. All screens share one address, so a reload opens on Today. */
export const LINKING: LinkingOptions<StackRoutes> = {
  // That window's address is Google's answer, and must stay until it is handed back.
  enabled: !isConsentWindow(),
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState: () => '/',
};
