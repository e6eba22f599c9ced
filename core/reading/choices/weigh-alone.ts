import { daysBetween } from '../../time/day';
import type { Anchor, Survey } from '../candidates/anchors';
import { shiftMonths } from '../dates/day-rules';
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
import { addPlaceInText, addWords, nearness, neighbourClues, settingOf, sharedWords, standingOf } from './surroundings';

const DATES_COMPARED = 15;
const HEADING_TOKENS = 14;
const NAMES_A_WEEKDAY = /mon|tue|wed|thu|fri|sat|sun/;
const DAYS_AHEAD = [-1, 0, 1, 2, 8, 30, 90, 150, 240, 330];

const addOwnWords = neighbourClues('own');

function addClause(clues: Clues, { sentence, clause, at, when }: Anchor, { sentences }: Survey): void {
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
  const { tense, subject, verb } = predicateAt(tokens, clause, at);
  clues.add('tense', tense, when.day?.form).add('subject', subject, tense).add('verb', verb);
  clues.add('opens', tokens[0]?.word.id).add('ends', tokens.at(-1)?.form);
  clues.add('names an occasion', countIn(tokens, from, to, isEvent) > 0, sentence.block.shape);
  clues.add('telling words', roughly(countIn(tokens, from, to, isTelling)), sentence.block.role);
  const next = sentences[sentence.index + 1];
  if (next?.block.message.medium === 'chat') addWords(clues, 'answer', next.tokens, 0, 6);
}

/** In a list that runs through the year, a date with no year that sorts before the coming ones has gone by. */
function hasWrappedRound({ anchor, timing }: Timed, later: Anchor[], ahead: number): boolean {
  if (ahead < 100 || anchor.when.day?.hasYear) return false;
  const yearBefore = shiftMonths(timing.date, -12);
  return later.some(({ when, own }) => when.day?.form === 'date' && own.date < timing.date && own.date >= yearBefore);
}

function addOtherDates(clues: Clues, timed: Timed, { dates, read }: Survey, ahead: number): void {
  const { anchor, timing } = timed;
  const { kind, datesBefore, when } = anchor;
  const earlier = dates.slice(Math.max(0, datesBefore - DATES_COMPARED), datesBefore);
  const later = dates.slice(datesBefore + 1, datesBefore + 1 + DATES_COMPARED);
  const others = [...earlier, ...later];
  const sameDay = others.filter((other) => hasDay(other.when) && other.own.date === timing.date);
  clues.add(
    'same day',
    roughly(sameDay.length),
    kind,
    sameDay.some((other) => hasClock(other.when)),
  );
  clues.add(
    'same time',
    others.some(({ own }) => own.start !== null && own.start === timing.start),
    kind,
  );
  clues.add('dates earlier', roughly(earlier.length), kind).add('dates later', roughly(later.length), kind);
  const coming = others.filter(
    (other) => other.when.day?.form === 'date' && other.own.date > read.day && other.own.date !== timing.date,
  );
  clues.add('other coming dates', Math.min(coming.length, 3), kind, when.day?.form);
  const previous = earlier.findLast((other) => other.when.day?.form === 'date')?.own.date;
  const followsOn =
    previous !== undefined &&
    previous <= timing.date &&
    daysBetween(previous, timing.date) < 70 &&
    earlier.some(({ own }) => own.date > read.day && daysBetween(read.day, own.date) < 200);
  if (ahead > 100) clues.add('far off', hasWrappedRound(timed, later, ahead), followsOn, when.day?.hasYear);
  for (const [side, other] of [
    ['previous date', earlier.at(-1)],
    ['next date', later[0]],
  ] as const) {
    if (other) clues.add(side, nearness(anchor.sentence, other.sentence), kind, other.kind);
  }
  const rival = later.find((other) => other.own.date !== timing.date || other.own.start !== timing.start);
  if (rival && rival.sentence.index - anchor.sentence.index < 3)
    addWords(clues, 'before next date', rival.sentence.tokens, rival.at - 4, rival.at);
}

/** Whether a date is an item's, by its own words and its place in the text. */
export function weighDated(timed: Timed, survey: Survey, model: Model): Clues {
  const {
    anchor,
    timing,
    whens: [when = {}],
  } = timed;
  const { kind, sentence } = anchor;
  const clues = model.clues(
    'dated',
    settingOf(survey) ?? (anchor.when.day?.form === 'date' ? 'date' : anchor.kind === '<time>' ? 'time' : 'other'),
  );
  addOwnWords(clues, anchor);
  addClause(clues, anchor, survey);
  addPlaceInText(clues, anchor, survey);

  const ahead = daysBetween(survey.read.day, timing.span?.lastDay ?? timing.date);
  const form = when.day?.form ?? (when.repeat ? 'repeat' : 'none');
  clues
    .add('kind', kind, form)
    .addLevel('ahead', ahead, DAYS_AHEAD)
    .addLevel('ahead by form', ahead, DAYS_AHEAD, when.day?.hasYear ? 'year' : form);
  clues.add('topic', survey.topic, kind, Math.sign(ahead));
  clues.add('ahead on line', Math.sign(ahead), sentence.block.shape, Boolean(timing.start));
  clues.add('has passed', ahead === 0 && timing.start !== null && timing.start <= survey.read.clock);
  clues
    .add('written', form, when.day?.hasYear)
    .add('doubt', when.day?.doubt?.(anchor.setting.written.day)?.kind, sentence.block.diary !== undefined);
  clues
    .add('timed', kind, Boolean(timing.start), Boolean(timing.durationMin))
    .add('clock', when.start?.exact, when.zone !== undefined, (when.start?.minutes ?? 0) % 5 === 0);
  clues.add('runs', when.repeat?.unit, Boolean(when.day), Boolean(when.lastDay ?? when.dayCount ?? when.occurrences));
  clues.add('choice', Boolean(when.alternative), roughly(timed.whens.length));
  const words = sentence.wording.text.slice(anchor.phrase?.start, anchor.phrase?.end).toLowerCase();
  clues.add('date words', form === 'date' ? NAMES_A_WEEKDAY.test(words) : hashOf(words.replace(/\d+/g, '0')));
  for (const [name, line] of [
    ['headline', survey.blocks[0]],
    ['heading', sentence.block.heading],
  ] as const) {
    const tokens = line === sentence.block ? [] : openingTokens(line).slice(0, HEADING_TOKENS);
    clues.add(name, tokens.some(isEvent), Math.min(sharedWords(tokens, sentence.tokens), 3), ahead > 0);
  }
  if (ahead > 0) clues.add('coming', form, sentence.tokens.some(isEvent), sentence.block.shape === 'prose');
  clues.add('action', actionIn(sentence.tokens, anchor.clause)?.kind, survey.genre === 'minutes');
  addList(clues, anchor, survey);
  addOtherDates(clues, timed, survey, ahead);
  addReplies(clues, anchor, survey);
  return clues;
}

/** Whether a clause with no date is a thing to do. */
export function weighUndated(anchor: Anchor, survey: Survey, model: Model): Clues {
  const { sentence, clause, dayHeading } = anchor;
  const { tokens, block } = sentence;
  const clues = model.clues('undated', survey.genre);
  addClause(clues, anchor, survey);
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
  clues.add(
    'beside a date',
    tokens.some(isDate),
    clause.from === 0,
    (clause.from === 0 ? first : second)?.word.isTaskVerb,
  );
  clues.add('joints', tokens[clause.from]?.form, tokens[clause.to]?.form, tokens.some(isDate));
  clues.add('dates in text', roughly(survey.dates.length), block.role).add('label count', block.label.length);
  if (dayHeading) {
    const ahead = Math.sign(daysBetween(survey.read.day, dayHeading.own.date));
    clues.add('under a day', nearness(sentence, dayHeading.sentence), ahead, block.role);
  }
  addReplies(clues, anchor, survey);
  addAction(clues, anchor, survey);
  addList(clues, anchor, survey);
  const around = survey.blocks.slice(Math.max(0, block.index - 4), block.index + 5).map(openingTokens);
  const orders = around.filter(([verb]) => verb?.word.isTaskVerb);
  return clues.addLevel('orders around', orders.length / around.length, [0.1, 0.25, 0.4, 0.6], block.role);
}
