import { LIMITS } from '../../model/limits';
import { type Day, mondayOf, shiftDay } from '../../time/day';
import { pattern, piece } from '../text/patterns';
import { checkedAgainst, comingWeekday, nextDayOfMonth, weekdayInWeek } from './day-rules';
import { withoutDaysInNames } from './days-in-names';
import { AMOUNT, AMOUNT_ENDING, amountOf, shiftBy } from './parsers/amounts';
import { type DayRule, hasClock, isDated, type Mention, type When } from './when';

const NEARBY_CHARS = 40;
const SAME_DAY_GAP = pattern`^[\s,.(|-]*(?:of |on |in )?(?:the )?$`;
const MAY_COUNT_FROM = pattern`(?:${AMOUNT_ENDING}|night) (?:from|after|before|on|prior to) (?:the )?$|\bweek $`;

const DIRECTION = piece`(?<way>from|after|before|on|prior to)`;
const COUNTED_FROM = pattern`\b(?:in )?(?:(?<amount>${AMOUNT})|the (?:day|night)) (?:${DIRECTION} (?:the )?)?$`;

const WEEK_OF = pattern`\b(?:(?:the )?week (?:of|commencing|beginning|starting|ending)|w/[cbe]):? (?:the )?$`;

export function textBefore({ start }: Pick<Mention, 'start'>, sentence: string, from = 0): string {
  return sentence.slice(Math.max(from, start - NEARBY_CHARS), start);
}

/** One day from two ways of saying it: "Tue 12 May", "tomorrow, Friday", "Monday next week". */
export function sameDay(left: DayRule, right: DayRule): DayRule | undefined {
  const oneWay = (named: DayRule, other: DayRule): DayRule | undefined => {
    const isDate = other.form === 'date' || other.form === 'dayOfMonth';
    if (named.form === 'date' || named.form === 'dayOfMonth') return undefined;
    if (named.form === 'past') return isDate ? { ...other, form: 'past' } : undefined;
    if (!named.weekday) return isDate ? other : undefined;
    if (other.weekday) return undefined;
    return other.form === 'week' ? weekdayInWeek(named.weekday, other) : checkedAgainst(other, named.weekday);
  };
  return oneWay(left, right) ?? oneWay(right, left);
}

function joinDays(first: Mention, second: Mention, sentence: string): Mention | undefined {
  const gap = sentence.slice(first.end, second.start);
  const [left, right] = [first.when.day, second.when.day];
  if (!left || !right || first.inTitle || second.inTitle || first.when.lastDay) return undefined;
  const joined = (day?: DayRule): Mention | undefined =>
    day && { start: first.start, end: second.end, when: { ...first.when, ...second.when, day } };

  const way = /^ (after|before) (?:the )?$/i.exec(gap)?.[1];
  const { weekday } = left;
  if (way && weekday) {
    const on: DayRule['on'] = (today) => comingWeekday(shiftDay(right.on(today), /after/i.test(way) ? 1 : -7), weekday);
    return joined({ form: 'relative', on });
  }
  // "Today, Friday" may be one day or the end of one thing and the start of the next.
  const mayBeTwo = right.form === 'weekday' && left.form !== 'week' && gap.includes('-');
  return SAME_DAY_GAP.test(gap) && !mayBeTwo ? joined(sameDay(left, right)) : undefined;
}

/** "A week on Friday", "two days before Christmas", "the week of 3 May". */
function withLeadingOffset(mention: Mention, before: string): Mention {
  const { day } = mention.when;
  if (!day) return mention;
  const extended = (words: string, form: DayRule['form'], move: (from: Day) => Day): Mention => ({
    start: mention.start - words.length,
    end: mention.end,
    when: { ...mention.when, day: { form, on: (today) => move(day.on(today)) } },
  });

  const week = WEEK_OF.exec(before);
  if (week) return extended(week[0], 'week', (from) => (/ending|\/e/i.test(week[0]) ? mondayOf(from) : from));
  const counted = MAY_COUNT_FROM.test(before) && COUNTED_FROM.exec(before);
  if (!counted) return mention;
  const { amount: words = 'a day', way = 'on' } = counted.groups ?? {};
  const amount = amountOf(words);
  if (amount.minute > 0 || (/on/i.test(way) && (day.form === 'date' || !/week|fortnight/i.test(words)))) return mention;
  return extended(counted[0], 'relative', (from) => shiftBy(from, amount, /before|prior/i.test(way) ? -1 : 1));
}

/** Words that speak of time only in the right company: "6 sessions" beside a repeat, "Halloween" with no other day. */
function withoutStrays(mentions: Mention[], sentence: string): Mention[] {
  const has = (test: (when: When) => unknown): boolean => mentions.some(({ when }) => test(when));
  const [repeats, timed, dated] = [has(({ repeat }) => repeat), has(hasClock), has(isDated)];
  const isOneOff = !repeats && has(({ start, end }) => start && !end) && !has(({ day }) => day?.form === 'date');
  const hasPlainDay = mentions.some(({ when, inTitle }) => when.day && !inTitle);
  return mentions.flatMap((mention) => {
    const { when, inTitle } = mention;
    if ((when.occurrences !== undefined || (when.day?.form === 'month' && when.lastDay)) && !repeats) return [];
    // "Book lunch for a week from Friday at noon" is one lunch.
    if (when.dayCount !== undefined && (!dated || (isOneOff && sentence.startsWith(' from ', mention.end)))) return [];
    if (when.day && inTitle && hasPlainDay) return [];
    // "Two minute silence" is a name.
    if (inTitle && when.lengthMin && when.lengthMin <= LIMITS.minDurationMin) return [];
    return when.lengthMin && timed ? { ...mention, inTitle: false } : mention;
  });
}

/** What the mentions after one show about it: "Ruby Tuesday on Friday" is a name, and "Tue 12 - Deli 9am" a date. */
function withHindsight(mentions: Mention[], sentence: string): Mention[] {
  const hasDate = mentions.some(({ when }) => when.day?.form === 'date');
  return mentions.flatMap((mention, index) => {
    const [previous, next] = [mentions[index - 1], mentions[index + 1]];
    const [words, gap] = [sentence.slice(mention.start, mention.end), sentence.slice(mention.end, next?.start)];
    const [{ day }, nextDay, before] = [mention.when, next?.when.day, textBefore(mention, sentence)];
    const isBeforeADay = /^ on $/i.test(gap) || (gap === ' ' && nextDay?.form !== 'weekday');
    const endsAName = day?.form === 'weekday' && /[A-Z]\w+ $/.test(before.slice(1));
    if (endsAName && isBeforeADay && nextDay && !sameDay(day, nextDay)) return [];
    // Beside a cell with a date, "Scout Sunday" and "Friday Film Club" are names.
    const sharesItsCell = gap.includes('\t') && (/[a-z] $/i.test(before) || /^ [a-z]{3}/i.test(gap));
    if (hasDate && sharesItsCell && (day?.form === 'weekday' || /^\w+days$/.test(words))) return [];
    if (day && /\b(?:dated|issued(?: on)?) $/i.test(before)) return [];
    const followsWeekday = previous?.when.day?.form === 'weekday' && previous.end + 1 === mention.start;
    const isDayNumber = followsWeekday && /^\d\d?$/.test(words) && /^(?:\t| [-|] |: )/.test(gap) && next?.when.start;
    return isDayNumber ? { ...mention, when: { day: nextDayOfMonth(Number(words)) } } : mention;
  });
}

/** Joins the mentions, found in separate passes, that together name one day. */
export function refineMentions(mentions: Mention[], sentence: string): Mention[] {
  if (mentions.length === 0) return mentions;
  const refined: Mention[] = [];
  const genuine = withoutStrays(withoutDaysInNames(mentions, sentence), sentence);
  for (const found of withHindsight(genuine, sentence)) {
    const previous = refined.at(-1);
    const mention = withLeadingOffset(found, textBefore(found, sentence, previous?.end));
    const joined = previous && joinDays(previous, mention, sentence);
    if (joined) refined.pop();
    refined.push(joined ?? mention);
  }
  return refined;
}
