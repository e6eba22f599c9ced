import { groupBy } from '../../../model/collections';
import type { Cue, Remark, RemarkTime } from '../../../model/remark';
import { shorten } from '../../../model/text';
import { DAY_MINUTES } from '../../../time/clock';
import { type Anchor, spanOfRange, type Survey, textOf } from '../../candidates/anchors';
import { prepListsIn } from '../../candidates/prep-lists';
import { AMOUNT, amountOf } from '../../dates/parsers/amounts';
import type { Sentence } from '../../page/outline';
import { isDate, type Range, type Token } from '../../page/tokens';
import { pattern, piece, wordSet } from '../../text/patterns';
import { NUMBER, numberOf } from '../../words/numbers';
import { cuesIn, roleAfter } from './cues';
import { bareTimeAt, timesAt } from './times';

const JOINTS = wordSet`, ; - • but so and because since as though although however otherwise then`;
const NAME = piece`(?<!(?:Dr|Mrs?|Ms|Miss|Coach)\.? )\b(?!Dr|Mrs?\b|Ms|Miss|Coach|\w+day|Tomorrow|Tonight|It\b|We\b|You|Th(?:at|ere|ey)|Let|S?[Hh]e\b|Sorry)[A-Z][a-z]+\b`;
const PERSON = new RegExp(
  piece`(?<=\b(?:for|with|w/?) )${NAME}|${NAME}(?='s [a-z]+|(?: can't| cannot| won't| isn't) (?:make|come|coming|be at|be join|join|attend))`,
  'g',
);
const RETIMING: Cue[] = ['moved', 'instead', 'proposed', 'back', 'length', 'relative'];
const MAY_BE_A_DAY = /.days?$|^(?:jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)/;
const TAKES_AN_OBJECT = /^(?:no|cancel(?:l?ing)?|skip(?:ping)?|scrap|drop|remove|delete|quit|stop)$/;
const SUBJECT_CHARS = 60;
const ROLE_WORDS = 8;
const COULD_SHIFT = /\b(?:min|h(?:ou)?r|day|week|fortnight)|\d[hm]/i;
const SHIFT = pattern`
  \b(?:(back|forward|up|out|delayed|pushed|postponed|preponed|later|earlier|late|slipped) (?:by )?|(?:delay|postpone|push|extend)\w* .{0,30}?by )(${AMOUNT})(?! (?:earlier|ago))
  |\b(${AMOUNT}) (earlier|later|late|early|sooner|behind)\b|\bthe (?:following (week|day)|(week|day) (after|before)(?! \w))`;
const WEEKS = pattern`\b(?:next|for) (${NUMBER}|couple|fortnight)(?: of)?(?: (?:weeks|\w+days|lessons|classes|sessions)|(?<=night))\b|\b(${NUMBER}) more (?:\w+ )?(?:week|\w+day|lesson|class|session|visit)`;

const spelled = (tokens: Token[]): string =>
  ` ${tokens.map(({ phrase, word }) => (phrase ? '@' : word.text)).join(' ')} `;

const isVerbOrDate = ({ phrase, word }: Token): boolean =>
  phrase !== undefined ||
  /^(?:auxiliary|verbs?|past|pronoun|courtesy)$/.test(word.tag) ||
  word.text === 'off' ||
  TAKES_AN_OBJECT.test(word.text);

/** Each says one thing. "Swimming and judo are off" is one, since "swimming" says nothing. */
function partsOf({ tokens }: Sentence): Range[] {
  const starts = [0];
  tokens.forEach(({ word, isCapital }, at) => {
    // An emoji that ended a sentence is gone by now.
    const opensASentence =
      isCapital &&
      tokens[at - 1]?.phrase &&
      tokens.slice(at, at + 4).some((next) => !next.phrase && isVerbOrDate(next)) &&
      tokens.slice(0, at - 1).some(isVerbOrDate);
    if (
      !(opensASentence || JOINTS.has(word.text)) ||
      (word.text === 'as' && !/pronoun|determiner/.test(tokens[at + 1]?.word.tag ?? ''))
    )
      return;
    const rest = tokens.slice(at);
    const isList =
      word.text === 'and' &&
      !rest.some((token) => !token.phrase && isVerbOrDate(token)) &&
      !(rest.some(isDate) && tokens.slice(starts.at(-1), at).some(isDate));
    if (!isList && rest.length > 1 && tokens.slice(starts.at(-1), at).some(isVerbOrDate)) starts.push(at);
  });
  return starts.map((from, index) => ({ from, to: starts[index + 1] ?? tokens.length }));
}

const isNoun = ({ word }: Token): boolean =>
  word.isEvent || (word.isTelling && /^(?:noun|unknown)$/.test(word.tag) && cuesIn(` ${word.text} `).length === 0);

function subjectOf(sentence: Sentence, { from, to }: Range): string {
  const tokens = sentence.tokens.slice(from, to);
  const label = tokens.findLastIndex(({ word }) => word.text === ':' || TAKES_AN_OBJECT.test(word.text));
  const afterLabel = tokens.findIndex((token, at) => at > label && isNoun(token));
  const first = afterLabel < 0 ? tokens.findIndex(isNoun) : afterLabel;
  const end = tokens.findIndex((token, at) => at > first && !isNoun(token));
  return first < 0
    ? ''
    : shorten(textOf(sentence, { from: from + first, to: end < 0 ? to : from + end }), SUBJECT_CHARS);
}

/** "Yesterday", "at 6 every week". */
function cuesOfDate({ phrase }: Token): Cue[] {
  const { day, start, repeat } = phrase?.whens[0] ?? {};
  return day?.form === 'past' ? ['past'] : repeat && !repeat.weekdays && start && !day ? ['onward'] : [];
}

function shiftIn(words: string): number | undefined {
  const found = COULD_SHIFT.test(words) && SHIFT.exec(words);
  if (!found) return undefined;
  const { minute, day } = amountOf(found[2] ?? found[3] ?? `a ${found[5] ?? found[6]}`);
  const isEarlier = /forward|up|prepon|earl|sooner|before/i.test(found[1] ?? found[4] ?? found[7] ?? '');
  return Math.round(minute + day * DAY_MINUTES) * (isEarlier ? -1 : 1) || undefined;
}

function weeksIn(words: string): number | undefined {
  const found = WEEKS.exec(words);
  return found ? numberOf(found[1] ?? found[2] ?? '') || 2 : undefined;
}

/** The clauses of each sentence that has a day, a time, something to bring or a word of change. In text order. */
export function remarksOf(survey: Survey): Remark[] {
  const dates = groupBy(survey.dates, ({ sentence }) => sentence);
  const preps = groupBy(prepListsIn(survey), ({ sentence }) => sentence);

  function remarkOf(sentence: Sentence, part: Range): Remark {
    const { tokens } = sentence;
    const isInPart = ({ at }: { at: number }): boolean => part.from <= at && at < part.to;
    const words = textOf(sentence, part);
    const [laterByMin, weeks] = [shiftIn(words), weeksIn(words)];
    const own = tokens.slice(part.from, part.to);
    const cues = [...new Set([...cuesIn(spelled(own)), ...own.flatMap(cuesOfDate)])];
    const roleAt = (at: number): RemarkTime['role'] =>
      roleAfter(spelled(tokens.slice(Math.max(0, at - ROLE_WORDS), at)));
    const isShift = ({ when, at }: Anchor): boolean =>
      Boolean(laterByMin) &&
      !when.start &&
      (!when.day || shiftIn(textOf(sentence, { from: at, to: at + 1 })) !== undefined);
    const mayBeBare = ({ word }: Token): boolean =>
      word.tag === 'number' ? cues.some((cue) => RETIMING.includes(cue)) : MAY_BE_A_DAY.test(word.text);
    const times = own.flatMap((token, index) => {
      const at = part.from + index;
      const date = token.phrase && dates.get(sentence)?.find((one) => one.at === at);
      if (date)
        return date.role === 'taken in' || isShift(date) ? [] : timesAt(date, roleAt(at), cues.includes('moved'));
      return (mayBeBare(token) && bareTimeAt(tokens, at, roleAt(at), survey.read.day)) || [];
    });
    return {
      sentence: sentence.index,
      subject: subjectOf(sentence, part),
      occasions: own.flatMap(({ word }) => (word.isEvent ? word.text : [])),
      people: words.match(PERSON) ?? [],
      cues,
      times,
      ...(laterByMin && { laterByMin }),
      ...(weeks && { weeks }),
      prep: (preps.get(sentence) ?? []).filter(isInPart).flatMap(({ tasks }) => tasks),
      isQuoted: sentence.block.message.quoted ?? false,
      source: [spanOfRange(sentence, part)],
    };
  }

  const saysSomething = ({ cues, times, prep, laterByMin }: Remark): boolean =>
    cues.some((cue) => cue !== 'list') || times.length + prep.length > 0 || laterByMin !== undefined;
  return survey.sentences.flatMap((sentence) => {
    const remarks = sentence.tokens.length > 0 ? partsOf(sentence).map((part) => remarkOf(sentence, part)) : [];
    return remarks.some(saysSomething) ? remarks : [];
  });
}
