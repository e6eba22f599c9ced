import { linkOfEvent, plainDescription } from '../calendars/event-text';
import { LIMITS } from '../model/limits';
import type { ReadItem } from '../model/reading';
import { itemSchema } from '../model/records';
import { oneLine, shorten } from '../model/text';
import { type Component, textIn, textsOf, wordIn } from './components';
import { OWN } from './own-marks';

export type Details = Pick<ReadItem, 'title' | 'kind' | 'place' | 'link' | 'notes' | 'timeWords' | 'prep'>;

const MEETING_PROPERTIES = ['conference', 'x-google-conference', 'x-microsoft-skypeteamsmeetingurl'];

const within = (text: string, maxChars: number): string | null => (text ? shorten(text, maxChars) : null);
const isLink = (text: string): boolean => itemSchema.shape.link.safeParse(text).success;

/** `isOwn` is for a file that Dayleaf wrote, whose words are the user's and are taken as they are. */
export function detailsOf(event: Component, isOwn: boolean): Details {
  const [location, description] = [textIn(event, 'location'), textIn(event, 'description')];
  const notes = isOwn ? description : plainDescription(description);
  const meeting = MEETING_PROPERTIES.flatMap((name) => textsOf(event, name)).find(isLink);
  const link = (isOwn ? null : (meeting ?? linkOfEvent(location, notes))) ?? textsOf(event, 'url').find(isLink) ?? null;
  const place = isOwn ? location : location === link ? '' : oneLine(location.replace(/,? ?\n+/g, ', '));
  const isTask = event.name === 'vtodo' || wordIn(event, OWN.kind) === 'TASK';
  const title = oneLine(textIn(event, 'summary')) || notes.split('\n', 1)[0] || (isTask ? 'Task' : 'Busy');
  return {
    title: shorten(title, LIMITS.titleChars),
    kind: isTask ? 'task' : 'event',
    place: within(place, LIMITS.placeChars),
    link,
    notes: within(notes, LIMITS.notesChars),
    timeWords: within(textIn(event, OWN.timeWords), LIMITS.timeWordsChars),
    prep: textsOf(event, OWN.prep).flatMap((text) => within(text, LIMITS.prepChars) ?? []),
  };
}
