import { anyOf, pattern } from '../text/patterns';

export const MOVED = anyOf`
  moved, moving(?= (it|to|from|our|the)), changing(?= (it )?to), moves to, (post|pre)poning, deferred,
  (moves|(?<=will )change|changing|(?<=(was|been) )(updated|amended))(?= from),
  (move|push|shift|switch|change|bump) (it|that|this|to|our \w+|back), pushed, pushing, shifted, switched, bumped,
  changed, swapped, rescheduled, reschedul(e|ing) (it |that )?(to|for), rearranged, rebooked, postponed, preponed,
  delayed, (brought|bring it) forward, put back, extended, revised`;

/** Words that put a new time in the place of the one just given. */
export const CORRECTING = anyOf`make (it|that), no wait, wait no, (sorry|or) no, no sorry, i meant?, (is|are|it'?s|will) now`;

export const CALLED_OFF = anyOf`
  cancell?ed, called off, rained (off|out), scrapped, postponed(?! (to|until|till)), (fell|fallen) through,
  (is|are|(?<=')s) off(?! (to|on|work|school|sick|the|for)\b),
  (not|(?<=n')t|no longer) (be )?(go(ing)? ahead|happening|running|taking place|take place|meeting|held)`;

/** A sentence that only supposes, asks or denies. */
export const NOT_STATED = pattern`\b(?:if|unless|whether|may|might|could|should|in (?:the )?(?:case|event)|policy|(?:not|n't|never) (?:been |be )?(?:cancel|postpon|mov)\w+)\b|\?$`;
