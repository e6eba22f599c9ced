import { text as readAll } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { CALENDAR_FAULT_WORDS, isCalendarFault } from '../core/ics/calendar-text';
import { LIMITS } from '../core/model/limits';
import { EMPTY_READING, type Reading, type ReadingContext, type ReadItem } from '../core/model/reading';
import { countOf } from '../core/model/text';
import { answerCases, contextAt } from './case-protocol';
import { explain } from './explain';
import { readPasted } from './read-pasted';

const USAGE = `Reads text on standard input and prints the items in it.

  echo "Dentist Tue 3pm, bring card" | npm run -s parse -- [options]

  --now 2027-01-07T10:00   the time of reading (default: now)
  --zone Europe/London     the reader's time zone (default: this computer's)
  --locale en-GB           decides the order of 3/4 (default: this computer's)
  --explain                show each candidate's chance, and the clues behind it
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
  const details = [
    item.kind === 'task' && 'task',
    item.durationMin && `${item.durationMin} min`,
    item.span && `to ${item.span.lastDay}`,
    item.repeat?.rule,
    item.timeWords,
    item.owner,
    item.place,
    item.link,
  ].filter(Boolean);
  return [
    `${item.date}  ${time.padEnd(7)}  ${item.title}${details.length > 0 ? `  [${details.join(', ')}]` : ''}`,
    ...item.prep.map((task) => `    prep: ${task}`),
    ...(item.notes?.split('\n') ?? []).map((note) => `    note: ${note}`),
    ...item.doubts.map(({ reason, other }) =>
      `    doubt: ${reason}${other ? ` Or ${other.date} ${other.start ?? ''}` : ''}`.trimEnd(),
    ),
  ];
}

async function main(): Promise<void> {
  const host = Intl.DateTimeFormat().resolvedOptions();
  const {
    jsonl,
    explain: explains,
    help,
    now,
    zone,
    locale,
  } = parseArgs({
    options: {
      jsonl: { type: 'boolean' },
      explain: { type: 'boolean' },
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
  const context = now ? contextAt(now, zone, locale) : { now: Date.now(), zone, locale };
  const { items, maybes, changes, questions, leftovers } = read(text, context);
  const lines = [
    ...items.flatMap(describe),
    ...changes.map(({ kind, title, was, becomes }) => `${kind}: ${title} ${JSON.stringify({ was, becomes })}`),
    ...questions.map(({ title, choices }) => `asks: ${title} ${JSON.stringify(choices)}`),
    ...maybes.map((maybe) => `maybe: ${describe(maybe)[0]}`),
    ...leftovers.map(({ start, end }) => `left over: ${text.slice(start, end).replace(/\s+/g, ' ')}`),
    ...(explains ? ['', ...explain(text, context)] : []),
  ];
  console.log(lines.join('\n') || 'Nothing to read.');
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
