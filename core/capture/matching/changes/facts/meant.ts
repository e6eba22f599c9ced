// Is the text about this planned thing?
import { says } from '../../../../model/remark';
import type { Clues } from '../../../../reading/learned/clues';
import { clockToMinutes } from '../../../../time/clock';
import { daysBetween } from '../../../../time/day';
import { isAmong, isGeneral, nameWordsOf } from '../../names';
import { isAkin, topicsOf } from '../../topics';
import { clockFit, dayFit } from '../fit';
import { type Guess, outcomeOf } from '../guess';
import type { Hearing, Suspect } from '../hearing';
import { type Mention, placeOf } from '../message';
import { NAMED } from '../naming';
import { ZONES } from '../subjects';
import { addFacts, type Facts, levelOf } from './facts';
import { tellerOf } from './objections';

/** How some words stand to a name: one of them is in it, or of its sort, or they are of another sort. */
export function kinship(words: string[], name: string[]): string {
  const telling = words.filter((word) => !isGeneral(word));
  const others = telling.filter((word) => !isAkin(word, name));
  const isOfAnotherSort = topicsOf(others).length > 0;
  if (telling.some((word) => isAmong(word, name))) return isOfAnotherSort ? 'named with another' : 'named';
  if (others.length < telling.length) return isOfAnotherSort ? 'akin with another' : 'akin';
  if (others.length > 0) return isOfAnotherSort ? 'another sort' : 'unlike';
  return words.length === 0 ? 'none' : words.some((word) => isAkin(word, name)) ? 'vaguely akin' : 'vague';
}

export function addNaming(clues: Clues, suspect: Suspect, act: string, hearing: Hearing): Clues {
  const { message, subjects } = hearing;
  const { clause, planned, naming, lead } = suspect;
  const { name, title } = planned;
  for (const zone of ZONES) {
    const strength = subjects.strength(name, clause, zone);
    const ahead = strength - subjects.bestOther(name, clause, zone);
    clues
      .addLevel('named', strength, [0.1, NAMED, 1.9, 2.5], zone)
      .addLevel('ahead', ahead, [-1.2, -0.3, 0.3, 1.2], zone);
  }

  const [sentence, around] = [message.sentenceOf(clause), message.around(clause)];
  const telling = around.filter((one) => one.mentions.length > 0 || says(one, 'off', 'moved'));
  const words = [...subjects.wordsIn(clause, 'text')];
  const isProper = (word: string): boolean => !isGeneral(word) && topicsOf([word]).length === 0;
  const isSaid = (word: string): boolean => subjects.strength(hearing.alone(word), clause, 'text') >= NAMED;
  const shareSaid = (some: string[]): string =>
    some.length === 0 ? 'has none' : some.every(isSaid) ? 'all' : some.some(isSaid) ? 'some' : 'none';
  const [proper, sorts] = [name.filter(isProper), name.filter((word) => !isGeneral(word) && !isProper(word))];
  const lacking = proper.filter((word) => !sentence.some((one) => message.has(one, word)));
  const strangers = clause.people.flatMap(nameWordsOf).filter((word) => isProper(word) && !isAmong(word, name));
  const [companion] = nameWordsOf(/\b(?:with|w\/?|1:1) ([A-Z]\w+)/.exec(title)?.[1] ?? '');
  const subject = message.subjectWordsOf(tellerOf(suspect, act));
  const isOfASort = topicsOf(name).length > 0;
  const facts: Facts = {
    subject: suspect.subjectOf(clause),
    said: [shareSaid(sorts), shareSaid(proper)],
    after: message.wordBefore(clause, name),
    isLiteral: [
      name.some((word) => !isGeneral(word) && message.has(clause, word)),
      name.every((word) => message.formsOf(word).length > 0),
    ],
    ownSubject: kinship(subject, name),
    subjects: [kinship(telling.flatMap(message.subjectWordsOf), name), isOfASort],
    ownOccasions: [kinship(sentence.flatMap(message.occasionsOf), name), shareSaid(sorts)],
    occasions: [kinship(telling.flatMap(message.occasionsOf), name), isOfASort],
    trade: [
      kinship(
        words.filter((word) => topicsOf([word]).length > 0),
        name,
      ),
      isOfASort,
    ],
    readAs: kinship(
      hearing.itemsOf(clause).flatMap((item) => nameWordsOf(item.title)),
      name,
    ),
    companion: companion && [isSaid(companion), message.length === 0 || says(clause, 'ordered')],
    stranger: strangers.length > 0 && [shareSaid(lacking), says(clause, 'unable')],
    lead: levelOf(lead, -2, -0.7, -0.05, 0.05, 0.7, 2),
    length: message.length,
  };
  // Each sort of thing has its own turns of phrase: a shift is "need you in".
  const [sort] = naming < NAMED ? topicsOf(name) : [];
  if (sort) for (const word of new Set(sentence.flatMap((one) => one.words))) clues.add('sort', sort.names[0], word);
  return addFacts(clues, facts, levelOf(naming, 0.1, NAMED));
}

/** Whether the text's days and times give this one. */
export function slotFacts(guess: Guess, hearing: Hearing): Facts {
  const { things, today, subjects, message } = hearing;
  const { suspect, targets, old, fresh, way, reach } = guess;
  const { clause, occurrences, naming } = suspect;
  const [[target], outcome] = [targets, outcomeOf(guess)];
  const isSeries = Boolean(target.item?.repeat);
  const others = suspect.mentions.filter(
    (one) =>
      !fresh.includes(one) && (one === old || one.clause === clause || !hearing.introducesAnother(one.clause, target)),
  );
  const isOnItsDay = (one: Mention): boolean => occurrences.some((day) => dayFit(one, day) !== 'other');
  const strays = others.filter((one) => one.date && !isOnItsDay(one));
  const clocks = others.filter((one) => one.start && isOnItsDay(one));
  const isFormer = ({ role, trail }: Mention): boolean => role === 'old' || trail === "'s";
  const hasItsClock = clocks.some((one) => clockFit(one, target) === 'same');
  const missed = hasItsClock ? undefined : clocks.find((one) => clockFit(one, target) === 'other');
  const hours = outcome.start && target.start && (clockToMinutes(outcome.start) - clockToMinutes(target.start)) / 60;
  const there = things
    .on(outcome.date)
    .filter(
      ({ id, start }) => id !== target.id && fresh.length > 0 && (start === outcome.start || !guess.becomes.start),
    );
  return {
    way: [way, isSeries && reach],
    fit: old && [dayFit(old, target), clockFit(old, target)],
    oldAt: old && [placeOf(old.clause, clause), isFormer(old)],
    oldOf: old && suspect.subjectOf(old.clause),
    oldSubject: old && old.clause !== clause && kinship(message.subjectWordsOf(old.clause), target.name),
    isOnlyFit: [suspect.fitLead, old !== undefined],
    unnamed: naming < NAMED && [old && suspect.fitLead, subjects.bestOther(target.name, clause, 'text') > naming],
    keepsItsClock: fresh.some((one) => clockFit(one, target) === 'same'),
    itsDay: others.some((one) => dayFit(one, target) === 'same'),
    hasItsClock,
    hasItsSlot: suspect.mentions.some((one) => dayFit(one, target) === 'same') && [
      hasItsClock,
      suspect.its.some((one) => message.occasionsOf(one).length > 0),
    ],
    anotherClock: missed && [missed.role === 'old' || missed.clause === (old?.clause ?? clause), missed.date !== null],
    anotherOldDay: strays.some(isFormer) && [old !== undefined, reach],
    anotherDay: strays[0] && [placeOf(strays[0].clause, clause), old !== undefined],
    thatDay: way !== 'next' && [levelOf(things.on(target.date).length, 2, 3, 5), old !== undefined],
    ahead: !old && [levelOf(daysBetween(today, target.date), 0, 1, 2, 8, 22), way],
    days: levelOf(Math.abs(daysBetween(target.date, outcome.date)), 1, 4, 15, 45, 200),
    hours: Boolean(hours) && [levelOf(Math.abs(hours || 0), 1.6, 3.1, 6.1), outcome.date === target.date],
    timing: [
      target.item?.span ? 'span' : target.item?.allDay ? 'all day' : target.start !== null,
      'start' in guess.becomes,
    ],
    weeklyOfOne: !isSeries && fresh.some(({ form }) => form === 'weekly'),
    doneAlready: there.some(({ name }) => subjects.strength(name, clause, 'text') >= Math.max(naming, 0.1)),
  };
}
