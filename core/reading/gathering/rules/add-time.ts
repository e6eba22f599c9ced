import { type Case, firstAnswer } from '../../first-answer';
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
const SAYS_IT_STARTS = pattern`\b(?:starts?|begins?|depart\w*)\b`;
const DEPARTS = pattern`\bdep(?:art\w*)?\b`;
const ARRIVES = pattern`^arriv`;
const ADMITS = pattern`\b(?:doors|gates|boarding)\b`;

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

/** The thing that a time with no name speaks of. */
function thingFor(note: Note, gathering: Gathering): Thing | undefined {
  const recent = recentThings(gathering);
  // A new offer is for the plan, not for the excuse that came just before it.
  const isExcuse = ({ first }: Thing): boolean =>
    first.segment === note.segment && /^i\b/i.test(first.clause.body) && !note.own;
  const isNewOffer = note.clause.changes || note.clause.leads.has('proposing');
  const plan = isNewOffer ? recent.find((thing) => thing.evidence >= CONVINCING && !isExcuse(thing)) : undefined;
  return (
    plan ?? recent.find((thing) => thing.evidence >= CONVINCING || thing.status === 'quoted' || isNear(thing, note))
  );
}

/** A time with no name, beside the thing that it may belong to. */
interface Pairing extends ReturnType<typeof compare> {
  thing: Thing;
  note: Note;
  gathering: Gathering;
  differs: boolean;
  isDropped: boolean;
}

type Outcome = 'ignore' | 'another thing' | ((thing: Thing, note: Note) => void);

const CASES: Case<Pairing, Outcome>[] = [
  // "If not, Friday is fine too."
  function secondChoice({ note, differs, isDropped }) {
    if (differs && !isDropped && FALLBACK.test(note.segment.excerpt.text.slice(0, 200))) return 'ignore';
  },
  function timeOfCancelledInvitation({ thing, note, day, isDropped }) {
    if (isDropped && thing.first.segment.role === 'subject' && !note.clause.changes && day !== 'different')
      return 'ignore';
  },
  // "See you next week."
  function parting({ thing, note: { clause }, day, isDropped }) {
    if (!PARTING.test(clause.text) || clause.whens.some(hasClock)) return undefined;
    if (isDropped || thing.first.clause.intent === 'task' || (day !== 'same' && thing.whens.some(hasDay)))
      return 'ignore';
  },
  function statedChange({ note }) {
    if (note.clause.changes || note.clause.whens[0]?.laterByMin) return reschedule;
  },
  function newTopic({ thing, note, gathering, differs, clock }) {
    const isTimeLine = note.clause.intent === 'label';
    if (isTimeLine && !isScheduled(thing) && gathering.topics.length > 1) return 'another thing';
    const addsNothing =
      isTimeLine && note.dated && clock !== 'same' && thing.whens.some(hasClock) && thing.whens.some(hasDay);
    if ((differs || addsNothing || !isScheduled(thing)) && hasMovedOn(thing, note, gathering)) return 'another thing';
  },
  function counterOffer({ thing, note, differs, isDropped }) {
    const { leads, text, agrees } = note.clause;
    const isReply =
      lastNoteOf(thing).segment.message !== note.segment.message || thing.first.segment.role === 'subject';
    if ((differs || isDropped) && (isReply || agrees || leads.has('proposing') || text.endsWith('?')))
      return reschedule;
  },
  // "It isn't on Wednesday, it's on Thursday."
  function afterCallingOff({ thing, note, isDropped }) {
    const { intent, whens } = note.clause;
    if (isDropped)
      return intent === 'plan' && (whens.some(hasClock) || isOnSameLine(thing, note)) ? reschedule : 'another thing';
  },
  function nextInAList({ thing, note }) {
    const areEntries = isListed(note) && isListed(thing.first) && !isOnSameLine(thing, note) && !note.clause.field;
    if (areEntries && thing.first.dated && note.segment.line.indent <= thing.first.segment.line.indent)
      return 'another thing';
  },
  function missingPart({ differs }) {
    if (!differs) return fillIn;
  },
  function secondTime({ note: { clause }, day }) {
    const isTimeLine = clause.intent === 'label' && !clause.field && /^\d/.test(clause.text);
    return day === 'different' || isTimeLine ? 'another thing' : offerOtherTime;
  },
];

/** "Make it 4", "Time: 3pm", "Friday is better": a time with no name of its own is the last thing's. */
export const addTime: Rule = (note, gathering) => {
  const { title, whens, refersBack } = note.clause;
  const [when] = whens;
  if (!when || (title && !refersBack)) return false;
  const thing = thingFor(note, gathering);
  if (!thing || (title && note.own && !isOnSameLine(thing, note))) return false;

  const { day, clock } = compare(thing, when, note.now);
  const [differs, isDropped] = [day === 'different' || clock === 'different', thing.status === 'dropped'];
  const outcome = firstAnswer(CASES, { thing, note, gathering, day, clock, differs, isDropped });
  if (typeof outcome !== 'function') return outcome === 'ignore';
  outcome(thing, note);
  if (note.dated) thing.evidence = Math.max(thing.evidence, CONVINCING);
  return true;
};
