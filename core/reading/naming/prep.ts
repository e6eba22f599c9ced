import { LIMITS } from '../../model/limits';
import { shorten } from '../../model/text';
import { isNamed, mainPartOf } from '../clauses/wording';
import { pattern } from '../patterns';
import { PREP_VERB, REQUIRED } from '../words/verbs';
import { asTitle, lowerFirst, tidy } from './title';

const UP_TO_THE_THINGS = pattern`^.*?(?=\b${PREP_VERB}\b)|^.*?\bneeds? `;
const OPENING_VERB = pattern`^(?:${PREP_VERB}|take)\b:?`;
const BETWEEN_THINGS = /(?:,? (?:and|&|\+|plus|as well as) |[,;] )(?![^(]*\))/i;
const PADDING = pattern` (?:along )?with (?:you|them|me)\b|(?: is| are)? ${REQUIRED}`;

export function prepTask(words: string): string {
  return shorten(asTitle(words), LIMITS.prepChars);
}

/** One task for each thing named: "bring goggles and a towel" gives "Bring goggles" and "Bring a towel". */
export function prepTasksOf(body: string): string[] {
  const main = mainPartOf(lowerFirst(body).replace(UP_TO_THE_THINGS, ''));
  let verb = 'Bring';
  return main
    .replace(PADDING, '')
    .split(BETWEEN_THINGS)
    .flatMap((words) => {
      const ownVerb = OPENING_VERB.exec(words.trim())?.[0] ?? '';
      const thing = words.trim().slice(ownVerb.length);
      verb = ownVerb.replace(':', '') || verb;
      return isNamed(thing.replace(/\bfollowing(?: items)?/i, '')) ? prepTask(tidy(`${verb} ${thing}`)) : [];
    });
}
