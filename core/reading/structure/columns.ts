import { shiftDay } from '../../time/day';
import { anyOf, hasWords, pattern, wordsOf } from '../patterns';
import { namesEvent } from '../words/events';
import { NAME_LABEL } from '../words/messages';
import { PREP_VERB } from '../words/verbs';

type Column =
  'start' | 'end' | 'length' | 'day' | 'name' | 'person' | 'prep' | 'note' | 'status' | 'detail' | 'unknown';

/** The first that matches a column's heading says what it holds. */
const COLUMNS: [Column, RegExp][] = [
  ['detail', pattern`^${anyOf`usual, old, original, previous, was, issued?, (date )?(set|assigned|added|created)`}\b`],
  ['length', pattern`^${anyOf`duration, length, run(ning)? ?time, mins?, minutes, (total )?h(ou)?rs`}\b`],
  ['end', pattern`^${anyOf`ends?, finish, until, to, out, arr, arrives?, check-?out`}\b`],
  ['day', pattern`\b${anyOf`dates?, days?, when, due, deadline`}\b`],
  [
    'start',
    pattern`\b${anyOf`times?, timings?, starts?, from, in, ko, kick[ -]?off, dep, departs?, departure, slot, window`}\b`,
  ],
  ['prep', pattern`\b${anyOf`bring, kit, wear, equipment, prep`}\b`],
  ['status', pattern`^${anyOf`status, done, paid, result`}\b`],
  ['note', pattern`^${anyOf`notes?, comments?, remarks?, info`}\b`],
  [
    'detail',
    pattern`^#|\b${anyOf`
      no, id, ref, code, week, wk, round, rd, location, venue, where, room, place, field, ground, court, amount, cost,
      price, fee, ticket, seat, priority, h/a, home/away, break, period`}\b`,
  ],
  [
    'name',
    pattern`\b${anyOf`
      ${NAME_LABEL}, task, item, description, details, session, class, course, module, paper, exam, shift, duty, role, job,
      opponent, opposition, vs, fixture, match, game, bill, assignment, milestone, deliverable, programme, meeting,
      appointment, action`}s?\b`,
  ],
  [
    'person',
    pattern`\b${anyOf`name, who, child, kid, client, patient, student, candidate, owner, with, team, address`}\b`,
  ],
];

const FINISHED = pattern`^(?:done|given|submitted|attended|completed?|paid|yes|y|closed|✓|[wld]? ?\d+-\d+)$`;
const OPENS_WITH_PREP_VERB = pattern`^${PREP_VERB}\b`;
const IS_A_FIGURE = /^\W?[\d.,]+(?: (?![ap]m)[a-z]+)?$/;
const SPREADSHEET_EPOCH = '1899-12-30';
const MAX_NAME_WORDS = 6;

interface Cell {
  text: string;
  heading: string;
}

const columnOf = (heading: string): Column => COLUMNS.find(([, words]) => words.test(heading))?.[0] ?? 'unknown';

export const headsTimes = (heading: string): boolean => ['day', 'start'].includes(columnOf(heading));

/** "Appt" heads names as often as times, so the cell must tell. */
const isATimeInFigures = ({ text, heading }: Cell): boolean => /^(?:appt|eta)$/i.test(heading) && /^\d{4}$/.test(text);

/** The heading completes a bare name: "Early" under "Shift", "Rovers" under "Opponent". */
function nameOf({ text, heading }: Cell): string {
  if (/^(?:opp|vs)/i.test(heading)) return /^(?:vs?|at|@)\W/i.test(text) ? text : `Vs ${text}`;
  const isKindOfThing = /^(?!event|session|item)\w+$/i.test(heading) && namesEvent(heading);
  return isKindOfThing && !namesEvent(text) ? `${text} ${heading.toLowerCase()}` : text;
}

/** A spreadsheet's unformatted date is a count of days. */
function dayOf({ text }: Cell): string {
  return /^[45]\d{4}$/.test(text) ? shiftDay(SPREADSHEET_EPOCH, Number(text)) : text;
}

function lengthOf({ text, heading }: Cell): string {
  return /^[\d.]+$/.test(text) ? `for ${text} ${/h(?:ou)?r/i.test(heading) ? 'hr' : 'min'}` : text;
}

/** Returns a function that words a row's cells so that they need no headings, or gives nothing for a row to leave. */
export function rowReader(
  headings: string[],
  isDated: (text: string) => boolean,
): (texts: string[]) => string[] | undefined {
  const columns = headings.map(columnOf);
  const zone = headings.map((heading) => /[a-z] \(?([A-Z]{1,3}T|UTC)\b/.exec(heading)?.[1]).find(Boolean);
  return (texts) => {
    const under = (...wanted: Column[]): Cell[] =>
      wanted.flatMap((column) =>
        texts.flatMap((text, index) =>
          columns[index] === column && hasWords(text) ? { text, heading: headings[index] ?? '' } : [],
        ),
      );
    if (under('status').some(({ text }) => FINISHED.test(text))) return undefined;
    const [name = under('detail').find(({ text }) => /[a-z]{3}/i.test(text)), ...moreNames] = under(
      'name',
      'unknown',
      'person',
    ).filter(({ text }) => !IS_A_FIGURE.test(text));
    const others = moreNames.map(({ text }) => text);
    const isBrief = wordsOf(`${name?.text} ${others[0]}`).length <= MAX_NAME_WORDS && !/\d/.test(others[0] ?? '');
    const [start = under('unknown').find(isATimeInFigures)] = under('start');
    const days = under('day').map(dayOf);
    // A time whose date cannot be read would otherwise land on today.
    if (start && days.length > 0 && !days.some(isDated) && headings.some((heading) => /date/i.test(heading)))
      return undefined;
    return [
      [name ? nameOf(name) : '', ...(isBrief ? others.splice(0, 1) : [])].join(' - '),
      ...others,
      ...days,
      start ? `at ${start.text}` : '',
      ...under('end').map(({ text }) => `until ${text}`),
      ...under('length').map(lengthOf),
      zone ? `(${zone})` : '',
      ...under('status', 'note').map(({ text }) => text),
      ...under('prep').map(({ text }) => (OPENS_WITH_PREP_VERB.test(text) ? text : `bring ${text}`)),
    ];
  };
}
