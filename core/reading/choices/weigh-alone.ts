import { daysBetween } from '../../time/day';
import type { Anchor, Survey } from '../candidates/anchors';
import { hasGoneBy } from '../candidates/gone-by';
import { hasClock, hasDay } from '../dates/when';
import { type Clues, roughly } from '../learned/clues';
import type { Model } from '../learned/model';
import { openingTokens } from '../page/outline';
import { countIn, isDate, isEvent, isTelling } from '../page/tokens';
import { predicateAt } from '../page/verbs';
import { hashOf } from '../text/hash';
import { actionIn, addAction, addList } from './actions';
import type { Timed } from './candidate';
import { addReplies } from './replies';
import { addPlaceInText, addWords, nearness, neighbourClues, settingOf, standingOf } from './surroundings';

const DATES_COMPARED = 15;
const NAMES_A_WEEKDAY = /mon|tue|wed|thu|fri|sat|sun/;
const PERSONS = [/\b(?:i|my|me)\b/i, /\b(?:we|our|us)\b/i, /\byour?\b/i];
const DAYS_AHEAD = [-1, 0, 1, 2, 8, 30, 90, 150, 240, 330];

const addOwnWords = neighbourClues('own');

function addClause(clues: Clues, { sentence, clause, at, when }: Anchor): void {
  const { tokens } = sentence;
  const [from, to] = [Math.max(clause.from, at - 16), Math.min(clause.to, at + 16)];
  for (let index = from; index < to; index++) {
    const [token, next] = [tokens[index], tokens[index + 1]];
    if (!token) continue;
    clues.add('word', token.word.stem);
    if (token.word.cue) clues.add('cue', token.word.cue);
    if (token.word.isOpen) clues.add('sense', token.word.sense, token.use);
    else clues.add('pair', token.form, next?.word.id).add('pattern', token.form, next?.form, tokens[index + 2]?.form);
  }
  const { tense, verb } = predicateAt(tokens, clause, at);
  clues.add('tense', tense, when.day?.form).add('verb', verb).add('ends', tokens.at(-1)?.form);
  clues.add('names an occasion', countIn(tokens, from, to, isEvent) > 0, tense);
  const [hasMe, hasUs, hasYou] = PERSONS.map((person) => person.test(sentence.wording.text));
  clues.add('persons', hasMe, hasUs, hasYou);
  clues.add('telling words', roughly(countIn(tokens, from, to, isTelling)), sentence.block.role);
}

function addOtherDates(clues: Clues, { anchor, timing }: Timed, { dates }: Survey): void {
  const { kind, datesBefore, sentence } = anchor;
  const earlier = dates.slice(Math.max(0, datesBefore - DATES_COMPARED), datesBefore);
  const later = dates.slice(datesBefore + 1, datesBefore + 1 + DATES_COMPARED);
  const sameDay = [...earlier, ...later].filter(({ when, own }) => hasDay(when) && own.date === timing.date);
  const [previous, next, isTimedElsewhere] = [earlier.at(-1), later[0], sameDay.some(({ when }) => hasClock(when))];
  clues.add('same day', roughly(sameDay.length), kind, isTimedElsewhere);
  clues.add('dates earlier', roughly(earlier.length), kind).add('dates later', roughly(later.length), kind);
  if (previous) clues.add('previous date', nearness(sentence, previous.sentence), kind, previous.kind);
  if (next) clues.add('next date', nearness(sentence, next.sentence), kind, next.kind);
}

/** Whether a date is an item's, by its own words and its place in the text. */
export function weighDated(timed: Timed, survey: Survey, model: Model): Clues {
  const { anchor, timing, whens } = timed;
  const [{ kind, sentence }, when = {}] = [anchor, whens[0]];
  const sort = anchor.when.day?.form === 'date' ? 'date' : kind === '<time>' ? 'time' : 'other';
  const clues = model.clues('dated', settingOf(survey) ?? sort);
  addOwnWords(clues, anchor);
  addClause(clues, anchor);
  addPlaceInText(clues, anchor, survey);

  const ahead = daysBetween(survey.read.day, timing.span?.lastDay ?? timing.date);
  const form = when.day?.form ?? (when.repeat ? 'repeat' : 'none');
  clues.add('kind', kind, form).add('written', form, when.day?.hasYear).addLevel('ahead', ahead, DAYS_AHEAD);
  clues.addLevel('ahead by form', ahead, DAYS_AHEAD, when.day?.hasYear ? 'year' : form);
  if (ahead > 100)
    clues.add(
      'far off',
      hasGoneBy(anchor, anchor.datesBefore, survey.dates),
      when.day?.hasYear,
      Boolean(sentence.block.diary),
    );
  clues.add('topic', survey.topic, kind, Math.sign(ahead));
  clues.add('has passed', ahead === 0 && timing.start !== null && timing.start <= survey.read.clock);
  clues.add('doubt', when.day?.doubt?.(anchor.setting.written.day)?.kind, Boolean(sentence.block.diary));
  clues.add('timed', kind, Boolean(timing.start), Boolean(timing.durationMin));
  clues.add('clock', when.start?.exact, when.zone !== undefined, (when.start?.minutes ?? 0) % 5 === 0);
  clues.add('runs', when.repeat?.unit, Boolean(when.day), Boolean(when.lastDay ?? when.dayCount ?? when.occurrences));
  clues.add('choice', Boolean(when.alternative), roughly(timed.whens.length));
  const words = sentence.wording.text.slice(anchor.phrase?.start, anchor.phrase?.end).toLowerCase();
  clues.add('date words', form === 'date' ? NAMES_A_WEEKDAY.test(words) : hashOf(words.replace(/\d+/g, '0')));
  if (ahead > 0) clues.add('coming', form, sentence.tokens.some(isEvent), sentence.block.shape === 'prose');
  clues.add('action', actionIn(sentence.tokens, anchor.clause)?.kind, survey.genre === 'minutes');
  addList(clues, anchor, survey);
  addOtherDates(clues, timed, survey);
  addReplies(clues, anchor, survey);
  return clues;
}

/** Whether a clause with no date is a thing to do. */
export function weighUndated(anchor: Anchor, survey: Survey, model: Model): Clues {
  const { sentence, clause } = anchor;
  const { tokens, block } = sentence;
  const clues = model.clues('undated', survey.genre);
  addClause(clues, anchor);
  addPlaceInText(clues, anchor, survey);
  addWords(clues, 'label', block.label);
  addWords(clues, 'first line', openingTokens(survey.blocks[0]), 0, 5, block.shape === 'prose');

  const start =
    clause.from === 0 && tokens[block.label.length]?.word.text === ':' ? block.label.length + 1 : clause.from;
  const [first, second] = tokens.slice(start, start + 2);
  clues.add('first', first?.word.id).add('first two', first?.word.id, second?.word.id);
  clues.add('first sense', first?.word.sense, block.role).add('first senses', first?.word.tagId, second?.word.sense);
  clues.add('order', first?.word.isTaskVerb, first?.word.canBeVerb, second?.form);
  clues.add('role', anchor.role).add('standing', standingOf(block));
  const [isBesideADate, verb] = [tokens.some(isDate), clause.from === 0 ? first : second];
  clues.add('beside a date', isBesideADate, clause.from === 0, verb?.word.isTaskVerb);
  clues.add('joints', tokens[clause.from]?.form, tokens[clause.to]?.form, isBesideADate);
  clues.add('dates in text', roughly(survey.dates.length), block.role).add('label count', block.label.length);
  addReplies(clues, anchor, survey);
  addAction(clues, anchor, survey);
  addList(clues, anchor, survey);
  return clues;
}
