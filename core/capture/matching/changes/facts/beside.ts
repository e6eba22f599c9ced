// Can a guess be true beside a change that was taken up?
import { says } from '../../../../model/remark';
import type { Clues } from '../../../../reading/learned/clues';
import { isGeneral } from '../../names';
import { gives } from '../fit';
import { type Guess, outcomeOf } from '../guess';
import type { Hearing } from '../hearing';
import { type Mention } from '../message';
import { NAMED } from '../naming';
import { addFacts, addSigns, levelOf } from './facts';

/** One day of a thing changes only once. */
export function contradicts(taken: Guess, next: Guess): boolean {
  const covers = (ending: Guess, other: Guess): boolean =>
    ending.reach === 'following' &&
    (other.reach === 'following' || (ending.kind === 'cancelled' && other.targets[0].date > ending.targets[0].date));
  return (
    taken.suspect.planned.id === next.suspect.planned.id &&
    (taken.targets.some(({ date }) => next.targets.some((other) => other.date === date)) ||
      covers(taken, next) ||
      covers(next, taken))
  );
}

/** These go by what the taken change does, and not by the words that it rests on, which labels don't give. */
export function addBeside(clues: Clues, taken: Guess, next: Guess, { message, subjects }: Hearing): Clues {
  const { clause, planned, naming } = next.suspect;
  const { id, name } = taken.suspect.planned;
  const isTakens = (one: Mention): boolean =>
    taken.targets.some((day) => gives(one, day)) || gives(one, outcomeOf(taken));
  const hasOwnWord = (own: string[], other: string[], clauses = [clause]): boolean =>
    own.some((word) => !isGeneral(word) && !other.includes(word) && clauses.some((one) => message.has(one, word)));
  const sentence = message.sentenceOf(clause);
  const ahead = subjects.strength(planned.name, clause, 'clause') - subjects.strength(name, clause, 'clause');
  const isListed = says(clause, 'list', 'every') && taken.kind === next.kind;
  const relation = id === planned.id ? 'itself' : name === planned.name ? 'namesake' : 'other';
  const isTold = says(clause, 'off', 'none', 'moved', 'instead');
  const signs = {
    hasOwnDay: isTold && next.old?.clause === clause && next.way === 'mentioned' && !clause.mentions.some(isTakens),
    hasOwnName: isTold && hasOwnWord(planned.name, name) && !hasOwnWord(name, planned.name),
  };
  const isOnlyTakens =
    relation === 'other' && !hasOwnWord(planned.name, name, message.around(clause)) && naming < taken.suspect.naming;
  addSigns(clues, { isOnlyTakens }, -2.5);
  return addFacts(addSigns(clues, signs, 2.5), {
    relation: [relation, taken.kind],
    ahead: [levelOf(ahead, -0.5, 0.5), relation],
    ownWords: [hasOwnWord(planned.name, name), hasOwnWord(name, planned.name) && (isListed ? 'listed' : 'both')],
    ownSentence: [hasOwnWord(planned.name, name, sentence), hasOwnWord(name, planned.name, sentence)],
    named: [levelOf(naming, 0.1, NAMED), next.suspect.subjectOf(clause)],
    takensClause: [taken.suspect.subjectOf(clause), relation],
    old: next.old ? [isTakens(next.old), next.old.clause === clause] : next.way,
    fresh: next.fresh.length > 0 && [next.fresh.some(isTakens), next.fresh.every(isTakens)],
    sharesDates: clause.mentions.some(isTakens) && [isListed, relation],
    every: says(clause, 'every') && relation,
    stance: clause.stance,
  });
}
