// Does the text tell of such a change, and does it stand by it?
import type { ReadItem } from '../../../../model/reading';
import { says } from '../../../../model/remark';
import type { Clues } from '../../../../reading/learned/clues';
import { nameWordsOf, shareIn } from '../../names';
import { clockFit, gives } from '../fit';
import { type Guess, outcomeOf } from '../guess';
import type { Hearing, Suspect } from '../hearing';
import { anySays, type Clause, type Message, placeOf } from '../message';
import { NAMED } from '../naming';
import { addFacts, type Facts, levelOf, type Signs } from './facts';
import { kinship } from './meant';

/** The first of these stances that any clause about a thing takes. */
const GISTS = ['moved', 'off', 'none', 'dropped', 'unable', 'offered', 'excuse'];

export function addWords(clues: Clues, name: string, clauses: readonly Clause[]): Clues {
  for (const word of new Set(clauses.flatMap(({ words }) => words))) clues.add(name, word);
  return clues;
}

/** A clause's own words, whatever it is about. */
export function addWording(clues: Clues, clause: Clause, message: Message): Clues {
  const { words, cues } = clause;
  for (let at = 0; at <= words.length; at++) clues.add('pair', words[at - 1], words[at]);
  for (const cue of cues) clues.add('cue', cue).add('cue', cue, message.isLong);
  const beside = message.around(clause).filter((one) => Math.abs(one.sentence - clause.sentence) < 2);
  return addWords(addWords(clues, 'word', [clause]), 'beside', message.isLong ? [] : beside)
    .add('stance', clause.stance)
    .addLevel('length', message.length, [1, 2, 3, 4, 5]);
}

/** The cues of the other clauses about a thing. Those that keep or suppose something count apart. */
export function addCues(clues: Clues, { clause, its }: Suspect, message: Message): Clues {
  const seen = new Set<string>();
  for (const other of its) {
    const [place, stance] = [placeOf(other, clause), other.stance];
    const aside = (stance === 'kept' || stance === 'supposed' || stance === 'past') && stance;
    for (const cue of other === clause ? [] : other.cues) {
      if (seen.size < seen.add(`${cue} ${aside}`).size) clues.add('around', cue, aside, message.isLong);
      if (seen.size < seen.add(`${cue} ${aside} ${place}`).size) clues.add('placed', cue, aside, place);
    }
  }
  return clues;
}

export function claimFacts(guess: Guess, hearing: Hearing): Facts {
  const { suspect, old, fresh, way, reach, targets } = guess;
  const { clause, its, namingHere } = suspect;
  const [[target], [first], outcome] = [targets, fresh, outcomeOf(guess)];
  const stance = clause.stance;
  const gist = GISTS.find((one) => its.some((other) => other.stance === one)) ?? 'plain';
  const items = hearing.itemsAround(clause);
  const holder = items.find(({ prep }) => clause.prep.some((task) => prep.includes(task)));
  const isIt = ({ title }: ReadItem): boolean =>
    shareIn(target.name, nameWordsOf(title)) >= 0.5 && !/^no /i.test(title);
  const asPlanned = items.filter(({ date, start }) => date === target.date && start === target.start);
  const confirming = suspect.mentions.find((one) => gives(one, target) && clockFit(one, target) === 'same');
  return {
    named: [stance, levelOf(namingHere, 0.1, NAMED)],
    ofIt: [stance, kinship(hearing.message.subjectWordsOf(clause), target.name)],
    dated: [stance, old ? old.clause === clause : way],
    old: old && [old.clause.stance, old.role ?? old.trail === "'s"],
    twoDays: old?.date ? outcome.date !== target.date : undefined,
    fresh: first ? [first.role ?? '', stance] : clause.laterByMin !== undefined && stance,
    shape: [outcome.date === target.date, way],
    reach: Boolean(target.item?.repeat) && [reach, anySays(its, reach === 'one' ? 'once' : 'onward')],
    begins:
      reach === 'following' && suspect.mentions.some(({ role, form }) => role === 'from' || form === 'weekly from'),
    gist: [gist, old ? outcome.date === target.date : way],
    itsGist: [gist, stance],
    introduces: hearing.introducesAnother(clause, target) && [gist, Boolean(first?.start)],
    holder:
      guess.kind === 'amended' &&
      (holder
        ? [holder.date === target.date, holder.start && holder.start === target.start ? 'then' : holder.kind]
        : 'none'),
    keepsItsClock: outcome.date !== target.date && fresh.some((one) => clockFit(one, target) === 'same'),
    anyChange: [anySays(its, 'moved', 'instead', 'sameTime'), anySays(its, 'off', 'dropped', 'unable')],
    announced: asPlanned.length > 0 && [asPlanned.some(isIt), gist],
    readThere: first && items.some(({ date, start }) => date === outcome.date && start === outcome.start),
    confirmed: confirming && [confirming.role ?? '', gist],
    items: levelOf(items.length, 1, 2, 4),
  };
}

/** Plain ways to tell of a change, which hold in whatever other words. */
export function outspoken({ kind, suspect: { clause }, old, fresh: [first] }: Guess): Signs {
  return {
    fromAndTo: old?.role === 'old' && first?.role === 'new',
    movedTo: clause.stance === 'moved' && first?.role === 'new',
    offThatDay: kind === 'cancelled' && clause.stance === 'off' && old?.clause === clause,
  };
}

/** Whether the text only asks or supposes it, or takes it back. */
export function addDoubts(clues: Clues, suspect: Suspect, { message, subjects }: Hearing): Clues {
  const { clause, its, occurrences, planned } = suspect;
  const sentence = message.sentenceOf(clause);
  const before = sentence.filter(({ index }) => index <= clause.index);
  const later = its.filter(({ index, isQuoted }) => (clause.isQuoted ? !isQuoted : index > clause.index && !isQuoted));
  const answers = later.filter(({ speaker }) => clause.isQuoted || speaker !== clause.speaker);
  const { isAsked } = clause;
  const answer = answers.find((one) => says(one, 'agreed', 'refused', 'unable', 'denied', 'off'));
  const keeping = message.around(clause).filter((one) => says(one, 'same', 'stands', 'denied') && !says(one, 'asked'));
  for (const one of keeping) {
    const days = one.mentions.map((time) => occurrences.slice(0, 1).some((day) => gives(time, day)));
    const isNamed = subjects.strength(planned.name, one, 'clause') >= NAMED && suspect.subjectOf(one) === 'it';
    const how = says(one, 'denied') ? 'denied' : says(one, 'stands');
    const what = days.length > 0 ? days.includes(true) : one.subject === '' ? 'nothing' : 'something';
    clues.add('kept', how, isNamed ? 'named' : what, Math.sign(one.index - clause.index));
  }
  for (const cue of clause.cues) clues.add('own cue', cue);
  for (const cue of new Set(later.flatMap(({ cues }) => cues))) clues.add('later cue', cue, isAsked);
  addWords(addWords(clues, 'before', before), 'later', later.slice(0, 4));
  return addFacts(clues, {
    conditional: anySays(sentence, 'if'),
    supposed: anySays(before, 'supposed'),
    asked: isAsked && (answer ? (says(answer, 'agreed', 'off') ? 'agreed' : 'refused') : `${answers.length > 0}`),
    offered: isAsked && [says(clause, 'proposed'), anySays(its, 'unable', 'off', 'excuse', 'sorry')],
    answered: answer && answer.stance,
    quoted: clause.isQuoted && [anySays(later, 'denied', 'stands', 'refused'), anySays(later, 'agreed')],
  });
}
