import { text as readAll } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { CALENDAR_FAULT_WORDS, isCalendarFault } from '../core/ics/calendar-text';
import { LIMITS } from '../core/model/limits';
import { EMPTY_READING, type Reading, type ReadingContext, type ReadItem } from '../core/model/reading';
import { countOf } from '../core/model/text';
import { answerCases, contextAt } from './case-protocol';
import { readPasted } from './read-pasted';

const USAGE = `Reads text on standard input and prints the items in it.

  echo "Dentist Tue 3pm, bring card" | npm run -s parse -- [options]

  --now 2027-01-07T10:00   the time of reading (default: now)
  --zone Europe/London     the reader's time zone (default: this computer's)
  --locale en-GB           decides the order of 3/4 (default: this computer's)
  --jsonl                  answer one {id, text, now, tz, locale} case a line`;

const LIMIT_NOUNS = { captureChars: 'character', captureItems: 'item' };

function read(text: string, context: ReadingContext): Reading {
  const result = readPasted(text, context);
  if (result.ok) return result.reading;
  if (isCalendarFault(result.limit)) throw new Error(CALENDAR_FAULT_WORDS[result.limit]);
  throw new Error(`The text has more than ${countOf(LIMITS[result.limit], LIMIT_NOUNS[result.limit])}.`);
}

function describe(item: ReadItem): string[] {
  const time = item.allDay ? 'all day' : (item.start ?? 'no time');
  const details = [item.durationMin && `${item.durationMin} min`, item.timeWords, item.link].filter(Boolean);
  return [
    `${item.date}  ${time.padEnd(7)}  ${item.title}${details.length > 0 ? `  [${details.join(', ')}]` : ''}`,
    ...item.prep.map((task) => `    prep: ${task}`),
    ...item.doubts.map(({ reason, other }) =>
      `    doubt: ${reason}${other ? ` Or ${other.date} ${other.start ?? ''}` : ''}`.trimEnd(),
    ),
  ];
}

async function main(): Promise<void> {
  const host = Intl.DateTimeFormat().resolvedOptions();
  const { jsonl, help, now, zone, locale } = parseArgs({
    options: {
      jsonl: { type: 'boolean' },
      help: { type: 'boolean' },
      now: { type: 'string' },
      zone: { type: 'string', default: host.timeZone },
      locale: { type: 'string', default: host.locale },
    },
  }).values;
  if (help) return console.log(USAGE);
  if (jsonl) {
    return answerCases(({ text = '' }, context) => {
      const result = readPasted(text, context);
      return result.ok ? result.reading : EMPTY_READING;
    });
  }

  const text = await readAll(process.stdin);
  const { items, leftovers } = read(text, now ? contextAt(now, zone, locale) : { now: Date.now(), zone, locale });
  const lines = [
    ...items.flatMap(describe),
    ...leftovers.map(({ start, end }) => `left over: ${text.slice(start, end).replace(/\s+/g, ' ')}`),
  ];
  console.log(lines.join('\n') || 'Nothing to read.');
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
