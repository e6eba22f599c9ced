import { DAY_MINUTES, minutesToClock } from '../../time/clock';
import { shiftDay } from '../../time/day';
import { type Excerpt, join, prefixed, reworded, slice } from '../text/excerpt';
import { anyOf, hasWords, pattern, wordsOf } from '../text/patterns';
import { namesEvent } from '../words/events';
import { PREP_VERB } from '../words/verbs';

/** The first that matches a column's heading says what it holds. */
const COLUMNS = [
  [
    'detail',
    pattern`^${anyOf`usual, old, original, previous, was, issued?, reminder, reporting, instructor, teacher, lecturer, units, credits, (date )?(set|assigned|added|created|modified)`}\b`,
  ],
  ['allDay', pattern`^all.day`],
  ['length', pattern`^${anyOf`duration, length, run(ning)? ?time, mins?, minutes, (total )?h(ou)?rs`}\b`],
  [
    'end',
    pattern`^${anyOf`(term )?ends?, finish(es)?, last day, until, to, out, arr, arrives?, arrival, check-?out`}\b`,
  ],
  ['day', pattern`\b${anyOf`dates?, days?, when, due, deadline, ^now$`}\b`],
  [
    'start',
    pattern`\b${anyOf`times?, timings?, starts?, begins, from, in, ko, kick[ -]?off, dep, departs?, departure, slot, window, eta`}\b`,
  ],
  ['prep', pattern`\b${anyOf`bring, kit, wear, equipment, prep`}\b`],
  ['status', pattern`^${anyOf`status, done, paid, result`}\b`],
  ['note', pattern`^${anyOf`notes?, comments?, remarks?, info`}\b`],
  ['place', pattern`\b${anyOf`location, venue, where, room, place, field, ground, court`}\b`],
  [
    'detail',
    pattern`^#|\b${anyOf`
      no, id, ref, code, week, wk, round, rd, amount, cost, price, fee, ticket, seat, priority, h/a, home/away, break,
      period, booked, private`}\b`,
  ],
  [
    'name',
    pattern`\b${anyOf`
      what, event, title, topic, subject, service, type, activity, task, item, description, details, session, class,
      course, module, paper, exam, shift, duty, role, job, opponent, opposition, vs, fixture, match, game, bill,
      assignment, milestone, deliverable, programme, meeting, appointment, action, term`}s?\b`,
  ],
  [
    'person',
    pattern`\b${anyOf`name, who, child, kid, client, patient, student, candidate, owner, with, team, address`}\b`,
  ],
] as const;

type Column = (typeof COLUMNS)[number][0] | 'stop' | 'unknown';

const FINISHED = pattern`^(?:done|given|submitted|attended|completed?|paid|yes|y|closed|✓|[wld]? ?\d+-\d+)$`;
const OPENS_WITH_PREP_VERB = pattern`^${PREP_VERB}\b`;
const NAMES_NOTHING = /^(?:\W?[\d.,]+(?: (?![ap]m)[a-z]+)?|true|false|yes|no)$/i;
const MIDNIGHT_STAMP = /[ T](?:0?0:00(?::00)?|12:00(?::00)? AM)$/;
const DAY_CODES = /^(mo?)?(tu?(?!h))?(we?)?(th|r)?(fr?)?$/i;
const SPREADSHEET_EPOCH = '1899-12-30';
const MAX_NAME_WORDS = 6;

interface Cell extends Excerpt {
  heading: string;
}

const columnOf = (heading: string): Column =>
  COLUMNS.find(([, words]) => words.test(heading.replace(/_|(?<=[a-z])(?=[A-Z])/g, ' ')))?.[0] ?? 'unknown';

export const headsTimes = (heading: string): boolean => ['day', 'start'].includes(columnOf(heading));
export const isKnownHeading = (heading: string): boolean => columnOf(heading) !== 'unknown';

/** The heading completes a bare name: "Early" under "Shift", "Rovers" under "Opponent". */
function nameIn({ text, heading }: Cell): string {
  if (/^\d$/.test(text)) return `${heading} ${text}`;
  if (/^(?:term|semester)$/i.test(heading) && !/term|semester|break|holiday/i.test(text))
    return `${text} ${heading.toLowerCase()}`;
  if (/^(?:opp|vs)/i.test(heading)) return /^(?:vs?|at|@)\W/i.test(text) ? text : `Vs ${text}`;
  const isKindOfThing = /^(?!event|session|item)\w+$/i.test(heading) && namesEvent(heading);
  return isKindOfThing && !namesEvent(text) ? `${text} ${heading.toLowerCase()}` : text;
}

/** A spreadsheet's unformatted date is a count of days, and its time a share of one. */
function formatted(cell: Excerpt): Excerpt {
  const [, days, share] = /^(?:([45]\d{4})|0(?=[.,]\d{3}|[.,][27]?5$))([.,]\d+)?$/.exec(cell.text) ?? [];
  const clock = share && minutesToClock(Math.round(Number(share.replace(',', '.')) * DAY_MINUTES));
  return days || clock
    ? reworded(cell, `${days ? shiftDay(SPREADSHEET_EPOCH, Number(days)) : ''} ${clock ?? ''}`.trim())
    : cell;
}

/** A college's timetable writes "MoWeFr" or "TTh". */
function dayIn(cell: Cell): Excerpt {
  const codes = DAY_CODES.exec(cell.text)?.slice(1) ?? [];
  const weekdays = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'].filter((_, index) => codes[index]);
  if (weekdays.length > 0 && /days/i.test(cell.heading)) return reworded(cell, `every ${weekdays.join(' and ')}`);
  return formatted(slice(cell, 0, MIDNIGHT_STAMP.exec(cell.text)?.index));
}

function lengthIn({ text, heading }: Cell): string {
  if (/^\d\d?:\d\d$/.test(text)) return `for ${text.replace(':', ' hr ')} min`;
  return /^[\d.,]+$/.test(text) ? `for ${text.replace(',', '.')} ${/h(?:ou)?r/i.test(heading) ? 'hr' : 'min'}` : text;
}

/** Returns a function that words a row's cells so that they need no headings, or gives nothing for a row to leave. */
export function rowReader(
  headings: string[],
  isDated: (text: string) => boolean,
): (cells: Excerpt[]) => Excerpt[] | undefined {
  const stated = headings.map(columnOf);
  // A stay's arrival comes before its departure.
  const isStay = /\barr.*\bdep/i.test(headings.join());
  const zone = headings.map((heading) => /[a-z] \(?([A-Z]{1,3}T|UTC)\b/.exec(heading)?.[1]).find(Boolean);
  let daysAbove: Excerpt[] = [];
  return (cells) => {
    const columns = stated.map((column, index): Column => {
      if (column !== 'start' && column !== 'end') return column;
      const text = cells[index]?.text ?? '';
      if (/^(?:from|to)$/i.test(headings[index] ?? '') && /^\D{3}/.test(text) && !isDated(text)) return 'stop';
      return isStay ? (column === 'start' ? 'end' : 'day') : column;
    });
    const under = (...wanted: Column[]): Cell[] =>
      wanted.flatMap((column) =>
        cells.flatMap((cell, index) =>
          (columns[index] ?? 'unknown') === column && (hasWords(cell.text) || column === 'status')
            ? { ...cell, heading: headings[index] ?? '' }
            : [],
        ),
      );
    if (under('status').some(({ text }) => FINISHED.test(text))) return undefined;
    const [start = under('unknown').find(({ text }) => /^[01]\d[0-5][05]$/.test(text))] = under('start');
    const ownDays = under('day').map(dayIn);
    // A time whose date cannot be read would otherwise land on today.
    const isUnreadable = ownDays.length > 0 && !ownDays.some(({ text }) => isDated(text) || /^\d\d?$/.test(text));
    if (start && isUnreadable && headings.some((heading) => /date/i.test(heading))) return undefined;
    const days = (daysAbove = ownDays.length > 0 || !start ? ownDays : daysAbove);

    const [name, ...others] = under('name', 'unknown', 'person').filter(
      ({ text, heading }) => /^term$/i.test(heading) || !NAMES_NOTHING.test(text),
    );
    const isBrief =
      wordsOf(`${name?.text} ${others[0]?.text}`).length <= MAX_NAME_WORDS && !/\d/.test(others[0]?.text ?? '');
    const isAllDay = under('allDay').some(({ text }) => /^(?:true|yes|y|1)$/i.test(text));
    const ends = under('end')
      .map(dayIn)
      .filter(({ text }) => !days.some((day) => day.text === text) && !(isAllDay && text.includes(':')));
    const stops = under('stop');
    return [
      ...(stops.length > 0 ? [join(stops, ' to ')] : []),
      ...(name ? [join([reworded(name, nameIn(name)), ...(isBrief ? others.splice(0, 1) : [])], ' - ')] : []),
      ...others,
      ...days,
      ...(start ? [isAllDay ? reworded(start, 'all day') : prefixed('at ', formatted(start))] : []),
      ...(ends.length > 0 ? [prefixed('until ', join(ends, ' '))] : []),
      ...under('length').map((cell) => reworded(cell, lengthIn(cell))),
      ...(zone && start ? [reworded(start, `(${zone})`)] : []),
      ...under('place').map((cell) => prefixed('@ ', cell)),
      ...under('status', 'note'),
      ...under('prep').map((cell) => (OPENS_WITH_PREP_VERB.test(cell.text) ? cell : prefixed('bring ', cell))),
    ];
  };
}
