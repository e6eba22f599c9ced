import type { Clause } from '../clauses/read-clauses';
import { type Case, firstAnswer } from '../first-answer';
import { isPeriod } from '../mentions/when';
import { pattern, wordsOf } from '../patterns';
import type { Line } from '../structure/segment';
import { BACKGROUND_HEADING, LIST_TITLE, PREP_LABEL } from '../words/messages';
import type { Note } from './notes';

export type HeadingKind = 'day' | 'title' | 'prep' | 'background';

export interface NotedLine {
  line: Line;
  first: Note;
  last: Note;
  notes: Note[];
  hasDay: boolean;
  hasClock: boolean;
  named: boolean;
}

/** A line that may be a heading, among its neighbours. */
interface Candidate {
  noted: NotedLine;
  /** Its last clause, which is the one that leads on to the next line. */
  clause: Clause;
  above?: NotedLine;
  below: NotedLine;
  further?: NotedLine;
  lines: NotedLine[];
  hasColon: boolean;
  opensList: boolean;
  isUnderADay: boolean;
}

const IS_LIST_TITLE = pattern`(?:^|\s)${LIST_TITLE}(?: (?:for|of|from|in|to do|this|-) .*| to do)?$`;
const IS_PREP_TITLE = pattern`\b${PREP_LABEL}\b`;
const IS_BACKGROUND = pattern`(?:^|\s)${BACKGROUND_HEADING}\W*$`;
const LISTS_TOPICS = pattern`\b(?:agenda|objectives|topics|to discuss|will (?:cover|discuss|include))\b`;
const LOOKS_BACK = pattern`\b(?:from|notes|minutes)\b`;
const OPENS_WITH_A_DATE = /^(?:\d|\w+\.? \d)/;
const MAX_TITLE_WORDS = 8;
const MAX_TITLE_CHARS = 80;

const textOf = ({ line }: NotedLine): string => line.excerpt.text;
const isListed = (noted?: NotedLine): boolean => noted?.line.role === 'entry' || noted?.line.role === 'row';
const isTimedThing = (noted?: NotedLine): boolean => Boolean(noted?.hasClock && !noted.hasDay && noted.named);
const isOnlyADay = ({ hasDay, hasClock, named }: NotedLine): boolean => hasDay && !hasClock && !named;

function isListTitle({ text, title, intent }: Clause): boolean {
  const isOrder = intent === 'task' && title.includes(' ');
  return !isOrder && IS_LIST_TITLE.test(title || text.replace(/\W+$/, '')) && wordsOf(text).length <= MAX_TITLE_WORDS;
}

/** `null` says that the line is surely no heading. */
const CASES: Case<Candidate, HeadingKind | null>[] = [
  function thingsToBring({ clause: { intent, prep, text }, hasColon, opensList }) {
    if ((hasColon || opensList) && ((intent === 'prep' && prep.length === 0) || IS_PREP_TITLE.test(text)))
      return 'prep';
  },
  // "Opening hours:", "Attendees:".
  function background({ noted, clause: { intent, text }, hasColon, opensList }) {
    if (noted.last.dated || intent === 'task' || text.length >= MAX_TITLE_CHARS) return undefined;
    if ((hasColon || opensList || intent === 'boilerplate') && IS_BACKGROUND.test(text)) return 'background';
  },
  function topicsOfAMeeting({ noted, clause, below, hasColon }) {
    if (hasColon && !below.hasClock && !noted.last.own && LISTS_TOPICS.test(clause.text)) return 'background';
  },
  function timedOrListed({ noted, hasColon, opensList }) {
    if (noted.hasClock || (isListed(noted) && !opensList && !hasColon)) return null;
  },
  // It heads what follows, unless it dates the name above it, as on a poster.
  function dayAlone({ noted, clause, above, below, hasColon, isUnderADay }) {
    if (!isOnlyADay(noted) || noted.notes.length > 1 || clause.intent !== 'label') return undefined;
    const { own } = noted.last;
    if (clause.field) return isListed(below) && isTimedThing(below) ? 'day' : null;
    if (isUnderADay || isListed(below)) return 'day';
    if (below.hasDay) return isPeriod(clause.whens[0]?.day) ? 'day' : null;
    if (!above || hasColon || isTimedThing(below) || (own && below.first.clause.intent === 'task')) return 'day';
    const isUnderName = above.named && !above.hasClock && !IS_LIST_TITLE.test(above.last.clause.title);
    const isUnderTime = !above.named && above.hasClock && above.line.paragraph === noted.line.paragraph;
    return own && (above.hasDay || !(isUnderName || isUnderTime)) ? 'day' : null;
  },
  function partOfDayAlone({ noted, clause }) {
    if (!noted.named && !noted.last.dated && clause.whens[0]?.loose?.half) return 'title';
  },
  function fieldOrGreeting({ clause }) {
    if (clause.field || (clause.leads.has('greeting') && !clause.title)) return null;
  },
  // "Agenda for Tuesday", "Away day, 18 June". The day in "Notes from Monday" governs nothing.
  function nameWithDay({ noted, clause, below, further, hasColon, opensList }) {
    if (!noted.last.dated) return undefined;
    if (isListTitle(clause)) return LOOKS_BACK.test(clause.text) ? 'title' : 'day';
    const headsTimetable = isTimedThing(below) && (opensList || (isTimedThing(further) && /^\d/.test(textOf(below))));
    const headsWeekdays =
      isPeriod(clause.whens[0]?.day) && below.first.clause.opensWithDay && further?.first.clause.opensWithDay;
    return headsTimetable || headsWeekdays || (hasColon && (below.named || below.hasDay)) ? 'day' : null;
  },
  function markedAsTitle({ noted, clause, above, hasColon, opensList }) {
    const standsApart = above?.line.paragraph !== noted.line.paragraph || !noted.last.own;
    if (hasColon || opensList || noted.line.role === 'title' || (standsApart && isListTitle(clause))) return 'title';
  },
  function noBareName({ clause, further, isUnderADay }) {
    if (clause.intent !== 'label' || !further || isUnderADay) return null;
  },
  function overADayHeading({ below, further }) {
    if (isOnlyADay(below) && (isListed(further) || isTimedThing(further) || textOf(below).endsWith(':')))
      return 'title';
  },
  function overDatedLines({ noted, clause: { text }, above, below, further }) {
    if (above?.line.paragraph === noted.line.paragraph || !below.first.dated || !further?.first.dated) return undefined;
    if (text === text.toUpperCase() || (below.named && OPENS_WITH_A_DATE.test(textOf(below)))) return 'title';
  },
  function firstAndUnlikeTheRest({ noted, above, below, lines }) {
    if (above) return null;
    if (!below.first.dated && below.last.clause.intent === 'label' && isListTitle(below.last.clause)) return 'title';
    if (!/^[^a-z]\S* \S/.test(textOf(noted))) return null;
    const others = lines.slice(1);
    const allMatch = (look: RegExp): boolean => others.every((other) => look.test(textOf(other)));
    const allHaveTimes = others.every(({ notes }) => notes.some(({ clause }) => clause.whens.length > 0));
    return allHaveTimes || allMatch(/^[a-z]/) || (!/[a-z]/.test(textOf(noted)) && allMatch(/[a-z]{3}/))
      ? 'title'
      : null;
  },
];

export function headingKindOf(lines: NotedLine[], index: number, isUnderADay: boolean): HeadingKind | null {
  const [above, noted, below, further] = [lines[index - 1], lines[index], lines[index + 1], lines[index + 2]];
  if (!noted || noted.line.role === 'subject' || below?.first.segment.message !== noted.first.segment.message)
    return null;
  const { clause } = noted.last;
  const hasColon = clause.text.endsWith(':');
  const opensList = isListed(below) && (!isListed(noted) || below.line.indent > noted.line.indent);
  return firstAnswer(CASES, { noted, clause, above, below, further, lines, hasColon, opensList, isUnderADay }) ?? null;
}
