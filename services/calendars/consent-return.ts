import { Platform } from 'react-native';
import { CONSENT_RETURN_PATH, PHONE_RETURN_URL } from '@/core/calendars/consent-return';

export function consentReturnUrl(): string {
  return Platform.OS === 'web' ? `${location.origin}/${CONSENT_RETURN_PATH}` : PHONE_RETURN_URL;
}

/** On the web, Google's page opens in a window of its own, which ends by loading the app. */
export function isConsentWindow(): boolean {
  return Platform.OS === 'web' && location.href.startsWith(consentReturnUrl());
}
