import { hasClock, hasDay, isPeriod, type When } from '../mentions/when';
import { pattern, wordsOf } from '../patterns';
import type { Line } from '../structure/segment';
import { HOLIDAYS } from '../words/holidays';
import { BACKGROUND_HEADING, LIST_TITLE, PREP_LABEL } from '../words/messages';
import type { Note } from './notes';

/** A line that governs those under it. */
export interface Heading {
  kind: 'day' | 'title' | 'prep' | 'background';
  note: Note;
  when: When;
}

/** The headings over a note: a day, and above it perhaps the list's title. */
export interface Headings {
  section?: Heading;
  day?: Heading;
}

interface NotedLine {
  line: Line;
  first: Note;
  last: Note;
  notes: Note[];
  hasDay: boolean;
  hasClock: boolean;
  named: boolean;
}

const IS_LIST_TITLE = pattern`(?:^|\s)${LIST_TITLE}(?: (?:for|of|from|in|to do|this|-) .*| to do)?$`;
const IS_HOLIDAY = pattern`^${HOLIDAYS.piece}$`;
const IS_PREP_TITLE = pattern`\b${PREP_LABEL}\b`;
const IS_BACKGROUND = pattern`(?:^|\s)${BACKGROUND_HEADING}\W*$`;
const MAX_TITLE_WORDS = 8;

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

const isListed = (noted?: NotedLine): boolean => noted?.line.role === 'entry' || noted?.line.role === 'row';
const isTimedThing = (noted?: NotedLine): boolean => Boolean(noted?.hasClock && !noted.hasDay && noted.named);

/** A day on a line of its own heads what follows, unless it dates the name above it, as on a poster. */
function headsADay(noted: NotedLine, above: NotedLine | undefined, below: NotedLine, hasDayHeading: boolean): boolean {
  if (noted.first.clause.field) return isListed(below) && isTimedThing(below);
  if (below.hasDay && !hasDayHeading && !isListed(below) && !isPeriod(noted.first.clause.whens[0]?.day)) return false;
  if (below.hasDay) return true;
  const nameAbove = above?.named && !above.hasDay && !above.hasClock && !IS_LIST_TITLE.test(above.last.clause.title);
  const timeAbove = above?.hasClock && !above.hasDay && above.line.paragraph === noted.line.paragraph && !above.named;
  return (
    hasDayHeading ||
    noted.line.excerpt.text.endsWith(':') ||
    isListed(below) ||
    isTimedThing(below) ||
    (below.first.clause.intent === 'task' && noted.first.own) ||
    !(nameAbove || timeAbove || (above && !noted.first.own))
  );
}

/** A first line that is unlike all the others is their title. */
function standsOut({ line: { excerpt } }: NotedLine, others: NotedLine[]): boolean {
  const all = (look: RegExp): boolean => others.every(({ line }) => look.test(line.excerpt.text));
  if (!/^[^a-z]\S* \S/.test(excerpt.text)) return false;
  return (
    others.every(({ notes }) => notes.some(({ clause }) => clause.whens.length > 0)) ||
    all(/^[a-z]/) ||
    (!/[a-z]/.test(excerpt.text) && all(/[a-z]{3}/))
  );
}

function headingKind(lines: NotedLine[], index: number, hasDayHeading: boolean): Heading['kind'] | undefined {
  const [above, noted, below, further] = [lines[index - 1], lines[index], lines[index + 1], lines[index + 2]];
  if (!noted || !below || noted.line.role === 'subject' || below.first.segment.message !== noted.first.segment.message)
    return undefined;
  const { line, last } = noted;
  const { text, intent, title, prep, field, leads } = last.clause;
  const hasColon = text.endsWith(':');
  const opensList = isListed(below) && (!isListed(noted) || below.line.indent > line.indent);

  if ((hasColon || opensList) && ((intent === 'prep' && prep.length === 0) || IS_PREP_TITLE.test(text))) return 'prep';
  if (
    !last.dated &&
    text.length < 80 &&
    IS_BACKGROUND.test(text) &&
    intent !== 'task' &&
    (hasColon || opensList || intent === 'boilerplate')
  )
    return 'background';
  if (
    /\b(?:agenda|objectives|topics|will (?:cover|discuss|include))\b/i.test(text) &&
    hasColon &&
    !below.hasClock &&
    !last.own
  )
    return 'background';
  if (noted.hasClock || (isListed(noted) && !opensList && !hasColon)) return undefined;
  if (noted.hasDay && !noted.named && noted.notes.length === 1 && intent === 'label')
    return headsADay(noted, above, below, hasDayHeading) ? 'day' : undefined;
  if (field || (leads.has('greeting') && !title)) return undefined;

  const isShort = wordsOf(text).length <= MAX_TITLE_WORDS;
  const isListTitle =
    isShort && IS_LIST_TITLE.test(title || text.replace(/\W+$/, '')) && (intent !== 'task' || !title.includes(' '));
  if (last.dated && /\b(?:from|notes|minutes)\b/i.test(text) && isListTitle) return 'title';
  if (last.dated) {
    const headsTimetable =
      isTimedThing(below) && (opensList || (isTimedThing(further) && /^\d/.test(below.line.excerpt.text)));
    const headsWeekdays =
      isPeriod(last.clause.whens[0]?.day) && [below, further].every((next) => next?.first.clause.opensWithDay);
    return isListTitle || headsTimetable || headsWeekdays || (hasColon && (below.named || below.hasDay))
      ? 'day'
      : undefined;
  }
  if (
    intent === 'label' &&
    !hasDayHeading &&
    below.hasDay &&
    !below.named &&
    !below.hasClock &&
    (isListed(further) || isTimedThing(further) || below.line.excerpt.text.endsWith(':'))
  )
    return 'title';
  if (
    index === 0 &&
    intent === 'label' &&
    !below.first.dated &&
    further &&
    IS_LIST_TITLE.test(below.last.clause.title) &&
    below.last.clause.intent === 'label'
  )
    return 'title';
  if (index === 0 && intent === 'label' && further && standsOut(noted, lines.slice(1))) return 'title';
  const startsParagraph = above?.line.paragraph !== line.paragraph;
  const headsDates =
    intent === 'label' &&
    startsParagraph &&
    !hasDayHeading &&
    below.first.dated &&
    Boolean(further?.first.dated) &&
    (text === text.toUpperCase() || (/^(?:\d|\w+\.? \d)/.test(below.line.excerpt.text) && below.named));
  return hasColon || opensList || line.role === 'title' || (isListTitle && (startsParagraph || !last.own)) || headsDates
    ? 'title'
    : undefined;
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
    const leavesList = isListed(above) && !isListed(noted);
    const isShortLived = headings.section && headings.section.kind !== 'title' && headings.section.kind !== 'day';
    if (above?.first.segment.message !== noted.first.segment.message) headings = {};
    else if (isShortLived && (isNewParagraph || leavesList)) headings = { day: headings.day };
    else if (isNewParagraph && (leavesList || /[.!?]$/.test(noted.line.excerpt.text)))
      headings = { section: headings.section };

    const { inTimetable } = noted.first.clause;
    const isAnswer = index > 0 && inTimetable?.title === '';
    if ((headings.day || isAnswer) && inTimetable?.whens.some(hasClock))
      Object.assign(noted.first, { clause: inTimetable, dated: true });
    const kind = headingKind(lines, index, headings.day !== undefined);
    for (const note of noted.notes) outline.over.set(note, headings);
    if (!kind) return;
    const heading = {
      kind,
      note: noted.last,
      when: noted.last.clause.whens.find(({ day }) => !day || (kind === 'day' && day.form !== 'past')) ?? {},
    };
    outline.isHeading.add(noted.last);
    if (kind === 'day' && !isPeriod(heading.when.day))
      headings = { section: isShortLived ? undefined : headings.section, day: heading };
    else headings = { section: heading, day: kind === 'day' || isNewParagraph ? undefined : headings.day };
  });
  return outline;
}
