import { anyOf, pattern, piece } from '../patterns';
import { ROUGHLY } from '../words/calendar';
import { MOVED } from '../words/messages';
import { checkedAgainst, inMonthOf, weekdayInWeek } from './day-rules';
import { sameDay, textBefore } from './refine-mentions';
import { type DayRule, hasClock, type Mention, type When } from './when';

/** Mentions that stand together, such as "Tue and Thu from 5 to 6". */
export interface Phrase {
  start: number;
  end: number;
  mentions: Mention[];
}

const UNTIL_WORD = anyOf`to, un?till?, till?, through( to)?, thru, up ?to, ending`;

const GLUE_WORD = piece`(?:at|on|in|of|the|from|for|by|before|and|or|between|starting|beginning|again|${UNTIL_WORD}|${ROUGHLY})`;
const GLUE = pattern`^(?:[\s,.:()@&/|>~+•-]|\b${GLUE_WORD}\b){0,16}$`;

const RANGE_GAP = pattern`^[.,)]? ?(?:--?>?|${UNTIL_WORD}) ?(?:on )?(?:the )?$`;
const LIST_GAP = pattern`[,&/+]|\band\b|^\s$`;
const ENDING = pattern`\b(?<!(?:postponed|delayed|put off|moved|extended) )${anyOf`
  un?till?, till?, through, ends?, ending, end (time|date), finish(es|ing)?, (done|over|back|home) by, back,
  (?<!^)return(s|ing)?( to \w+)?, arrives, arriving, arr`}:?(?: at| by| on)?(?: ${ROUGHLY})?(?: the)?\s$`;
const SUPERSEDED = pattern`\b${anyOf`
  was, instead of, rather than, not, originally( \w+)?, previously( \w+)?, formerly`}:?(?: at| on| for)?(?: the)? $`;
const MOVE = anyOf`
  move, push, swap, reschedule, rearrange, (pre|post)pone, bring forward,
  (chang(e|ing)|shift|switch)(?= (the|our|my|your|it|of)\b)`;

/** "Moved the match from Tuesday". */
const MOVED_IT_FROM = piece`\b(?:${MOVED}|${MOVE})\b(?:(?! to ).){0,80} from (?:the )?$`;
/** "Move our Tuesday lunch". */
const MOVE_OUR = piece`\b${MOVE}(?:d|ed)? (?:our|the|my|your)(?: \w+){0,3}?(?<! to| for| back| forward) $`;
const MOVED_FROM = pattern`${MOVED_IT_FROM}|${MOVE_OUR}|\b(?:pushing|moving|${MOVE}) $`;

const DEADLINE = pattern`\b(?:by|due|before|than|deadline)(?: is)?(?: on)?(?: the)?:? $`;

export function phrasesOf(mentions: Mention[], sentence: string): Phrase[] {
  const phrases: Phrase[] = [];
  for (const mention of mentions) {
    const last = phrases.at(-1);
    if (last && GLUE.test(sentence.slice(last.end, mention.start))) {
      last.mentions.push(mention);
      last.end = mention.end;
    } else phrases.push({ start: mention.start, end: mention.end, mentions: [mention] });
  }
  return phrases;
}

/** Whether both state the same part, so that they cannot be one time. */
export function overlaps(left: When, right: When): boolean {
  const starts = (when: When): boolean => Boolean(when.start) || when.minutesFromNow !== undefined;
  return Boolean(
    (left.day && right.day) || (starts(left) && starts(right)) || (left.repeat?.weekdays && right.repeat?.weekdays),
  );
}

function merged(base: When, part: When): When {
  const when = { ...part, ...base };
  if (base.repeat && part.repeat) {
    when.repeat = {
      ...(part.repeat.weekdays ? part.repeat : base.repeat),
      interval: Math.max(base.repeat.interval, part.repeat.interval),
    };
  }
  if (base.loose && part.loose?.half && !base.loose.half) when.loose = part.loose;
  return when;
}

/** "Mon 15" takes its month from "Fri 19 Feb", and "Tue" its week from "Thu next week". */
export function completedBy(day: DayRule | undefined, other: DayRule | undefined): DayRule | undefined {
  if (day?.dayOfMonth && (other?.form === 'date' || other?.form === 'month')) {
    const date = inMonthOf(day.dayOfMonth, other);
    return day.weekday ? checkedAgainst(date, day.weekday) : date;
  }
  const week = other?.form === 'week' ? other : other?.week;
  return day?.form === 'weekday' && day.weekday && week ? weekdayInWeek(day.weekday, week) : day;
}

/** In "Mon and Wed at 7" both days have the time; in "Tue 9am and 2pm" both times have the day. */
function shareParts(whens: When[]): When[] {
  const lastDay = whens.at(-1)?.day;
  const monthGiver = lastDay?.form === 'dayOfMonth' ? whens[0]?.day : lastDay;
  const shared: When[] = [];
  for (const when of whens) {
    const { start, end, loose, lastDay: until, ...common } = { ...whens.at(-1), ...shared.at(-1) };
    const day = completedBy(when.day, when.lastDay ?? monthGiver) ?? common.day;
    const hasOwnTime = hasClock(when) || when.loose;
    shared.push({
      ...common,
      ...(common.repeat && { lastDay: until }),
      ...(!hasOwnTime && { start, end, loose }),
      ...when,
      day,
    });
  }
  // "Tuesdays on 7, 14 and 21 May" lists its own days.
  const listsItsDays = shared.filter(({ day }) => day?.form === 'date').length > 1 && whens.every(({ day }) => day);
  return shared.map((when) => stated(listsItsDays ? { ...when, repeat: undefined } : when));
}

/** Without the parts that are undefined, so that spreading it overwrites nothing. */
export function stated(when: When): When {
  return Object.fromEntries(Object.entries(when).filter(([, part]) => part !== undefined));
}

function asEnding({ day, start, ...rest }: When): When {
  return stated({ lastDay: day, end: start, ...rest });
}

function readPhrase({ mentions }: Phrase, sentence: string): When[] {
  const whens: When[] = [];
  let current: When = {};
  let previous: Mention | undefined;
  let isEnding = false;
  for (const mention of mentions) {
    const { when } = mention;
    const gap = textBefore(mention, sentence, previous?.end);
    const clashes = overlaps(current, when);
    const isSecondCell = Boolean(when.start && previous?.when.start) && /^\s+$/.test(gap);
    const opensEnding = !when.end && (ENDING.test(gap) || (clashes && (RANGE_GAP.test(gap) || isSecondCell)));
    const continuesEnding: boolean =
      isEnding && clashes && !when.end && !/and|&/i.test(gap) && !(when.day ? current.lastDay : current.end);
    const refinedDay = current.day && when.day && !/and|or|&/i.test(gap) && sameDay(current.day, when.day);
    previous = mention;
    isEnding = opensEnding || continuesEnding;

    // The same moment, given again for another zone.
    if (clashes && when.start && current.zone !== undefined && when.zone !== current.zone && !isEnding) continue;
    if (isEnding) current = merged(current, { ...asEnding(when), ...(continuesEnding && { unbroken: true }) });
    else if (!clashes && !(current.alternative && hasClock(current))) current = merged(current, when);
    else if (refinedDay) current.day = refinedDay;
    else if (/\bor\b/i.test(gap) || current.alternative) current.alternative = merged(current.alternative ?? {}, when);
    else if (when.day && DEADLINE.test(gap) && !LIST_GAP.test(gap)) current = { ...when };
    else if (LIST_GAP.test(gap)) {
      whens.push(current);
      current = { ...when };
    }
  }
  return whens.length > 0 || current.lastDay ? shareParts([...whens, current]) : [current];
}

const ONLY_SAYS_WHICH = /\b(?:(?<!come |there )for|about|of|the|my|our|your) $/i;

/** Of two times in one clause, a deadline or a clock time says when; "Monday's meeting" only says which. */
function weight({ start, end, mentions }: Phrase, sentence: string): number {
  const before = textBefore({ start }, sentence);
  return (
    (DEADLINE.test(before) ? 4 : 0) +
    (mentions.some(({ when }) => hasClock(when)) ? 2 : 0) +
    (mentions.some(({ when }) => when.day && when.day.form !== 'week') ? 1 : 0) +
    (/\bon (?:the )?$/i.test(before) ? 1 : 0) -
    (ONLY_SAYS_WHICH.test(before) ? 1 : 0) -
    (sentence.slice(start, end).endsWith("'s") ? 2 : 0)
  );
}

function combine(mentions: Mention[], sentence: string): When[] {
  if (mentions.length === 0) return [];
  const isDeadline = mentions.some((mention) => DEADLINE.test(textBefore(mention, sentence)));
  const [main = [], ...others] = phrasesOf(mentions, sentence)
    .map((phrase) => ({ phrase, weight: weight(phrase, sentence) }))
    .sort((left, right) => right.weight - left.weight)
    .map(({ phrase }) => readPhrase(phrase, sentence));
  return others.reduce((whens, parts) => {
    const [when = {}, part = {}] = [whens[0], parts[0]];
    const namesAWeek = when.day?.form === 'week' || part.day?.form === 'week';
    const day = namesAWeek && when.day && part.day && sameDay(when.day, part.day);
    if (day && whens.length === 1) return [{ ...part, ...when, day }];
    if (overlaps(when, part))
      return whens.map((each) => (hasClock(part) && !isDeadline ? { alternative: part, ...each } : each));
    return whens.length === 1 ? parts.map((each) => merged(when, each)) : whens.map((each) => merged(each, part));
  }, main);
}

export interface Timing {
  /** One for each separate time that the clause gives. */
  whens: When[];
  /** The time that it replaces: "moved from Tuesday", "(was 8:20)". */
  former?: When;
}

const JOINS_DAY_AND_TIME = /^[ ,]*(?:at |on )?$/i;
const LEADS_TO_NEW_TIME = /\b(?:to|now|for|until|it|that)\b/i;

/** Puts a clause's mentions together. In a clause that `changes` a plan, the last word stands. */
export function combineMentions(mentions: Mention[], sentence: string, changes: boolean): Timing {
  let current: Mention[] = [];
  const former: Mention[] = [];
  let previous: Mention | undefined;
  for (const mention of mentions) {
    const gap = textBefore(mention, sentence, previous?.end);
    const { start, end, day, lastDay } = mention.when;
    const isMovedFrom =
      MOVED_FROM.test(sentence.slice(previous?.end, mention.start)) ||
      (changes && / from $/i.test(gap) && current.some(({ when }) => overlaps(when, mention.when)));
    const followsFormer =
      previous && previous === former.at(-1) && JOINS_DAY_AND_TIME.test(gap) && !overlaps(previous.when, mention.when);
    previous = mention;
    if (isMovedFrom && (end ?? lastDay) && / to /i.test(sentence.slice(mention.start, mention.end))) {
      former.push({ ...mention, when: stated({ start, day }) });
      current.push({
        ...mention,
        when: stated({ ...mention.when, start: end, end: undefined, day: lastDay, lastDay: undefined }),
      });
    } else if (
      (isMovedFrom && (current.length > 0 || / to /i.test(sentence.slice(mention.end)))) ||
      followsFormer ||
      (SUPERSEDED.test(gap) && mentions.length > 1)
    )
      former.push(mention);
    else if (changes && LEADS_TO_NEW_TIME.test(gap) && !RANGE_GAP.test(gap)) {
      former.push(...current);
      current = [mention];
    } else current.push(mention);
  }
  if (current.length === 0) return { whens: combine(former, sentence) };
  return { whens: combine(current, sentence), former: combine(former, sentence)[0] };
}
