import { wholeMonth } from '../mentions/day-rules';
import { type DayRule, hasClock, hasDay, isPeriod, type When } from '../mentions/when';
import { pattern } from '../patterns';
import { MONTH, MONTHS } from '../words/calendar';
import { HOLIDAYS } from '../words/holidays';
import { type HeadingKind, headingKindOf, type NotedLine } from './heading-kinds';
import { isListed, type Note } from './notes';

/** A line that governs those under it. */
export interface Heading {
  kind: HeadingKind;
  note: Note;
  when: When;
  /** The month in a title such as "Church rota, May". */
  month?: DayRule;
}

/** The headings over a note: a day, and above it perhaps the list's title. */
export interface Headings {
  section?: Heading;
  day?: Heading;
}

const IS_HOLIDAY = pattern`^${HOLIDAYS.piece}$`;
const NAMES_A_MONTH = pattern`^${MONTH}(?= )|\b${MONTH}(?=(?: \d{4})?:?$)`;

function monthIn({ clause }: Note): DayRule | undefined {
  const month = MONTHS.lookUp(NAMES_A_MONTH.exec(clause.text)?.[0] ?? '');
  return month ? wholeMonth(month) : undefined;
}

function linesOf(notes: Note[]): NotedLine[] {
  const lines: NotedLine[] = [];
  for (const note of notes) {
    let noted = lines.at(-1);
    if (noted?.line !== note.segment.line) {
      noted = {
        line: note.segment.line,
        first: note,
        last: note,
        notes: [],
        hasDay: false,
        hasClock: false,
        named: false,
      };
      lines.push(noted);
    }
    noted.notes.push((noted.last = note));
    noted.hasDay ||= note.clause.whens.some(hasDay);
    noted.hasClock ||= note.clause.whens.some(hasClock);
    noted.named ||= note.clause.title !== '' && !(note.dated && IS_HOLIDAY.test(note.clause.title));
  }
  return lines;
}

export interface Outline {
  isHeading: Set<Note>;
  over: Map<Note, Headings>;
}

/** Finds the headings, and the ones that stand over each note. */
export function outlineOf(notes: Note[]): Outline {
  const lines = linesOf(notes);
  const outline: Outline = { isHeading: new Set(), over: new Map() };
  let headings: Headings = {};
  lines.forEach((noted, index) => {
    const above = lines[index - 1];
    const isNewParagraph = above && above.line.paragraph !== noted.line.paragraph && !outline.isHeading.has(above.last);
    const leavesList = above && isListed(above.first) && !isListed(noted.first);
    const isShortLived = headings.section && headings.section.kind !== 'title' && headings.section.kind !== 'day';
    if (above?.first.segment.message !== noted.first.segment.message) headings = {};
    else if (isShortLived && (isNewParagraph || leavesList)) headings = { day: headings.day };
    else if (isNewParagraph && (leavesList || /[.!?]$/.test(noted.line.excerpt.text)))
      headings = { section: headings.section };

    const { inTimetable } = noted.first.clause;
    const isAnswer = index > 0 && inTimetable?.title === '';
    if ((headings.day || isAnswer) && inTimetable?.whens.some(hasClock))
      Object.assign(noted.first, { clause: inTimetable, dated: true });
    const kind = headingKindOf(lines, index, headings.day !== undefined);
    for (const note of noted.notes) outline.over.set(note, headings);
    if (!kind) return;
    const heading = {
      kind,
      note: noted.last,
      month: monthIn(noted.last),
      when: noted.last.clause.whens.find(({ day }) => !day || (kind === 'day' && day.form !== 'past')) ?? {},
    };
    outline.isHeading.add(noted.last);
    if (kind === 'day' && !isPeriod(heading.when.day))
      headings = { section: isShortLived ? undefined : headings.section, day: heading };
    else headings = { section: heading, day: kind === 'day' || isNewParagraph ? undefined : headings.day };
  });
  return outline;
}
