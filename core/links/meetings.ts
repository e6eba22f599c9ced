/** Zoom's and Teams' invitations also link to help and options on the same sites. */
const MEETING_ADDRESSES = [
  '(zoom\\.(us|com)|zoomgov\\.com)/(?=(j|my|s|w|wc)/)',
  'meet\\.google\\.com/',
  'teams\\.((microsoft|live)\\.com|cloud\\.microsoft)/(?=(l/meetup-join|meet)/)',
  'webex\\.com/',
  'whereby\\.com/',
  'meet\\.jit\\.si/',
  'facetime\\.apple\\.com/',
  'call\\.whatsapp\\.com/',
  'gotomeeting\\.com/',
  'meet\\.goto\\.com/',
];
const MEETING_LINK = new RegExp(
  `(?<![^\\s<(:])https?://([\\w-]+\\.)*(${MEETING_ADDRESSES.join('|')})[^\\s<>"]*[\\w/=%-]`,
  'i',
);

export function meetingLinkIn(text: string): string | undefined {
  return MEETING_LINK.exec(text)?.[0];
}
