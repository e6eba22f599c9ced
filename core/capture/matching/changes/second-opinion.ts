import type { Clues } from '../../../reading/learned/clues';
import { clockFit, dayFit, gives } from './fit';
import { type Guess, outcomeOf } from './guess';
import type { Suspect } from './hearing';
import type { Clause, Mention, Message } from './message';

const cuesOf = (clauses: readonly Clause[]): Set<string> => new Set(clauses.flatMap(({ cues }) => cues));

const partsOf = ({ date, start }: Mention): string => `${date && 'day'} ${start && 'time'}`;

/** Where one clause stands from another. */
function placing(other: Clause, clause: Clause): string {
  return `${Math.sign(other.index - clause.index)} ${Math.min(2, Math.abs(other.sentence - clause.sentence))}`;
}

/** What all guesses about a suspect share. */
export function addSetting(clues: Clues, { clause, naming, namingHere, its }: Suspect, message: Message): Clues {
  for (const cue of clause.cues) clues.add('cue', cue);
  for (const cue of cuesOf(message.sentenceOf(clause))) clues.add('sentence', cue);
  for (const cue of cuesOf(its)) clues.add('around', cue);
  for (const cue of cuesOf(its.filter(({ sentence }) => sentence > clause.sentence))) clues.add('later', cue);
  return clues
    .addLevel('naming', naming, [0.2, 0.7, 1.2, 2, 2.6, 3.5])
    .addLevel('naming here', namingHere, [0.2, 1.2, 2.2])
    .addLevel('dates', message.mentionsAround(clause).length, [5, 8])
    .addLevel('length', message.text.length, [100, 400, 900, 1600]);
}

export function addWords(clues: Clues, guess: Guess): Clues {
  const { suspect, way, reach, old, fresh, targets } = guess;
  const [target] = targets;
  const outcome = outcomeOf(guess);
  function addMention(use: string, mention: Mention): void {
    const { role, form, lead, trail, clause } = mention;
    clues
      .add(use, 'role', role ?? '')
      .add(use, 'form', `${form} ${reach}`)
      .add(use, partsOf(mention));
    clues.add(use, 'lead', lead).add(use, 'trail', trail).add(use, placing(clause, suspect.clause));
    if (clause !== suspect.clause) for (const cue of clause.cues) clues.add(use, 'cue', cue);
  }
  if (old) addMention(way === 'listed' ? 'mentioned' : way, old);
  fresh.forEach((mention, at) => addMention(at === 0 ? 'new' : 'with', mention));

  const unused = suspect.mentions
    .filter((one) => one !== old && !fresh.includes(one))
    .flatMap((one) => {
      const given = targets.some((day) => gives(one, day)) ? 'old' : gives(one, outcome) ? 'new' : 'neither';
      return [`${given} ${one.role}`, `${given} ${partsOf(one)} ${one.clause.sentence === suspect.clause.sentence}`];
    });
  for (const one of new Set(unused)) clues.add('unused', one);
  return clues
    .add('way', way, reach, Boolean(target.item?.repeat))
    .add('fit', old && dayFit(old, target), old && clockFit(old, target))
    .add('change', outcome.date === target.date, outcome.start === target.start, `${way} ${!target.start}`);
}
