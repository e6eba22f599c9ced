import { flatMapInSteps, type Steps } from '../../../model/steps';
import { aim, type Guess, mentioned } from './guess';
import { cancellations, mayCancel } from './guess-cancellations';
import { moves } from './guess-moves';
import { hasGrounds } from './grounds';
import type { Hearing, Suspect } from './hearing';
import type { Clause, Message } from './message';

function amendments(suspect: Suspect, message: Message): Guess[] {
  const { clause, occurrences } = suspect;
  if (clause.prep.length === 0) return [];
  const named = mentioned(suspect, message.mentionsAround(clause));
  const days = named.length > 0 ? named : aim('next', occurrences.slice(0, 1));
  return days.map((day) => ({ ...day, suspect, kind: 'amended', reach: 'one', fresh: [], becomes: {} }));
}

/** All that each clause could be doing to the things that it may be about. Most often it does none of it. */
export function* guessesIn(hearing: Hearing): Steps<Guess[]> {
  const { message, suspectsOf, today } = hearing;
  const mayChange = (clause: Clause): boolean =>
    clause.mentions.length + clause.prep.length > 0 || mayCancel(clause, message) || clause.laterByMin !== undefined;
  const suspects = yield* flatMapInSteps(message.clauses.filter(mayChange), suspectsOf);
  return yield* flatMapInSteps(suspects, (one) =>
    [...cancellations(one, message), ...moves(one, message, today), ...amendments(one, message)].filter((guess) =>
      hasGrounds(guess, hearing),
    ),
  );
}
