/** Where the browser comes back to the app after Google's consent page. */
export const CONSENT_RETURN_PATH = 'calendar-linked';
export const PHONE_RETURN_URL = `dayleaf://${CONSENT_RETURN_PATH}`;
