import { format } from 'date-fns/format';
import { readText } from '@/core/reading/read-text';
import { describeRule } from '@/core/series/describe-rule';
import { dayToDate } from '@/core/time/day';
import { contextAt } from '@/dev/case-protocol';

/** Unless a test says otherwise, it is 10:00 on Thursday 7 January 2027 in London. */
export function readingOf(text, { now = '2027-01-07T10:00', zone = 'Europe/London', locale = 'en-GB' } = {}) {
  const result = readText(text, contextAt(now, zone, locale));
  if (!result.ok) throw new Error(`Refused for ${result.limit}`);
  return result.reading;
}

export function slotInWords({ date, start }) {
  const day = format(dayToDate(date), date.startsWith('2027') ? 'EEE d MMM' : 'EEE d MMM yyyy');
  return start ? `${day} ${start}` : day;
}

/** Each item as one line: "Swim: Fri 8 Jan 16:00, 45 min (Bring goggles)". */
export function itemsIn(text, options?) {
  return readingOf(text, options).items.map((item) => {
    const when = [
      slotInWords(item),
      item.span && `to ${slotInWords({ date: item.span.lastDay })}`,
      item.allDay && 'all day',
      item.durationMin && `${item.durationMin} min`,
      item.timeWords,
      item.repeat && describeRule(item.repeat.rule, item.date, { date: (date) => slotInWords({ date }) }),
    ];
    return `${item.title}: ${when.filter(Boolean).join(', ')}${item.prep.length > 0 ? ` (${item.prep.join('; ')})` : ''}`;
  });
}

export function leftoversIn(text, options?) {
  return readingOf(text, options).leftovers.map(({ start, end }) => text.slice(start, end));
}

/** Each doubt as its kind and the other reading: "half-day Mon 11 Jan 06:15". */
export function doubtsIn(text, options?) {
  return readingOf(text, options).items.flatMap(({ doubts }) =>
    doubts.map(({ kind, other }) => (other ? `${kind} ${slotInWords(other)}` : kind)),
  );
}
