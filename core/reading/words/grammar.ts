import { anyOf, pattern, wordSet } from '../text/patterns';

export const DETERMINER = anyOf`
  a, an, the, my, your, ur, our, his, her, their, this, that, these, those, some, any, another`;
const PREPOSITION = anyOf`
  at, in, on, with, w/?, for, to, from, by, about, re, regarding, of, near, via, outside, inside, into, until, till`;
export const CONJUNCTION = anyOf`and, or, but, so, then, if, because, since, as, when, while, unless, which, where`;
const SUBJECT = anyOf`
  (i|we|you|u|he|she|they|it|there|that)('(ll|m|re|s|ve|d))?, im, ive, its, thats, theres, youre`;

const AUXILIARY = anyOf`
  (is|are|was|were|has|have|had|does|did|could|would|should|must)(n'?t)?, am, will, won'?t, shall, can, can'?t, cannot,
  don'?t, might`;

/** After a number, these show that it counts nothing and so may be an hour or a day. */
export const FOLLOWS_A_TIME = anyOf`
  ${PREPOSITION}, ${CONJUNCTION}, ${SUBJECT}, ${AUXILIARY}, ${DETERMINER}, next, every, sometime, anytime, between,
  around, sharp, out(?! of), upstairs, downstairs, please, pls, plz, ok, okay, works?, suits?, sounds, instead, now,
  not, no, sorry, latest, onwards?, ko, kick, start(s|ing)?, also, plus, after, before, through, thru, um+, uh+, oh,
  actually, remind, bring, maybe, though, too, right, yeah, thanks, thx, x+, latest, good, fine, still, due`;

/** Tested on the text after a time: the time then describes that noun. */
export const NOUN_FOLLOWS = pattern`^ (?!${FOLLOWS_A_TIME}\b)[a-z]`;

/** Words that speak of a thing without saying what it is. */
export const EMPTY_WORDS = wordSet`
  much too still just only now again instead same rather maybe perhaps probably really fine good great better perfect cool
  right well wait works suit suits sounds like free available say said mean meant think going goes coming need needs
  want hope gotta got time times timing date dates sharp prompt promptly onwards approx approximately latest earliest
  later earlier ish estimated expected eta actually start starts starting begin begins beginning end ends ending
  finishes held happening scheduled booked confirmed planned due moved also remind reminder forget remember`;
