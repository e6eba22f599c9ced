import type { RemarkTime } from '../../../model/remark';
import { minutesToClock } from '../../../time/clock';
import { type Day, mondayOf, shiftDay } from '../../../time/day';
import { type Anchor, textOf } from '../../candidates/anchors';
import { calendarDay, comingWeekday, daysAhead, monthOf, wholeMonth, yearOf } from '../../dates/day-rules';
import type { DayRule, When } from '../../dates/when';
import type { Token } from '../../page/tokens';
import { lengthOf, startOf } from '../../slots/clock';
import { lastDayOf } from '../../slots/series';
import { timingOf } from '../../slots/timing';
import { wordSet } from '../../text/patterns';
import { MONTHS, WEEKDAYS } from '../../words/calendar';

const MAX_DAYS = 100;

const OLD_CLOCK = /(?:[:.]\d\d|\d ?[ap]m).*(?: to |[>→]).*[a-z]{3}/i;
const FROM_A_DAY = /. (?:starting|beginning|from (?:the |next |\w+day$|\d+\w* [a-z]{3}|[a-z]{3,} \d))|onwards?$/i;

function formOf({ form, weekday }: DayRule): RemarkTime['form'] {
  if (form === 'weekday' || form === 'week' || form === 'month') return form;
  return form === 'date' || form === 'dayOfMonth' ? 'date' : weekday ? 'next weekday' : 'near';
}

function endOfPeriod(form: RemarkTime['form'], date: Day, words: string): Day | undefined {
  if (form === 'month') return calendarDay(yearOf(date), monthOf(date), 31);
  return form === 'week' || /w(?:ee)?ke?nd/i.test(words) ? shiftDay(mondayOf(date), 6) : undefined;
}

const moving = (...both: RemarkTime[]): RemarkTime[] => both.map((time, at) => ({ ...time, role: at ? 'new' : 'old' }));
const smallWord = (token?: Token): string => (!token ? '' : token.word.isOpen ? 'word' : token.word.text);

/** Each day or time that a date phrase gives, by its own words alone. */
export function timesAt(anchor: Anchor, role: RemarkTime['role'], isMoving: boolean): RemarkTime[] {
  const { sentence, at, setting, phrase } = anchor;
  const today = setting.written.day;
  const words = textOf(sentence, { from: at, to: at + 1 });
  const before = sentence.tokens[at - 1];
  const lead = /^this /i.test(words) ? 'this' : smallWord(sentence.tokens[at - (before?.word.text === 'the' ? 2 : 1)]);
  const trail = /'s$/.test(words) ? "'s" : smallWord(sentence.tokens[at + 1]);
  const isWeekOn =
    before?.word.text === 'following' ||
    (trail === 'after' && (sentence.tokens[at + 2]?.word.tag ?? 'mark') === 'mark');
  const isPlural = /(?:morning|afternoon|evening|night)s\b/i.test(`${words} ${sentence.tokens[at + 1]?.word.text}`);

  function timeOf(when: When, weekday?: number): RemarkTime {
    const day = when.day ?? (weekday ? undefined : when.lastDay);
    const timing = timingOf(
      { ...when, day: day ?? (when.start && daysAhead(1)), lastDay: undefined, dayCount: undefined, repeat: undefined },
      setting,
    );
    const counted = when.dayCount && when.dayCount < MAX_DAYS ? today : null;
    const first = day ? shiftDay(timing.date, isWeekOn && day.form === 'weekday' ? 7 : 0) : counted;
    const date = weekday ? comingWeekday(first ?? today, weekday) : first;
    const plain = weekday ? 'weekly' : day ? formOf(day) : date ? 'week' : null;
    const form = day && (weekday || FROM_A_DAY.test(words)) ? 'weekly from' : plain;
    const isAnEnd = lead !== 'on' && !when.start && Boolean(when.end ?? (!when.day && day));
    const lastDay = date && ((!isAnEnd && lastDayOf(when, date, today)) || endOfPeriod(form, date, words));
    return {
      date,
      lastDay: lastDay && lastDay !== date ? lastDay : null,
      form,
      start: timing.start,
      half: when.loose?.half ?? null,
      isGuessed: (when.start ?? when.end)?.exact === false && !when.end?.exact && !when.loose?.half && !when.zone,
      durationMin: timing.durationMin,
      role: phrase?.isFormer
        ? 'old'
        : role === 'from' && (!date || (timing.start && lead === 'at'))
          ? null
          : (role ?? (isAnEnd ? 'until' : null)),
      lead,
      trail,
    };
  }

  const { day, start, lastDay, end, zone } = anchor.when;
  const isPair = /[>→]/.test(words) || (isMoving && role === 'from' && / to /i.test(words));
  if (isPair && end && (!lastDay || OLD_CLOCK.test(words)))
    return moving(timeOf({ day, start, zone }), timeOf({ day: lastDay, start: end, zone }));
  if (isPair && lastDay) return moving(timeOf({ day }), timeOf({ day: lastDay, start, end, zone }));
  return anchor.whens
    .filter(({ day }) => day?.form !== 'past')
    .flatMap((when) => {
      const { repeat, day } = when;
      if ((repeat ? !repeat.weekdays : isPlural) && day?.form === 'weekday')
        return timeOf({ ...when, day: undefined }, day.weekday);
      const [first, last] = [repeat?.weekdays?.[0], repeat?.weekdays?.at(-1)];
      if (first && /days to \w+days/i.test(words)) return moving(timeOf({}, first), timeOf(when, last));
      return repeat?.weekdays?.map((weekday) => timeOf(when, weekday)) ?? timeOf(when);
    })
    .filter(({ date, start, durationMin }) => date ?? start ?? durationMin);
}

const BARE_MONTH = /^(?:(?:jan|febr)uary|march|april|june|july|august|(?:sept|nov|dec)ember|october)\b/;
const BARE_HOURS = /^(1[0-2]|[1-9])(?:[.:]([0-5][05]))?(?:-(1[0-2]|[1-9])(?:[.:]([0-5][05]))?)?$/;
const LEAD_AN_HOUR = wordSet`to til till until not than it it's is be now say do`;
const UNSAID = { date: null, lastDay: null, form: null, start: null, half: null, isGuessed: false, durationMin: null };

function bareDay(text: string, before: string, today: Day): Partial<RemarkTime> | undefined {
  const name = text === 'may' && /^(?:from|in|until)$/.test(before) ? text : BARE_MONTH.exec(text)?.[0];
  const month = name && MONTHS.lookUp(name);
  const date = month && wholeMonth(month).on(today);
  if (date) return { date, lastDay: endOfPeriod('month', date, ''), form: 'month' };
  const weekday = /.days?$/.test(text) && WEEKDAYS.lookUp(text.replace(/s$/, ''));
  return weekday ? { date: comingWeekday(today, weekday), form: text.endsWith('s') ? 'weekly' : 'weekday' } : undefined;
}

function bareHours(text: string): Partial<RemarkTime> | undefined {
  const hours = BARE_HOURS.exec(text);
  const [start, end] = [1, 3].map((group) =>
    hours?.[group] ? { minutes: 60 * Number(hours[group]) + Number(hours[group + 1] ?? 0), exact: false } : undefined,
  );
  const first = startOf({ start }, '');
  return first && { start: minutesToClock(first.minutes), durationMin: lengthOf({ start, end }), isGuessed: true };
}

/** Words that are a day or a time only where a change is spoken of: "from March", "to Mondays", "push it to 10". */
export function bareTimeAt(tokens: Token[], at: number, isRetiming: boolean, today: Day): RemarkTime | undefined {
  const [before, token, after] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  const [lead = '', text = ''] = [before?.word.text, token?.word.text];
  const mayBeAnHour = isRetiming && LEAD_AN_HOUR.has(lead) && !/^(?:noun|unknown|number)$/.test(after?.word.tag ?? '');
  const said = (mayBeAnHour && bareHours(text)) || bareDay(text, lead, today);
  return said ? { ...UNSAID, role: null, lead: smallWord(before), trail: smallWord(after), ...said } : undefined;
}
