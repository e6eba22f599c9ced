// Does one of the reader's items only tell of a change, of its reason, or of something that is planned already?
import type { ReadItem } from '../../../../model/reading';
import { says } from '../../../../model/remark';
import type { Clues } from '../../../../reading/learned/clues';
import { isGeneral, nameWordsOf } from '../../names';
import { topicsOf } from '../../topics';
import { gives, slotFit } from '../fit';
import { clausesBehind, type Guess, outcomeOf } from '../guess';
import type { Hearing } from '../hearing';
import { anySays, type Mention } from '../message';
import { NAMED } from '../naming';
import { addFacts, addSigns, type Facts, levelOf } from './facts';
import { kinship } from './meant';
import { addWords } from './told';

const LEAD_IN = /^\W*(?:(?:and|also|please|can you|remind me to) )*/i;
const NEWS = ['plain', 'added', 'settled'];

/** There are no clues where its words have nothing to do with a change or the plan. */
export function weighEcho(item: ReadItem, all: readonly Guess[], hearing: Hearing, clues: Clues): Clues | undefined {
  const { message, things, subjects } = hearing;
  const clauses = hearing.clausesOf(item);
  const mentions = clauses.flatMap((one) => one.mentions).filter((one) => slotFit(one, item) > 0.5);
  const [mention] = mentions;
  const clause = mention?.clause ?? clauses[0];
  if (!clause) return undefined;
  const around = message.around(clause);
  const changes = all.filter(({ suspect }) => around.includes(suspect.clause));
  const isAt = ({ date, start }: Pick<ReadItem, 'date' | 'start'>): boolean =>
    date === item.date && start === (item.start ?? start);
  const isReassured = item.start !== null && !message.isLong && anySays(around, 'stands', 'same', 'denied', 'moved');
  const there = mention
    ? things
        .on(item.date)
        .filter((one) => isAt(one) && (isReassured || subjects.strength(one.name, clause, 'text') > 0))
    : [];
  const isOfAChange = anySays(around, 'off', 'moved', 'instead', 'denied', 'stands', 'unable');
  const named = Math.max(0, ...hearing.suspectsOf(clause).map(({ naming }) => naming));
  const isUnsaid = clause.stance === 'supposed' || clause.isAsked || anySays(around, 'denied', 'refused');
  const isWithdrawn =
    (says(clause, 'off') && !says(clause, 'ordered') && (!item.start || mention?.start === item.start)) ||
    (isOfAChange && mention?.role === 'old');
  const isVague = !item.start && !mentions.some(({ role }) => role === 'new');
  const isChatter = !message.isLong && (message.clauses.length > 1 || isUnsaid) && (named > 0 || isOfAChange);
  const mayEcho =
    isWithdrawn ||
    (clause.isQuoted && isOfAChange && isUnsaid) ||
    (there.length > 0 && (isOfAChange || isChatter)) ||
    (isChatter && (isUnsaid || isVague));
  const maybe = hearing.maybes.indexOf(item);
  const roles = mentions.map(({ role }) => role);
  const isReplaced = !isUnsaid && hearing.maybes.some(({ source }) => source === clause.source);
  if (isReplaced && roles.includes('old') && !roles.includes('new')) return clues.assume(10);
  if (changes.length === 0 && !(maybe < 0 ? mayEcho : anySays(around, 'moved', 'instead'))) return undefined;

  const name = nameWordsOf(item.title);
  const isChanges = (one: Mention): boolean =>
    changes.some((guess) => gives(one, outcomeOf(guess)) || guess.targets.some((day) => gives(one, day)));
  const [nearest] = [...changes.map(({ targets }) => targets[0]), ...there];
  const shape = item.start ? 'timed' : mention ? 'dated' : 'undated';
  const words = message.textOf(clause).replace(LEAD_IN, '');
  const opensClause = words.toLowerCase().startsWith(item.title.toLowerCase());
  const isErrand = item.kind === 'task' && (opensClause || mention?.lead === 'by');
  if (isErrand && changes.length === 0 && message.clauses.length === 1) return undefined;
  const isApart =
    !clause.mentions.some(isChanges) && changes.every(({ suspect }) => suspect.subjectOf(clause) !== 'it');
  const isNamedHere = name.some((word) => !isGeneral(word) && message.has(clause, word));
  const hasOwnName =
    isNamedHere && changes.every(({ targets: [target] }) => !kinship(name, target.name).startsWith('named'));
  const isOfNoChange = changes.length > 0 && changes.every((guess) => !clausesBehind(guess).includes(clause));
  const link = message.linkOf(clause);
  const isOwnErrand = isErrand && hasOwnName && isOfNoChange && link === 'none' && clause.stance === 'plain';
  // It may well fall on the day that the change has freed.
  if (isOwnErrand && maybe < 0 && there.length === 0 && mention) return undefined;
  const forNews = {
    ownName:
      maybe < 0 && mention !== undefined && hasOwnName && isOfNoChange && link !== 'reason' && there.length === 0,
    errand: maybe < 0 && isErrand && changes.length > 0 && clause.stance === 'plain',
    ownSlot:
      isApart && mention !== undefined && there.length === 0 && NEWS.includes(clause.stance) && shape === 'timed',
  };
  const isRead =
    maybe >= 0 &&
    hearing.items.some((other) => other.date === item.date && other.start === (item.start ?? other.start));
  const forEcho = {
    isThere: there.length > 0 && shape === 'timed' && isOfAChange,
    isRead,
    isTakenBack:
      changes.length === 0 && (clause.stance === 'supposed' || (clause.isQuoted && anySays(around, 'denied', 'same'))),
    isReason: changes.length > 0 && link === 'reason',
  };
  addSigns(addSigns(clues, forNews, -2), forEcho, 2);
  // People's own errands are rare in the corpus, and losing one is worse than a spare row.
  if (forNews.errand && opensClause && mention) clues.lean(-2);
  const isMovedThere = mentions.some(({ role }) => role === 'new') && clause.stance === 'moved' && !isUnsaid;
  // A move of something that was never planned adds it.
  if (isMovedThere && changes.length + there.length === 0 && !isRead && maybe <= 0) return clues.assume(-10);
  const facts: Facts = {
    link: [link, shape],
    ownName: [hasOwnName, isOfNoChange && shape],
    namedHere: [isNamedHere, maybe < 0],
    follows: isOfNoChange && [changes.some(({ suspect }) => suspect.clause.index < clause.index), shape],
    quoted: clause.isQuoted,
    shape: [shape, item.kind],
    atNewTime: changes.some((guess) => guess.kind !== 'cancelled' && isAt(outcomeOf(guess))) && shape,
    atOldTime: changes.some(({ targets }) => targets.some(isAt)) && shape,
    ofItsSeries: changes.some(({ suspect }) => suspect.occurrences.some(isAt)) && shape,
    sharesWords: mentions.some(isChanges) && [mentions.every(isChanges), shape],
    sharesClock: item.start !== null && changes.some((guess) => outcomeOf(guess).start === item.start),
    sharesClause: clauses.some((one) => one.mentions.some(isChanges)),
    sharesSentence: message.sentenceOf(clause).some((one) => one.mentions.some(isChanges)) && shape,
    subject: changes[0] && changes.some(({ suspect }) => suspect.subjectOf(clause) === 'it'),
    like: nearest && [kinship(name, nearest.name), shape],
    planned: there.length > 0 && [
      levelOf(Math.max(...there.map((one) => subjects.strength(one.name, clause, 'text'))), 0.1, NAMED),
      shape,
    ],
    named: [levelOf(named, 0.1, NAMED), isOfAChange],
    namesSomething: [topicsOf(name).length > 0 || clause.occasions.length > 0, shape],
    stance: [clause.stance, shape],
    role: mention && [mention.role ?? '', shape],
    lead: mention?.lead,
    form: mention?.form ?? undefined,
    takenBack: anySays(around, 'denied', 'refused', 'stands') && clause.stance,
    maybe: maybe >= 0 && [shape, maybe],
    maybeOf: maybe >= 0 && [mention?.role ?? '', clause.stance],
    isTaken: hearing.items.some(
      (other) => other !== item && (maybe < 0 ? other.title === item.title : other.date === item.date),
    ) && [maybe < 0, mention?.role ?? ''],
    hasPrep: item.prep.length > 0,
    opensClause: opensClause && [item.kind, clause.stance],
    isUnsure: item.doubts.some(({ kind }) => kind === 'unsure'),
    items: [levelOf(hearing.items.length, 2, 3, 5), shape],
    length: message.length,
  };
  for (const cue of clause.cues) clues.add('cue', cue).add('cue', cue, changes.length > 0);
  return addFacts(
    addWords(clues, 'word', clauses.slice(0, 3)).assume(changes.length > 0 || maybe >= 0 ? 0 : -1.5),
    facts,
    changes.length > 0,
  );
}
