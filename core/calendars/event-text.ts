import { meetingLinkIn } from '../links/meetings';
import { LIMITS } from '../model/limits';

const WEB_ADDRESS = /https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]]/gi;
const TAG = /<\/?(a|b|i|u|p|br|ul|ol|li|div|span|font|strong|em|h\d|html-blob)(\s[^<>]*)?\/?>/gi;
const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'", nbsp: ' ' };
/** What Google and Teams draw around a meeting's details. */
const RULER = /^([-:~_]{20,}|Please do not edit this section.*)$/;

/** Google keeps a description in the few tags that its editor makes. */
function withoutTags(html: string): string {
  return html
    .replace(/<a\s[^<>]*?href="(http[^"<>]*)"[^<>]*>([^<]*)/gi, (_, address: string, words: string) =>
      words.startsWith('http') ? words : `${words} ${address} `,
    )
    .replace(/<(br ?\/?|\/(p|li|div|h\d)|[ou]l)>/gi, '\n')
    .replace(TAG, '')
    .replace(/&(amp|lt|gt|quot|#39|nbsp);/g, (entity, name: string) => ENTITIES[name] ?? entity);
}

export function plainDescription(description: string): string {
  return (description.match(TAG) ? withoutTags(description) : description)
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => !RULER.test(line))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** The address to join an event by: a meeting's, or any that is given as its place. */
export function linkOfEvent(place: string, notes: string): string | undefined {
  const addressesIn = (text: string): string[] =>
    text.match(WEB_ADDRESS)?.filter(({ length }) => length <= LIMITS.linkChars) ?? [];
  return addressesIn(`${place}\n${notes}`).find(meetingLinkIn) ?? addressesIn(place)[0];
}
