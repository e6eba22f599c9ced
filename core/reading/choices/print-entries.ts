// An entry of a printed list stands by itself far more surely than a line of a message. Evidence is in log-odds.
import { weekdayOf } from '../../time/day';
import type { Anchor, Survey } from '../candidates/anchors';
import type { Part } from '../candidates/joins';
import { hasDay } from '../dates/when';
import { type Block, openingText, openingTokens } from '../page/outline';
import { countIn, isDate, isTelling, type Token } from '../page/tokens';
import type { DoubtKind } from '../slots/doubts';
import type { Judged, Phrase } from './candidate';

const ANOTHERS = -12;
const MAX_NAME_TOKENS = 9;
const BROKEN_CLOCK = /(?<!\d[:. ]?)(?:0+|[2-9]\d) ?[ap]m\b|\b[a-z]{1,2}\d:\d\d/i;
const SAYS_IT_REPEATS = /\b(?:every|each|\w+ly|\w+days|weeks|until)\b/i;
const HOURS_OR_SENTENCES_RUN_ON = /-\d\d?:\d\d \d\d?:\d\d-|\w{3}\. .*\w{3}\. /;

const isNaming = (token: Token): boolean => isTelling(token) || Boolean(token.phrase?.inTitle);

/** A line of a list that says both when and what. */
export function isEntry(block: Block): boolean {
  const isListed = block.role === 'row' || block.shape === 'date-first' || (block.shape === 'dated' && block.diary);
  return Boolean(isListed) && openingTokens(block).some(isDate) && openingTokens(block).some(isNaming);
}

/** A programme that is more than one event's is a list of sessions. */
export function isSession({ when, datesBefore, sentence }: Anchor, { panels, genre, dates }: Survey): boolean {
  if (hasDay(when) || panels.has(sentence.block) || genre === 'prose' || genre === 'mail') return false;
  return [-1, 0, 1].some((step) => dates[datesBefore + step]?.role?.endsWith(' time')) && isEntry(sentence.block);
}

/** A clock in pieces, a dated entry that seems to repeat, or a grid's cell that has a second day or other hours. */
export function weaknessOfEntry({ anchor: { sentence, when, at }, timing }: Judged): DoubtKind | undefined {
  const { block, wording, tokens } = sentence;
  const [isRow, isDated] = [block.role === 'row', when.day?.form === 'date'];
  if ((isRow || block.diary) && BROKEN_CLOCK.test(wording.text)) return 'misread';
  if (!isRow)
    return block.diary && isDated && when.repeat && !SAYS_IT_REPEATS.test(wording.text) ? 'other-day' : undefined;
  const isAmidWords = at > 0 && at + 1 < tokens.findIndex(({ word }) => word.text === '\t');
  if (isDated && isAmidWords && tokens.at(-1)?.phrase?.whens.some(hasDay)) return 'other-day';
  return timing.start && HOURS_OR_SENTENCES_RUN_ON.test(openingText(block)) ? 'choice' : undefined;
}

/** The words over a list name the list, and an entry's first cell is already as short as its writer could make it. */
export function asEntrysTitle({ sentence, from, to }: Phrase, entry: Anchor, survey: Survey): number {
  const { block, tokens } = sentence;
  if (block !== entry.sentence.block)
    return isEntry(block) || isSession(entry, survey) || (entry.sentence.block.role === 'row' && entry.when.repeat)
      ? ANOTHERS
      : -3;
  const tab = tokens.findIndex(({ word }, at) => at > from && word.text === '\t');
  const end = tab < 0 ? tokens.length : tab;
  const leftOut = countIn(tokens, 0, from, isNaming) + countIn(tokens, to, end, isNaming);
  return leftOut === 0 && to - from <= MAX_NAME_TOKENS && to <= end ? 2 : 0;
}

/** It takes what its own line, its day's heading and the hours over its table give, and of another entry's only a day. */
export function asEntrysPart(part: Part, entry: Anchor, giver: Anchor, survey: Survey): number {
  const [block, given, { day, repeat, end }] = [entry.sentence.block, giver.sentence.block, giver.when];
  if (given === block) return part === 'day' ? 6 : part === 'time' && block.diary ? 3 : 0;
  if (part === 'day' && !entry.when.repeat) return giver === entry.dayHeading && isSession(entry, survey) ? 6 : 0;
  // "Meetings are on Wednesdays at 7" holds for the meetings that fall on one.
  const isOfIt = entry.sentence.tokens.some(
    ({ word }) => word.isEvent && giver.sentence.tokens.some((other) => other.word.stem === word.stem),
  );
  if (entry.when.day?.form === 'date' && (repeat ?? day?.form === 'weekday'))
    return isOfIt && part === 'time' && weekdayOf(giver.own.date) === weekdayOf(entry.own.date) ? 6 : ANOTHERS;
  const { first = 0, last = 0 } = block.diary ?? {};
  const isOverItsTable = part === 'time' && end && !day && block.role === 'row' && given.index <= first;
  if (isOverItsTable && survey.dates.every((date) => date === giver || !date.when.start)) return 8;
  const isAmid = given.index > first && given.index < last && given.index !== block.index + 1;
  return isAmid || (isEntry(given) && (hasDay(giver.when) || given.diary || isSession(entry, survey))) ? ANOTHERS : 0;
}
