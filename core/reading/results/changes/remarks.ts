import { groupBy } from '../../../model/collections';
import type { Cue, Remark, RemarkTime } from '../../../model/remark';
import { flatMapInSteps, type Steps } from '../../../model/steps';
import { weekdayOf } from '../../../time/day';
import { type Anchor, spanOfRange, type Survey, textOf } from '../../candidates/anchors';
import { type PrepList, prepListsIn } from '../../candidates/prep-lists';
import type { Sentence } from '../../page/outline';
import type { Range } from '../../page/tokens';
import { remembering } from '../../text/memo';
import { pattern } from '../../text/patterns';
import { absenteeIn, partsOf, peopleIn, shiftIn, subjectIn, weeksIn } from './clause-words';
import { cuesIn, spelled, stemsOf } from './cues';
import { roleAfter } from './roles';
import { bareTimeAt, timesAt } from './times';

/** Of a longer text, a sentence is read only for its dates, its prep, or one of these words. */
const BRIEF_SENTENCES = 14;
const OF_CHANGE = pattern`
  ^(?:no|not|off|now|still|same|new|last|final)$|n't$
  |^(?:cancel|mov|chang|resch|rearr|p(?:ost|re)pon|push|swap|switch|shift|updat|delay|instead|rather|earlier|later|scrap
    |drop|skip|remov|withdr|discontinu|sorry|apolog|unfortun|usual|normal|unchang|unaff|ignore|disregard|onward)`;
const mayTellOfChange = remembering((word) => OF_CHANGE.test(word), 20_000);

const RETIMING: Cue[] = ['moved', 'instead', 'proposed', 'back', 'length', 'relative'];
const SHIFTED: Cue[] = ['moved'];
const ROLE_WORDS = 8;

/** "Yesterday", "at 6 every week". */
function cuesOfDate({ when: { day, repeat } }: Anchor): Cue[] {
  return day?.form === 'past' ? ['past'] : repeat && !repeat.weekdays && !day ? ['onward'] : [];
}

/** In "no Saturday ballet on 27 November", the weekday is no day of its own. */
function withoutDescribingWeekdays(times: RemarkTime[]): RemarkTime[] {
  const dated = new Set(times.map(({ form, date, role }) => form === 'date' && !role && date && weekdayOf(date)));
  return times.filter(
    ({ form, trail, start, date }) =>
      form !== 'weekday' || trail !== 'word' || start || !dated.has(weekdayOf(date ?? '')),
  );
}

function remarkOf(sentence: Sentence, part: Range, dates: Anchor[], preps: PrepList[], today: string): Remark {
  const { tokens } = sentence;
  const [own, words] = [tokens.slice(part.from, part.to), textOf(sentence, part)];
  const [laterByMin, weeks] = [shiftIn(words), weeksIn(words)];
  const cues = [
    ...new Set([
      ...cuesIn(spelled(own)),
      ...dates.flatMap(cuesOfDate),
      ...(laterByMin && !/the \w+ (?:after|before)/.test(words) ? SHIFTED : []),
    ]),
  ];
  const roleAt = (at: number): RemarkTime['role'] => roleAfter(spelled(tokens.slice(Math.max(0, at - ROLE_WORDS), at)));
  const isShift = ({ when, at }: Anchor): boolean =>
    Boolean(laterByMin && !when.start && (!when.day || shiftIn(textOf(sentence, { from: at, to: at + 1 }))));
  const isRetiming = cues.some((cue) => RETIMING.includes(cue));

  const times: RemarkTime[] = [];
  for (let at = part.from; at < part.to; at++) {
    const date = dates.find((one) => one.at === at);
    const bare = !date && bareTimeAt(tokens, at, isRetiming, today);
    if (bare) times.push({ ...bare, role: roleAt(at) });
    if (date && date.role !== 'taken in' && !isShift(date))
      times.push(...timesAt(date, roleAt(at), cues.includes('moved')));
  }
  return {
    sentence: sentence.index,
    subject: textOf(sentence, subjectIn(tokens, part)),
    occasions: own.filter(({ word }) => word.isEvent).map(({ word }) => word.text),
    people: peopleIn(words),
    absentee: absenteeIn(words),
    words: stemsOf(own),
    speaker: sentence.block.message.sender ?? sentence.block.label[0]?.word.text ?? '',
    cues,
    times: withoutDescribingWeekdays(times),
    ...(laterByMin && { laterByMin }),
    ...(weeks && { weeks }),
    prep: preps.flatMap(({ tasks }) => tasks),
    isQuoted: sentence.block.message.quoted ?? false,
    source: [spanOfRange(sentence, part)],
  };
}

const saysSomething = ({ cues, times, prep }: Remark): boolean =>
  cues.some((cue) => cue !== 'list') || times.length + prep.length > 0;

/** The clauses of each sentence that has a day, a time, something to bring or a word of change. In text order. */
export function remarksOf(survey: Survey): Steps<Remark[]> {
  const datesOf = groupBy(survey.dates, ({ sentence }) => sentence);
  const prepsOf = groupBy(prepListsIn(survey), ({ sentence }) => sentence);
  const isBrief = survey.sentences.length <= BRIEF_SENTENCES;
  return flatMapInSteps(survey.sentences, (sentence) => {
    const { tokens } = sentence;
    const [dates = [], preps = []] = [datesOf.get(sentence), prepsOf.get(sentence)];
    if (dates.length + preps.length === 0 && !tokens.some(({ word }) => isBrief || mayTellOfChange(word.text)))
      return [];
    const remarks = partsOf(tokens).map((part) => {
      const isInPart = ({ at }: { at: number }): boolean => part.from <= at && at < part.to;
      return remarkOf(sentence, part, dates.filter(isInPart), preps.filter(isInPart), survey.read.day);
    });
    return isBrief || remarks.some(saysSomething) ? remarks : [];
  });
}
