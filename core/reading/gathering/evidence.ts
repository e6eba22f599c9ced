import { clockToMinutes } from '../../time/clock';
import { hasClock, hasDay } from '../mentions/when';
import { pattern } from '../patterns';
import { HALF_DAY } from '../resolving/clock';
import { SUBJECT } from '../words/grammar';
import { isListed, type Note } from './notes';
import { pointsFor, SETS_A_DEADLINE, SHORT_MESSAGE_CHARS } from './signs';
import type { Gathering, Thing } from './thing';

/** A thing with this much evidence is an item. */
export const CONVINCING = 3;
/** With this much, it is one only where the text gives nothing better. */
export const POSSIBLE = 1;
/** What a long message needs before its item goes unmarked. */
const BEYOND_DOUBT = 5;
/** A subject line is terse and names an occasion by its nature, so those signs count for nothing there. */
const SUBJECTS_HEAD_START = 4;

const RUNS_FOR_A_WEEK = pattern`
  \b(?:camp|club|course|class|lesson|training|conference|fair|exam|shift|rehearsal|tryout|work|closed|closure)`;
const SAYS_IT_IS_OPEN = pattern`\bopen$`;
const LEAD_IN_FOLLOWS = pattern`^,? (?:i|we|remind|don'?t|can|could|please)\b`;
const OPENS_WITH_PRONOUN = pattern`^${SUBJECT}\b`;

/** Opening hours, and what happens every day in any case. */
function isRoutine({ clause: { whens, title, isStatement } }: Note): boolean {
  return whens.some(({ day, lastDay, dayCount, repeat, end }) => {
    const isDaily = repeat?.unit === 'day' || (repeat?.weekdays?.length ?? 0) >= 5;
    if (isStatement && isDaily && !day && !lastDay && !dayCount) return true;
    return (
      (end ?? SAYS_IT_IS_OPEN.test(title)) &&
      (isDaily || (day?.form === 'weekday' && lastDay)) &&
      !RUNS_FOR_A_WEEK.test(title)
    );
  });
}

function isOver({ clause: { whens, text }, now }: Note): boolean {
  const hasPassed = whens.map(({ day, lastDay = day, repeat, loose, start, end, zone }) => {
    const last = repeat ? undefined : lastDay?.on(now.day);
    const endsAt =
      start?.exact && !end && zone === undefined ? start.minutes : loose?.half === 'am' ? HALF_DAY : Infinity;
    return (
      last && (last < now.day || (last === now.day && day?.form !== 'weekday' && endsAt < clockToMinutes(now.clock)))
    );
  });
  return whens.length > 0 && hasPassed.every(Boolean) && !SETS_A_DEADLINE.test(text);
}

/** Even the user's own words hold some that are no thing: "oh shoot, I have to…", "it's going to rain". */
function isPassingRemark(note: Note): boolean {
  const { text, body, offset, intent, occasion, isStatement, agrees } = note.clause;
  const { excerpt, line } = note.segment;
  if (note.dated || occasion || intent === 'task' || (isListed(note) && offset === 0)) return false;
  if (OPENS_WITH_PRONOUN.test(body) || (isStatement && text.endsWith('!'))) return true;

  const following = excerpt.text.slice(offset + text.length, offset + text.length + 40);
  const sharesLine =
    text.length < line.excerpt.text.length - 2 && !following.startsWith(';') && !excerpt.text.endsWith('; ', offset);
  const isInterjection =
    LEAD_IN_FOLLOWS.test(following) || (!text.includes(' ') && /^ (?!and|then)[a-z]/i.test(following));
  return sharesLine && (intent === 'remark' || agrees || /[!?]$/.test(text) || isInterjection);
}

/** "Ran the 10k this morning, 5:15 splits": with no verb or day of its own, a phrase shares its sentence's tense. */
function continuesThePast(note: Note): boolean {
  const { previous, segment, clause, messageChars } = note;
  if (previous?.segment !== segment || clause.intent !== 'label' || clause.occasion) return false;
  return (
    (!clause.whens.some(hasDay) || messageChars > SHORT_MESSAGE_CHARS || isOver(note)) &&
    (previous.clause.intent === 'past' || (previous.clause.intent === 'refusal' && !clause.whens.length))
  );
}

/** How strongly a note's words say that it is something for the reader to do or attend. */
export function evidenceFor(note: Note, gathering: Gathering): number {
  const { clause, segment, dated, own } = note;
  if (!dated && (!clause.title || segment.role === 'subject')) return clause.leads.has('noting') ? POSSIBLE : 0;
  if (clause.leads.has('noting')) return CONVINCING;
  if (continuesThePast(note)) return 0;
  if (own) return isPassingRemark(note) || (segment.role === 'row' && isOver(note)) ? POSSIBLE : CONVINCING;
  if (!dated) return pointsFor(note, gathering);
  if (isRoutine(note)) return 0;

  const points = pointsFor(note, gathering);
  const isTimed = clause.whens.some(hasClock);
  if (segment.role === 'subject') return isTimed ? CONVINCING : Math.min(points - SUBJECTS_HEAD_START, CONVINCING - 1);
  if (isOver(note)) return isTimed ? Math.min(points, POSSIBLE) : 0;
  const isExact = clause.whens.some(hasDay) && (isTimed || (segment.message.quoted && clause.occasion));
  return isExact ? Math.max(points, POSSIBLE) : points;
}

const isAmongMuchElse = ({ first }: Thing): boolean =>
  !first.own && first.messageChars > SHORT_MESSAGE_CHARS && first.segment.role !== 'subject';

/** Whether a thing is worth showing when the text gives nothing better. The longer the text, the likelier a stray date. */
export function isWorthAGuess(thing: Thing): boolean {
  return isAmongMuchElse(thing) ? thing.evidence > CONVINCING - 1 : thing.evidence >= POSSIBLE;
}

/** Whether a thing should be marked as a guess. */
export function isAGuess(thing: Thing): boolean {
  const { first, evidence, whens } = thing;
  // A day and a time set out on lines of their own, as on an invitation.
  const isSetOut =
    first.clause.intent === 'label' && !first.clause.title && whens.some(({ day, start }) => day && start);
  return (
    first.dated &&
    evidence < (isAmongMuchElse(thing) && !isSetOut && !first.clause.leads.has('noting') ? BEYOND_DOUBT : CONVINCING)
  );
}
