import { hasClock, hasDay } from '../../mentions/when';
import { pattern } from '../../patterns';
import { CONVINCING } from '../evidence';
import { isListed, type Note } from '../notes';
import {
  attach,
  compare,
  fillIn,
  type Gathering,
  isNear,
  isOnSameLine,
  isScheduled,
  lastNoteOf,
  recentThings,
  reschedule,
  type Rule,
  sharedWords,
  type Thing,
} from '../thing';

export const PARTING = pattern`\b(?:see(?:ing)?|c|talk to|speak to) (?:you|u|ya)\b`;
const FALLBACK = pattern`^(?:if|otherwise|alternatively|or|rain date|back-?up)\b|\b(?:too|as well)\W*$`;
const SAYS_IT_STARTS = pattern`\b(?:starts?|begins?)\b`;
const DEPARTS = pattern`\bdep(?:art\w*)?\b`;
const ARRIVES = pattern`^arriv`;
const ADMITS = pattern`\b(?:doors|gates)\b`;

/** Whether the text has turned to something else since the thing was spoken of. */
function hasMovedOn(thing: Thing, note: Note, { topics }: Gathering): boolean {
  // "I have a late meeting. 6:30?" gives a reason, and then a new time for the same plan.
  if (note.clause.text.endsWith('?') && !topics.some(({ clause }) => clause.text.endsWith('?'))) return false;
  const isCardLine = note.clause.intent === 'label' && note.segment.message.medium !== 'chat';
  return topics.some(
    (topic) =>
      topic !== thing.first &&
      topic.segment.role !== 'subject' &&
      (topic.segment.message === note.segment.message || !topic.segment.message.quoted) &&
      ((isCardLine && topic.clause.intent === 'label') ||
        (topic.clause.occasion && topic.clause.intent !== 'past' && !sharedWords(topic.clause.occasion, thing.title))),
  );
}

/** "Doors 6.30" and "starts at 7" are one thing with two times: the start is taken, and the other offered. */
function offerOtherTime(thing: Thing, note: Note): void {
  const [[old], [other]] = [thing.whens, note.clause.whens];
  if (ARRIVES.test(note.clause.text) && thing.notes.some(({ clause }) => DEPARTS.test(clause.text))) {
    thing.whens = thing.whens.map((when) => ({ ...when, end: other?.start }));
    return attach(thing, note);
  }
  const takesOver = SAYS_IT_STARTS.test(note.clause.text) && thing.notes.some(({ clause }) => ADMITS.test(clause.text));
  if (takesOver) reschedule(thing, note);
  else attach(thing, note);
  thing.whens = thing.whens.map((when) => ({ ...when, alternative: { start: (takesOver ? old : other)?.start } }));
}

/** "Make it 4", "Time: 3pm", "Friday is better": a time with no name of its own is the last thing's. */
export const addTime: Rule = (note, gathering) => {
  const { title, whens, changes, text, field, intent, leads, agrees, refersBack } = note.clause;
  const [when] = whens;
  const recent = recentThings(gathering);
  // A new offer is for the plan, not for the excuse that came just before it.
  const plan =
    changes || leads.has('proposing')
      ? recent.find(
          (one) =>
            one.evidence >= CONVINCING &&
            !(one.first.segment === note.segment && /^i\b/i.test(one.first.clause.body) && !note.own),
        )
      : undefined;
  const thing =
    plan ?? recent.find((one) => one.evidence >= CONVINCING || one.status === 'quoted' || isNear(one, note));
  if (!thing || !when || (title && !(refersBack && (!note.own || isOnSameLine(thing, note))))) return false;

  const { day, clock } = compare(thing, when, note.now);
  const isDifferent = day === 'different' || clock === 'different';
  const isDropped = thing.status === 'dropped';
  const isOffer =
    leads.has('proposing') ||
    text.endsWith('?') ||
    agrees ||
    lastNoteOf(thing).segment.message !== note.segment.message ||
    thing.first.segment.role === 'subject';
  const isComplete = thing.whens.some(hasClock) && thing.whens.some(hasDay);
  const isNextEntry =
    isListed(note) &&
    isListed(thing.first) &&
    !field &&
    thing.first.dated &&
    note.segment.line.indent <= thing.first.segment.line.indent &&
    !isOnSameLine(thing, note);
  const startsCard = intent === 'label' && !isScheduled(thing) && gathering.topics.length > 1;

  if (isDifferent && !isDropped && FALLBACK.test(note.segment.excerpt.text.slice(0, 200))) return true;
  if (isDropped && thing.first.segment.role === 'subject' && !changes && day !== 'different') return true;
  if (
    PARTING.test(text) &&
    !hasClock(when) &&
    ((day !== 'same' && isScheduled(thing) && thing.whens.some(hasDay)) ||
      isDropped ||
      thing.first.clause.intent === 'task')
  )
    return true;
  if (
    !changes &&
    (startsCard ||
      (hasMovedOn(thing, note, gathering) &&
        (isDifferent || !isScheduled(thing) || (isComplete && intent === 'label' && clock !== 'same' && note.dated))))
  )
    return false;
  if (
    changes ||
    (isOffer && (isDifferent || isDropped)) ||
    (isDropped && intent === 'plan' && (hasClock(when) || isOnSameLine(thing, note)))
  )
    reschedule(thing, note);
  else if (isDropped || isNextEntry || day === 'different') return false;
  else if (!isDifferent) fillIn(thing, note);
  else if (intent === 'label' && !field && /^\d/.test(text)) return false;
  else offerOtherTime(thing, note);
  if (note.dated) thing.evidence = Math.max(thing.evidence, CONVINCING);
  return true;
};
