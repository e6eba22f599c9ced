import { meetingLinkIn } from './meetings';
import { phoneNumbersIn } from './phone-numbers';

const NOWHERE =
  /https?:|^((on|via|over) )?(online|virtual|remote|zoom|(microsoft |ms )?teams|google meet|webex|phone|video|tb[acd])( (meeting|call))?$/i;

export interface Details {
  title: string;
  place?: string | null;
  link?: string | null;
  notes?: string | null;
}

/** What an item or a calendar event lets the user do in one tap. */
interface Shortcuts {
  /** A video meeting's address. */
  join?: string;
  /** A place that a map could find. */
  map?: string;
  call?: string;
}

export function shortcutsOf({ title, place, link, notes }: Details): Shortcuts {
  const words = [title, notes, place].join('\n');
  const isOnline = NOWHERE.test(place ?? '');
  return {
    join: link && (isOnline || meetingLinkIn(link)) ? link : meetingLinkIn(words),
    map: place && !isOnline ? place : undefined,
    call: phoneNumbersIn(words)[0]?.address,
  };
}
