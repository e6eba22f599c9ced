import { anyOf } from '../patterns';
import { MONTH, WEEKDAY } from './calendar';

export const DEADLINE = anyOf`
  due, deadline, later than, expire, closes?\b, rsvp,
  (by|before|until) (the |this |next )?(\d|end|eod|cob|noon|today|tonight|tom|${WEEKDAY}|${MONTH})`;

/** After "if", these are politeness and no real condition. */
export const POLITE_CONDITION = anyOf`
  (that|it|this)?('s| is)? ?(suits|works|ok|poss|alright), not already,
  you (can|could|get a|have a|don't mind|are free|fancy|haven't|have not), you're free`;

/** The stems of what senders promise to do themselves. */
export const SENDERS_VERB = anyOf`
  sen[dt], e-?mail, let, confirm, contact, get back, update, share, follow, in touch, forward, circulat, advis, notif,
  provid, publish, releas, distribut, announc, post`;

/** Requests that close almost any message, and so are rarely a thing to plan. */
export const ASKS_FOR_CONTACT = anyOf`
  (let|call|contact|ring|phone|text|e-?mail|tell|inform|advise|notify|give) (me|us),
  (call|contact|ring|phone|dial)\b.*\d{4},
  (reply|respond|visit|see|read|forward|share|note|accept|excuse|download|log ?in|find)\b(?! (me|the \w+ (to|with) me))`;
