import { anyOf } from '../text/patterns';

export const SIGN_OFF = anyOf`
  ((with )?(kind|kindest|best|warm|warmest|many) )?(regards|wishes|thanks), thanks? (&|and) (best )?regards,
  (yours )?(sincerely|faithfully|truly), best, all the best, thank you, thanks (again|so much|in advance|all),
  thanking you, cheers, ta, thx, warmly, cordially, respectfully, rgds, br, (lots of |much |with )?love, xoxo,
  take care, (talk|speak) soon`;

/** What a rota or fixture list says of a day with nothing on. */
export const NOTHING_ON = anyOf`
  off, rest( day)?, rdo, free, none, nothing( on| planned| scheduled)?, n/a, x, bye( week)?, no (game|match|class)`;

/** Words that name a field of a form, ticket or invitation. */
export const FIELD_LABEL = anyOf`
  when, ((event|appointment|start|end|new|delivery|due|travel) )?(dates?|day|times?), (date|day) ?(and|&|/) ?time,
  starts?, ends?, duration, departs?, departure, arrives?, arrival, check[ -]?(in|out), doors, due, deadline, what,
  event( name| type)?, title, topic, subject, service, type, reason, activity, where, location, venue, address, place,
  room, who, with, host, organi[sz]er, attendees?, guests?, speakers?, patient, name, from, to, cost, price, total, fee,
  tickets?, seats?, status, phone, tel, e-?mail, link, contact, passcode, password, (booking )?ref(erence)?, notes?,
  agenda, action, to[ -]?do, rsvp, bring`;

export const ACTION_MARK =
  /\b(?:ACTION|AI(?=[:(])|AP|TODO|TO DO)\b|(?:^|\W)(?:[Aa]ctions?(?: [Ii]tems?| [Pp]oints?)?|[Nn]ext [Ss]teps?|[Tt]o ?do)(?::|\]|$| -| [A-Z])|#action/;
