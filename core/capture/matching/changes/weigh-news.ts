import { type Cue, says } from '../../../model/remark';
import type { ReadItem } from '../../../model/reading';
import { isGeneral, nameWordsOf, shareIn } from '../names';
import type { Planned } from '../planned';
import { topicsOf } from '../topics';
import { slotFit } from './fit';
import type { Guess } from './guesses';
import type { Hearing } from './hearing';
import type { Clues } from '../../../reading/learned/clues';
import { addEvidence, type Evidence, total } from './evidence';
import { NAMED } from './naming';
import { clausesBehind, mentionsOf } from './verdicts';

export const BOND = { none: 0, sameText: 1, sameSentence: 2, sameClause: 3, sameWords: 4 };

/** How closely one of the reader's items is bound up with a change, from 0 to 4. */
export function bondOf(item: ReadItem, guess: Guess, { clausesOf }: Hearing): number {
  const clauses = clausesOf(item);
  const used = clausesBehind(guess);
  if (mentionsOf(guess).some((one) => clauses.includes(one.clause) && slotFit(one, item) > 0.5)) return 4;
  if (used.some((clause) => clauses.includes(clause))) return 3;
  return used.some(({ sentence }) => clauses.some((clause) => clause.sentence === sentence)) ? 2 : 1;
}

/** The evidence that an item only tells of a change, of its reason, or of something that is planned already. */
export function weighEcho(item: ReadItem, changes: readonly Guess[], hearing: Hearing, clues: Clues): Clues {
  const { message, things, clausesOf, suspectsOf } = hearing;
  const clauses = clausesOf(item);
  const name = nameWordsOf(item.title);
  const mentions = clauses.flatMap((one) => one.mentions).filter((one) => slotFit(one, item) > 0.5);
  const [mention] = mentions;
  const dated = mentions.filter(({ date }) => date);
  const clause = mention?.clause ?? clauses[0];
  const bond = Math.max(0, ...changes.map((guess) => bondOf(item, guess, hearing)));
  const isLike = ({ name: other }: Planned): boolean =>
    shareIn(
      other.filter((word) => !isGeneral(word)),
      name,
    ) > 0;
  const here = (...cues: Cue[]): boolean => clause !== undefined && says(clause, ...cues);
  const anywhere = (...cues: Cue[]): boolean =>
    clause !== undefined && message.around(clause).some((other) => says(other, ...cues));
  const naming = (planned: Planned): number => (clause ? hearing.subjects.near(planned.name, clause) : 0);
  const there = Math.max(
    0,
    ...things
      .on(item.date)
      .filter(({ start }) => mention && (!item.start || start === item.start))
      .map(naming),
  );
  const isAboutPlan =
    bond > 0 ||
    (clause !== undefined &&
      anywhere('off', 'moved', 'denied', 'stands', 'unable') &&
      suspectsOf(clause).some((suspect) => suspect.naming >= NAMED));
  const isErrand = item.kind === 'task' && mention?.lead === 'by';
  const evidence: Evidence = {
    any: -2,
    bond: [0, 1, 1.5, 2.8, 5][bond],
    sameOutcome:
      changes.some(
        ({ targets: [target], becomes }) =>
          (becomes.date ?? target.date) === item.date &&
          (!item.start || (becomes.start ?? target.start) === item.start),
      ) && (item.start ? 3 : 1.2),
    oldSlot:
      changes.some(({ suspect }) =>
        suspect.occurrences.some(({ date, start }) => date === item.date && (!item.start || start === item.start)),
      ) && 1.5,
    likeChanged: changes.some(({ targets }) => isLike(targets[0])) && 0.8,
    undated: isAboutPlan && !mention && (item.kind === 'task' ? 0.7 : 2.2),
    untimed: isAboutPlan && !item.start && 0.4,
    planned: item.start ? there > 0.6 && bond > 0 && 3 : there > 0.6 && (item.kind === 'event' ? 2.2 : 0.8),
    unsaid:
      isAboutPlan &&
      here('same', 'stands', 'back', 'denied', 'supposed', 'if', 'off', 'unable', 'excuse', 'none') &&
      (item.start ? 1.5 : 1.8),
    takenBack: isAboutPlan && here('asked', 'proposed', 'moved') && anywhere('denied', 'refused') && 2.2,
    isOld: dated.length > 0 && dated.every(({ role }) => role === 'old') && 3,
    replaced:
      !item.start &&
      clause !== undefined &&
      (here('unable', 'off') ||
        message.mentionsAround(clause).some((one) => one.role === 'old' && one.date === item.date)) &&
      anywhere('moved', 'instead') &&
      !here('moved', 'instead') &&
      2.5,
    aside:
      !mention &&
      clauses.length === 0 &&
      message.clauses.some((one) => says(one, 'moved', 'off')) &&
      !nameWordsOf(item.title).some((word) => message.text.includes(` ${word}`)) &&
      1.5,
    errand: isErrand && bond < 4 && -2.5,
    ownTask: item.kind === 'task' && !mention && bond < 3 && message.text.length < 200 && -4,
    extra: here('extra') && bond < 4 && -1,
  };
  const shape = item.start ? 'timed' : mention ? 'dated' : 'undated';
  addEvidence(clues.assume(total(evidence)), evidence).addLevel('length', message.text.length, [300, 600, 1000]);
  if (!isAboutPlan && !anywhere('moved', 'off')) return clues;
  clues
    .add('shape', shape, item.kind, bond > 0)
    .add('names something', topicsOf(name).length > 0, shape)
    .add('lead', mention?.lead)
    .add('form', mention?.form ?? '');
  for (const cue of clause?.cues ?? []) clues.add('cue', cue, bond > 0);
  return clues;
}
