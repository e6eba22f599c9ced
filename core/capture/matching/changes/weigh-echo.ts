import type { ReadItem } from '../../../model/reading';
import { type Cue, says } from '../../../model/remark';
import type { Clues } from '../../../reading/learned/clues';
import { isGeneral, nameWordsOf, shareIn } from '../names';
import { topicsOf } from '../topics';
import { addEvidence, type Evidence, total } from './evidence';
import { slotFit } from './fit';
import { clausesBehind, type Guess, mentionsOf, outcomeOf } from './guess';
import type { Hearing } from './hearing';
import { anySays } from './message';
import { NAMED } from './naming';

/** How closely one of the reader's items is bound up with a change, in log-odds. */
export const BOND = { none: 0, near: 1, sameSentence: 1.5, sameClause: 2.8, sameWords: 5 };

export function bondOf(item: ReadItem, guess: Guess, { clausesOf }: Hearing): number {
  const [clauses, used] = [clausesOf(item), clausesBehind(guess)];
  if (mentionsOf(guess).some((one) => clauses.includes(one.clause) && slotFit(one, item) > 0.5)) return BOND.sameWords;
  if (used.some((clause) => clauses.includes(clause))) return BOND.sameClause;
  return used.some(({ sentence }) => clauses.some((own) => own.sentence === sentence)) ? BOND.sameSentence : BOND.near;
}

/**
 * The evidence that an item only tells of a change, of its reason, or of something that is planned already. There is
 * none where its words have nothing to do with a change or the plan.
 */
export function weighEcho(item: ReadItem, all: readonly Guess[], hearing: Hearing, clues: Clues): Clues | undefined {
  const { message, things, subjects } = hearing;
  const clauses = hearing.clausesOf(item);
  const mentions = clauses.flatMap((one) => one.mentions).filter((one) => slotFit(one, item) > 0.5);
  const [mention] = mentions;
  const clause = mention?.clause ?? clauses[0];
  const around = clause ? message.around(clause) : [];
  const changes = all.filter(({ suspect }) => !clause || around.includes(suspect.clause));
  const bond = Math.max(BOND.none, ...changes.map((guess) => bondOf(item, guess, hearing)));
  const here = (...cues: Cue[]): boolean => clause !== undefined && says(clause, ...cues);
  const isAt = ({ date, start }: Pick<ReadItem, 'date' | 'start'>): boolean =>
    date === item.date && start === (item.start ?? start);

  const there =
    clause && mention
      ? things
          .on(item.date)
          .filter(isAt)
          .map(({ name }) => subjects.near(name, clause))
      : [];
  const isPlanned = item.start
    ? there.some((naming) => naming > 0 || topicsOf(nameWordsOf(item.title)).length === 0) &&
      (anySays(around, 'stands', 'denied') || (anySays(around, 'moved') && there.some(Boolean)))
    : there.some((naming) => naming >= NAMED || here('stands'));
  const isWithdrawn =
    (here('off') && !here('ordered', 'shut')) ||
    (anySays(around, 'moved', 'instead') &&
      (mentions.some(({ role, date }) => date && role === 'old') ||
        (!item.start &&
          !here('moved', 'instead') &&
          (here('unable') ||
            around.some((one) => one.mentions.some(({ role, date }) => role === 'old' && date === item.date))))));
  const isAboutPlan =
    bond > 0 ||
    (clause !== undefined &&
      anySays(around, 'off', 'moved', 'denied', 'stands', 'unable') &&
      hearing.suspectsOf(clause).some(({ naming }) => naming >= NAMED));
  const isOwnTask =
    item.kind === 'task' && bond < BOND.sameClause && (here('ordered') || (!mention && message.text.length < 200));
  if (isOwnTask || !(isAboutPlan || isPlanned || isWithdrawn)) return undefined;

  const name = nameWordsOf(item.title);
  const evidence: Evidence = {
    any: -2,
    bond,
    atNewTime: changes.map(outcomeOf).some(isAt) && (item.start ? 3 : 1.2),
    atOldTime:
      changes.some(({ suspect, targets }) => (item.kind === 'task' ? targets : suspect.occurrences).some(isAt)) && 1.5,
    likeChanged:
      changes.some(
        ({ targets }) =>
          shareIn(
            targets[0].name.filter((word) => !isGeneral(word)),
            name,
          ) > 0,
      ) && 0.8,
    undated: !mention && (item.kind === 'task' ? 0.7 : 2.2),
    untimed: !item.start && 0.4,
    planned: isPlanned && (item.kind === 'event' || here('back') ? 2.2 : 0.8),
    withdrawn: isWithdrawn && 2.7,
    unsaid: here('same', 'stands', 'back', 'denied', 'supposed', 'if', 'unable', 'excuse', 'shut', 'none') && 1.6,
    takenBack: here('asked', 'proposed', 'moved') && anySays(around, 'denied', 'refused') && 2.2,
    errand: item.kind === 'task' && (mention?.lead === 'by' || name.includes('due')) && bond < BOND.sameWords && -2.5,
    ownDate:
      bond <= BOND.near &&
      !isPlanned &&
      mention?.form === 'date' &&
      !mention.role &&
      !here('back', 'same', 'unable', 'excuse', 'shut') &&
      -1.5,
    extra: here('extra') && bond < BOND.sameWords && -1,
  };
  const shape = item.start ? 'timed' : mention ? 'dated' : 'undated';
  addEvidence(clues.assume(total(evidence)), evidence)
    .addLevel('length', message.text.length, [300, 600, 1000], bond > 0)
    .add('shape', shape, item.kind, bond > 0)
    .add('names something', topicsOf(name).length > 0, shape)
    .add('lead', mention?.lead)
    .add('form', mention?.form ?? '');
  for (const cue of clause?.cues ?? []) clues.add('cue', cue, bond > 0);
  return clues;
}
