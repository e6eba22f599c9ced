import { anyOf, pattern, wordSet } from '../patterns';

export const DETERMINER = anyOf`
  a, an, the, my, your, ur, our, his, her, their, this, that, these, those, some, any, another`;
export const PREPOSITION = anyOf`
  at, in, on, with, w/?, for, to, from, by, about, re, regarding, of, near, via, outside, inside, into, until, till`;
export const CONJUNCTION = anyOf`and, or, but, so, then, if, because, since, as, when, while, unless, which, where`;
export const SUBJECT = anyOf`
  (i|we|you|u|he|she|they|it|there|that)('(ll|m|re|s|ve|d))?, im, ive, its, thats, theres, youre`;

export const AUXILIARY = anyOf`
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

/** Words that name nothing by themselves. A clause made only of them speaks of something named elsewhere. */
export const EMPTY_WORDS = wordSet`
  a an the my your ur our his her their this that these those some any all both each either one ones another other i
  we you u ya he she they it me us him them there here everyone everybody anyone guys folks y'all mine yours ours i'm
  im i'll i've i'd we're we'll we've we'd you're you'll you've it's its it'll that's thats that'll there's let let's
  lets he's she's they're they've they'll he'll she'll who who's what what's when where how how's which whenever is
  are am was were be been being has have had do does did will would shall should can could may might must not no at in
  on with for to from by about of until till up down off out as around between before after over back forward ahead
  round and or but so then if also too still just only now again instead same new rather than maybe perhaps probably
  really please pls sorry ok okay yes yeah yep sure fine good great better best perfect easier cool alright right well
  oh wait work works suit suits sound sounds look looks like free available say said make made mean meant think
  thinking go going goes come coming get getting see need needs needed want hope try plan planning done ready prefer
  time times timing timings date dates day days slot window sharp prompt promptly onwards approx approximately latest
  earliest later earlier early late ish local estimated expected eta actually correction update updated start starts
  starting started begin begins beginning commence commences kick kicks kick-off kickoff ko doors door gates open
  opens end ends ending finish finishes finishing run runs running last lasts take takes taking place held happening
  arrive arrives arriving arrival depart departs departing departure leaves leaving returning returns scheduled booked
  confirmed set planned arranged due moved move moving changed changing change pushed pushing push shifted switched
  rescheduled reschedule postponed rearranged delayed brought bumped revised duration length repeat repeats keep
  inclusive hang says know love shouldn't won't anymore normal usual ü x xx xxx`;

/** Empty words that, standing alone, do name something. */
export const PLAIN_NAME = anyOf`
  (go (for a |to )?|back to |start |finish |off )?(run(ning)?|work), work out, planning,
  (your |the )?((open|moving|last) day|start date)( is)?, (day |time )off, early (finish|start), late start, early,
  late, i'?m off( work)?, kickoff, come (over|round)`;

/** Small words of languages that share English's letters. */
export const FOREIGN_WORDS = wordSet`
  el los las del una con para por que mañana hoy lunes martes miércoles jueves viernes sábado domingo cita reunión
  comprar llamar le les des du une avec pour chez est et demain aujourd'hui lundi mardi mercredi jeudi vendredi samedi
  dimanche rendez-vous réunion à der das den dem und mit für um uhr ist nicht beim zum zur morgen heute montag dienstag
  mittwoch donnerstag freitag samstag sonntag termin il alle della di domani oggi lunedì martedì mercoledì giovedì
  venerdì sabato domenica riunione às não uma amanhã hoje reunião feira het een om uur voor met naar afspraak och på
  klockan kl la de en y hai baje ko ka ke kal aaj karna`;
