import { DAY_MINUTES } from '../../time/clock';
import { anyOf, pattern, piece } from '../text/patterns';
import { MONTH, ROUGHLY } from '../words/calendar';
import { NOUN_FOLLOWS } from '../words/grammar';
import { CORRECTING, MOVED } from '../words/changes';
import { checkedAgainst, countedFrom, inMonthOf, weekdayInWeek } from './day-rules';
import { sameDay, textBefore } from './refine-mentions';
import { type DayRule, hasClock, type Mention, type When } from './when';

/** Mentions that stand together, such as "Tue and Thu from 5 to 6", by their offsets in a sentence. */
export interface DatePhrase {
  start: number;
  end: number;
  /** One for each separate time that it gives. */
  whens: [When, ...When[]];
  /** Another time replaces it: "moved from Tuesday", "(was 8:20)". */
  isFormer: boolean;
  /** The words also name the thing. */
  inTitle: boolean;
}

const UNTIL_WORD = anyOf`to, un?till?, till?, through( to)?, thru, up ?to, ending`;

const GLUE_WORD = piece`(?:at|on|in|of|the|from|for|by|before|and|or|between|starting|beginning|again|(?:runs|running|continues)(?= (?:$|until|till))|${UNTIL_WORD}|${ROUGHLY})`;
const GLUE = pattern`^(?:[\s,.:()@&/|>~+•-]|\b${GLUE_WORD}\b){0,16}$`;

const RANGE_GAP = pattern`^[.,)]? ?(?:--?>?|${UNTIL_WORD}) ?(?:on )?(?:the )?$`;
const LIST_GAP = pattern`[,&/+]|\band\b|^\s$`;
const ENDING = pattern`\b(?<!(?:postponed|delayed|put off|moved|extended) )${anyOf`
  un?till?, till?, through, ends?, ending, end (time|date), finish(es|ing)?, (done|over|back|home) by, back,
  (?<!^)return(s|ing)?( to \w+)?, arrives, arriving, arr`}:?(?: at| by| on)?(?: ${ROUGHLY})?(?: the)?\s$`;
const SUPERSEDED = pattern`\b${anyOf`
  was, instead of, rather than, not, originally( \w+)?, previously( \w+)?, formerly, earlier \w+ed,
  (old|original|previous|former) (date|time|departure|appointment|slot|booking), original(?=:)`}:?(?: at| on| for)?(?: the)? $`;
const MOVE = anyOf`
  move, push, swap, reschedule, rearrange, (pre|post)pone, bring forward,
  (chang(e|ing)|shift|switch)(?= (the|our|my|your|it|of)\b)`;

/** "Moved the match from Tuesday". */
const MOVED_IT_FROM = piece`
  \b(?:${MOVED}|${MOVE}|(?:date|time) change|(?:moving|rescheduling)(?! (?:house|home|flat|offices?|in|out)\b))\b
  (?:(?!(?<!trip|visit|flight) to ).){0,80} from:? (?:the )?$`;
/** "Move our Tuesday lunch". */
const MOVE_OUR = piece`\b${MOVE}(?:d|ed)? (?:our|the|my|your)(?: \w+){0,3}?(?<! to| for| back| forward) $`;
const MOVED_FROM = pattern`${MOVED_IT_FROM}|${MOVE_OUR}|\b(?:pushing|moving|${MOVE}) $`;

const COULD_MOVE = /from|mov|push|swap|resch|rearr|pone|forward|chang|shift|switch/i;
const SAYS_MOVED = pattern`\b${MOVED}\b`;

/** Stands between an old time and the new one. */
const REPLACES = pattern`(?:\b${MOVED}(?: \w+){0,2}? ?(?:to|for|until|till)?|\b${CORRECTING}(?: be)?,?(?: on| at)?)(?: the)? $`;

const MONTH_LEADS = pattern`${MONTH}\.? ?\d\d?(?!\d)`;
const DEADLINE = pattern`\b(?:by|due|before|than|deadline)(?: is)?(?: on)?(?: the)?:? $`;

/** Whether both state the same part, so that they cannot be one time. */
export function overlaps(left: When, right: When): boolean {
  const starts = (when: When): boolean => Boolean(when.start) || when.minutesFromNow !== undefined;
  return Boolean(
    (left.day && right.day) || (starts(left) && starts(right)) || (left.repeat?.weekdays && right.repeat?.weekdays),
  );
}

export function merged(base: When, part: When): When {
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
    const date = inMonthOf(day.dayOfMonth, other, day.weekday);
    return day.weekday ? checkedAgainst(date, day.weekday) : date;
  }
  const week = other?.form === 'week' ? other : other?.week;
  return day?.form === 'weekday' && day.weekday && week ? weekdayInWeek(day.weekday, week) : day;
}

/** In "Mon and Wed at 7" both days have the time; in "Tue 9am and 2pm" both times have the day. */
function shareParts(whens: When[], firstWords: string): When[] {
  const monthsLead = whens[0]?.day?.form === 'date' && MONTH_LEADS.test(firstWords);
  const isDate = ({ day }: When): boolean => day?.form === 'date';
  const shared: When[] = [];
  for (const [index, when] of whens.entries()) {
    const [earlier, later] = [whens.slice(0, index).findLast(isDate), whens.slice(index).find(isDate)];
    const monthGiver = ((monthsLead ? earlier : (later ?? earlier)) ?? whens.at(-1))?.day;
    const { start, end, loose, lastDay: until, ...common } = { ...whens.at(-1), ...shared.at(-1) };
    const [firstDay, ownDay] = [whens[0]?.day, completedBy(when.day, when.lastDay ?? monthGiver)];
    const followsOn =
      firstDay?.form === 'weekday' && ownDay?.form === 'weekday' && (ownDay.weekday ?? 0) > (firstDay.weekday ?? 0);
    const day = followsOn ? countedFrom(firstDay, ownDay) : (ownDay ?? common.day);
    const hasOwnTime = hasClock(when) || when.loose;
    shared.push({
      ...common,
      ...((common.repeat || (day?.form === 'weekday' && until?.form === 'date')) && { lastDay: until }),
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

/** In "Thursday & Friday, November 27-28" and "25 & 26 May (Thu & Fri)" the lone weekday adds no day. */
function withoutEchoes(whens: When[]): When[] {
  const dates = whens.filter(({ day }) => day?.form === 'date' || day?.form === 'dayOfMonth');
  if (dates.length < 2 && !dates[0]?.lastDay) return whens;
  return whens.filter((when) => when.day?.form !== 'weekday' || hasClock(when));
}

function isSoonAfter(end: When['start'], start: When['start']): boolean {
  return Boolean(start && end && (end.exact || (end.minutes - start.minutes + DAY_MINUTES) % (DAY_MINUTES / 2) < 540));
}

function readRun(mentions: Mention[], sentence: string): When[] {
  const whens: When[] = [];
  let current: When = {};
  let previous: Mention | undefined;
  let isEnding = false;
  const isBetween = /\bbetween $/i.test(textBefore({ start: mentions[0]?.start ?? 0 }, sentence));
  for (const mention of mentions) {
    const { when } = mention;
    const gap = textBefore(mention, sentence, previous?.end);
    const clashes = overlaps(current, when);
    const isSecondCell =
      isSoonAfter(when.start, previous?.when.start) && current.zone === undefined && /^\s+$/.test(gap);
    const opensEnding =
      !when.end &&
      (ENDING.test(gap) || (clashes && (RANGE_GAP.test(gap) || isSecondCell || (isBetween && gap === ' and '))));
    const continuesEnding: boolean =
      isEnding && clashes && !when.end && !/and|&/i.test(gap) && !(when.day ? current.lastDay : current.end);
    const refinedDay = current.day && when.day && !/and|or|&/i.test(gap) && sameDay(current.day, when.day);
    previous = mention;
    isEnding = opensEnding || continuesEnding;

    // The same moment, given again for another zone.
    if (clashes && when.start && current.zone !== undefined && when.zone !== current.zone && !isEnding) continue;
    if (isEnding && when.lastDay && current.day?.form === 'weekday') current = { ...current, ...when };
    else if (isEnding) current = merged(current, { ...asEnding(when), ...(continuesEnding && { unbroken: true }) });
    else if (!clashes) current = merged(current, when);
    else if (refinedDay) current.day = refinedDay;
    else if (when.day?.form === 'date' && /^ (?:before|after) \($/i.test(gap)) current.day = when.day;
    else if (when.day && DEADLINE.test(gap) && !LIST_GAP.test(gap)) current = { ...when };
    else if (LIST_GAP.test(gap)) {
      whens.push(current);
      current = { ...when };
    }
  }
  if (whens.length === 0 && !current.lastDay) return [current];
  return shareParts(withoutEchoes([...whens, current]), sentence.slice(mentions[0]?.start, mentions[0]?.end));
}

const JOINS_DAY_AND_TIME = /^[ ,]*(?:at |on )?$/i;

const AND_ENDS = pattern`^,? and (?:(?:we|will|should|be|are|we'll) ){0,3}${ENDING.source}`;
const OFFERS_A_CHOICE = /^,? or (?:on |at |the )*$/i;

interface Run {
  mentions: Mention[];
  isFormer: boolean;
}

/** "Moved from 3 to 4" is found as a range, and is two times. */
function asOldAndNew(mention: Mention, sentence: string): Run[] | undefined {
  const { start, end, day, lastDay, ...rest } = mention.when;
  const to = sentence.slice(mention.start, mention.end).search(/ to /i);
  if (to < 0 || !(end ?? lastDay)) return undefined;
  const old = { ...mention, end: mention.start + to, when: stated({ start, day }) };
  const fresh = { ...mention, start: old.end + ' to '.length, when: stated({ ...rest, start: end, day: lastDay }) };
  return [
    { mentions: [old], isFormer: true },
    { mentions: [fresh], isFormer: false },
  ];
}

/** In "vet Tue 3pm, Wed gym" the second day opens the next thing. */
function opensAnotherThing({ mentions }: Run, [mention, next]: Mention[], gap: string, sentence: string): boolean {
  if (!mention) return false;
  const clashes = mentions.some(({ when }) => overlaps(when, mention.when));
  if (clashes && OFFERS_A_CHOICE.test(gap)) return true;
  if (!/^(?:,|,? and| \+)? (?:on |at |by |the )?$/i.test(gap) || mentions[0]?.start === 0) return false;
  if (!clashes && !/and|\+/i.test(gap)) return false;
  const last = next && JOINS_DAY_AND_TIME.test(sentence.slice(mention.end, next.start)) ? next : mention;
  const after = sentence.slice(last.end, last.end + 20);
  return last.when.zone === undefined && (NOUN_FOLLOWS.test(after) || /^ (?:i|we)\b/i.test(after));
}

function runsOf(mentions: Mention[], sentence: string): Run[] {
  const runs: Run[] = [];
  mentions.forEach((mention, index) => {
    const [run, previous] = [runs.at(-1), mentions[index - 1]];
    const gap = sentence.slice(previous?.end, mention.start);
    const isMovedFrom = COULD_MOVE.test(gap) && MOVED_FROM.test(gap);
    const oldAndNew = isMovedFrom && asOldAndNew(mention, sentence);
    const clashes = run?.mentions.some(({ when }) => overlaps(when, mention.when));
    const isFormer =
      (isMovedFrom &&
        ((index > 0 && / from /i.test(gap)) || / (?:to|for):? /i.test(sentence.slice(mention.end))) &&
        mentions.length > 1) ||
      (SUPERSEDED.test(gap) && mentions.length > 1) ||
      Boolean(clashes && /^ from $/i.test(gap) && SAYS_MOVED.test(sentence));
    const endsIt = previous?.when.start && !previous.when.end && mention.when.start && AND_ENDS.test(gap);
    const joins = run?.isFormer ? JOINS_DAY_AND_TIME.test(gap) && !clashes : !isFormer && (endsIt || GLUE.test(gap));
    if (oldAndNew) runs.push(...oldAndNew);
    else if (run && joins && !opensAnotherThing(run, mentions.slice(index, index + 2), gap, sentence))
      run.mentions.push(mention);
    else {
      const old = runs.slice(-2).filter((earlier) => earlier.mentions.some(({ when }) => overlaps(when, mention.when)));
      if (!isFormer && old.length > 0 && REPLACES.test(gap)) for (const earlier of old) earlier.isFormer = true;
      runs.push({ mentions: [mention], isFormer });
    }
  });
  return runs;
}

export function phrasesOf(mentions: Mention[], sentence: string): DatePhrase[] {
  const phrases = runsOf(mentions, sentence).map(({ mentions: run, isFormer }): DatePhrase => {
    const [first = {}, ...others] = readRun(run, sentence);
    return {
      start: run[0]?.start ?? 0,
      end: run.at(-1)?.end ?? 0,
      whens: [first, ...others],
      isFormer,
      inTitle: run.every(({ inTitle }) => inTitle),
    };
  });
  phrases.forEach(({ end, whens }, index) => {
    const next = phrases[index + 1];
    if (next && OFFERS_A_CHOICE.test(sentence.slice(end, next.start))) {
      const { start, end: until, zone } = next.whens[0];
      whens[0] = { ...stated({ start, end: until, zone }), ...whens[0], alternative: next.whens[0] };
    }
  });
  return phrases;
}
