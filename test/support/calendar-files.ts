import { readCalendar } from '@/core/ics';
import { listItems } from '@/dev/listed-items';
import { NOW, ZONE } from './records';

export const CONTEXT = { now: NOW, zone: ZONE, locale: 'en-GB' };

/** Lines may be given apart, or joined by " | ". */
export const block = (name, ...lines) =>
  [`BEGIN:${name}`, ...lines.flatMap((line) => line.split(' | ')), `END:${name}`].join('\r\n');
export const vevent = (...lines) => block('VEVENT', ...lines);
export const vcalendar = (...lines) => `${block('VCALENDAR', 'VERSION:2.0', ...lines)}\r\n`;

export function readingOfFile(text, context = {}) {
  const result = readCalendar(text, { ...CONTEXT, ...context });
  if (!result.ok) throw new Error(`Refused for ${result.limit}`);
  return result.reading;
}

/** Each coming occurrence as "01-12 15:00 60 Dentist", in order. */
export function timesInFile(text, context = {}) {
  return listItems(readingOfFile(text, context).items, { ...CONTEXT, ...context })
    .map(({ date, start, durationMin, title }) => [date.replace('2027-', ''), start, durationMin, title])
    .map((parts) => parts.filter(Boolean).join(' '))
    .sort();
}
