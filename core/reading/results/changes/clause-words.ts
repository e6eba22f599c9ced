import { DAY_MINUTES } from '../../../time/clock';
import { AMOUNT, amountOf } from '../../dates/parsers/amounts';
import { isDate, type Range, type Token } from '../../page/tokens';
import { remembering } from '../../text/memo';
import { casedPattern, pattern, piece, wordSet } from '../../text/patterns';
import { NUMBER, numberOf } from '../../words/numbers';
import { cuesIn } from './cues';

const JOINTS = wordSet`, ; - • but so and because since as though although however otherwise then`;
const SAYING_TAGS = wordSet`auxiliary verb verbs past pronoun courtesy`;
const TAKE_AN_OBJECT = wordSet`no cancel canceling cancelling skip skipping scrap drop remove delete quit stop swap`;
const OPENS_A_REASON = wordSet`because due owing following with`;
const MAX_SUBJECT_WORDS = 6;

const isVerb = ({ word }: Token): boolean =>
  SAYING_TAGS.has(word.tag) || word.text === 'off' || TAKE_AN_OBJECT.has(word.text);

/** Each says one thing. "Swimming and judo are off" is one, since "swimming" says nothing. */
export function partsOf(tokens: Token[]): Range[] {
  const [lastVerb, lastDate] = [tokens.findLastIndex(isVerb), tokens.findLastIndex(isDate)];
  const starts = [0];
  let [hasVerb, hasDate] = [false, false];
  tokens.slice(0, -1).forEach((token, at) => {
    const { text } = token.word;
    // An emoji that ended a sentence is gone by now.
    const opensASentence =
      hasVerb && token.isCapital && tokens[at - 1]?.phrase && tokens.slice(at, at + 4).some(isVerb);
    const goesOn =
      (text === 'and' && lastVerb < at && !(hasDate && lastDate > at)) ||
      (text === 'as' && !/pronoun|determiner/.test(tokens[at + 1]?.word.tag ?? ''));
    if ((hasVerb || hasDate) && (opensASentence || JOINTS.has(text)) && !goesOn) {
      starts.push(at);
      [hasVerb, hasDate] = [false, false];
    }
    hasVerb ||= isVerb(token);
    hasDate ||= token.phrase !== undefined;
  });
  return starts.map((from, index) => ({ from, to: starts[index + 1] ?? tokens.length }));
}

const isCue = remembering((word) => cuesIn(` ${word} `).length > 0);
const isNoun = ({ word: { isEvent, isTelling, tag, text } }: Token): boolean =>
  isEvent || (isTelling && text.length > 1 && (tag === 'noun' || tag === 'unknown') && !isCue(text));

/** The first nouns after a label or a word such as "cancel", or else the first of all. */
export function subjectIn(tokens: Token[], { from, to }: Range): Range {
  const own = tokens.slice(from, to);
  const lead = own.findLastIndex(({ word }) => word.text === ':' || TAKE_AN_OBJECT.has(word.text));
  const reason = OPENS_A_REASON.has(own[0]?.word.text ?? '') ? own.findIndex(({ word }) => word.text === ',') : -1;
  const object = own.findIndex((token, at) => at > Math.max(lead, reason) && isNoun(token));
  const first = object < 0 ? own.findIndex(isNoun) : object;
  const end = own.findIndex((token, at) => at > first && (at === first + MAX_SUBJECT_WORDS || !isNoun(token)));
  return first < 0 ? { from, to: from } : { from: from + first, to: end < 0 ? to : from + end };
}

const NAME = piece`
  (?<!(?:Dr|Mrs?|Ms|Miss|Coach)\.? )\b
  (?!Dr|Mrs?\b|Ms|Miss|Coach|\w+day|Tomorrow|Tonight|It\b|We\b|You|Th(?:at|ere|ey)|Let|S?[Hh]e\b|Sorry)[A-Z][a-z]+\b`;
const PERSON = new RegExp(piece`(?=[A-Z])(?:(?<=\b(?:for|with|w/?) )${NAME}|${NAME}(?='s [a-z]))`, 'g');
const ABSENTEE = casedPattern`
  ${NAME}(?= (?:can't|cannot|won't|isn't) (?:make|come|coming|be at|be join|join|attend)
    |(?:'s| has)(?: had to| to)? (?:(?:pull|drop)\w* out|cancel\b))`;

export const peopleIn = (words: string): string[] => words.match(PERSON) ?? [];
export const absenteeIn = (words: string): string => ABSENTEE.exec(words)?.[0] ?? '';

const HAS_A_UNIT = /\b(?:min|h(?:ou)?r|day|week|fortnight)|\d[hm]/i;
const HAS_A_WAY =
  /back|forward|\b(?:up|out|by|off)\b|delay|push|pon|late|earl|soon|slip|behind|following|after|before/i;
const SHIFT = pattern`
  \b(?:(back|forward|up|out|delayed|pushed|p(?:ost|re)poned|advanced|put off|later|earlier|late|slipped) (?:by |(?<=d |off )for )?
    |(?:delay|postpone|push|extend)\w* .{0,30}?by )(${AMOUNT})(?! (?:earlier|ago))
  |\b(${AMOUNT}) (earlier|later|late|early|sooner|behind)\b
  |\bthe (?:following (week|day)|(week|day) (after|before)(?! \w))`;

/** In minutes. */
export function shiftIn(words: string): number | undefined {
  const found = HAS_A_UNIT.test(words) && HAS_A_WAY.test(words) && SHIFT.exec(words);
  if (!found) return undefined;
  const { minute, day } = amountOf(found[2] ?? found[3] ?? `a ${found[5] ?? found[6]}`);
  const isEarlier = /forward|advan|up|prepon|earl|sooner|before/i.test(found[1] ?? found[4] ?? found[7] ?? '');
  return Math.round(minute + day * DAY_MINUTES) * (isEarlier ? -1 : 1) || undefined;
}

const WEEKS = pattern`
  \b(?:next|for) (${NUMBER}|couple|fortnight)(?: of)?(?: (?:weeks|\w+days|lessons|classes|sessions|meetings|1:1s)|(?<=night))\b
  |\b(${NUMBER}) more (?:\w+ )?(?:week|\w+day|lesson|class|session|visit)`;

export function weeksIn(words: string): number | undefined {
  const found = /next|for|more/i.test(words) && WEEKS.exec(words);
  return found ? numberOf(found[1] ?? found[2] ?? '') || 2 : undefined;
}
