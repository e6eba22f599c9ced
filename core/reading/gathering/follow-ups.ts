import { isIdle } from '../clauses/intent';
import { hasClock, hasDay } from '../mentions/when';
import { prepTask } from '../naming/prep';
import { pattern } from '../patterns';
import { GENERAL_EVENTS, namesEvent } from '../words/events';
import { PREP_VERB } from '../words/verbs';
import type { Note } from './notes';
import {
  attach,
  compare,
  fillIn,
  type Gathering,
  isScheduled,
  keyWordsOf,
  lastNoteOf,
  recentThings,
  reschedule,
  sharedWords,
  type Thing,
} from './thing';

/** Deals with a note and says so, or leaves it to the next rule. */
export type Rule = (note: Note, gathering: Gathering) => boolean;

const HEADING_VERB = pattern`\b${PREP_VERB}\b`;
const PARTING = pattern`\bsee (?:you|u|ya)\b|\bseeing you\b`;
const ONLY_THE_PLACE = pattern`^(?:meet(?:ing)?(?: you| u| me| us| up)?(?: (?:at|in|outside|by|there|downstairs)\b.*)?|(?:at|in|outside) .*|(?:be|get) (?:there|here).*|arriv.*)$`;
const SAYS_IT_STARTS = pattern`\b(?:starts?|begins?)\b`;

const isChat = ({ segment }: Note): boolean => segment.message.medium === 'chat';
const sameLine = (thing: Thing, note: Note): boolean => lastNoteOf(thing).segment.line === note.segment.line;
const isListed = ({ segment }: Note): boolean => segment.role === 'entry' || segment.role === 'row';
const timeOf = (thing: Thing, note: Note, { zone }: Gathering): ReturnType<typeof compare> =>
  compare(thing, note.clause.whens[0] ?? {}, note.now, zone);

function bestNamed(title: string, things: Thing[]): Thing | undefined {
  const scores = things.map((thing) => sharedWords(thing.title, title));
  const best = Math.max(1, ...scores);
  return things[scores.indexOf(best)];
}

/** "Practice is cancelled", "sorry, can't make it". */
export const callOff: Rule = (note, gathering) => {
  const { intent, title, occasion, whens } = note.clause;
  if (intent !== 'cancellation' && intent !== 'refusal') return false;
  const { sender, quoted } = note.segment.message;
  const name =
    intent === 'refusal'
      ? occasion
      : title.replace(/\b(?:cancell?ed|postponed|never ?mind|no need|scrap|cancel|forget)\b/gi, '');
  const candidates = recentThings(gathering).filter(
    (thing) => !Object.values(timeOf(thing, note, gathering)).includes('different'),
  );
  const isNamed = keyWordsOf(name).length > 0;
  const target = isNamed ? bestNamed(name, candidates) : candidates[0];
  const isBystander =
    intent === 'refusal' &&
    gathering.speakers > 2 &&
    !/^(?:me|you)$/i.test(sender ?? '') &&
    sender !== target?.first.segment.message.sender;
  if (isBystander) return true;
  if (target) target.status = 'dropped';
  // Kept by name, since the next sentence may give it a new time.
  else if (isNamed && !quoted)
    gathering.things.push({
      title: name,
      whens,
      now: note.now,
      prep: [],
      first: note,
      notes: [note],
      status: 'dropped',
    });
  return true;
};

function prepTasksIn(note: Note, { outline }: Gathering, owner: Thing): string[] {
  const { intent, prep, title, text } = note.clause;
  const section = outline.over.get(note)?.section;
  const isNested =
    note.segment.role === 'entry' &&
    isListed(owner.first) &&
    note.segment.line.indent > owner.first.segment.line.indent;
  if (intent === 'prep') return prep;
  if (note.dated && intent !== 'instruction') return [];
  if (section?.kind === 'prep')
    return [
      intent === 'task' && / (?:a|the|your) /.test(text)
        ? text
        : `${HEADING_VERB.exec(section.note.clause.text)?.[0] ?? 'Bring'} ${text}`,
    ].map(prepTask);
  const isInstruction =
    (intent === 'instruction' || /^(?:take|need) (?!out\b|.* to\b)/i.test(title)) &&
    (!note.own || sameLine(owner, note));
  const isOwnPlan = note.dated && (note.own || note.clause.whens.some(hasDay) || !owner.whens.some(hasClock));
  if (!title || !isScheduled(owner) || isOwnPlan) return [];
  return isInstruction || isNested ? [prepTask(note.dated ? text.replace(/^please |\.$/gi, '') : title)] : [];
}

/** "Bring goggles" belongs to the thing before it, unless it is a line of its own in a list or has another day. */
export const addPrep: Rule = (note, gathering) => {
  const { intent, title, whens } = note.clause;
  if (note.dated && intent !== 'prep' && intent !== 'instruction') return false;
  const candidates = recentThings(gathering).filter(
    (thing) => thing.status !== 'dropped' && timeOf(thing, note, gathering).day !== 'different',
  );
  const [latest] = candidates;
  if (!latest) return false;
  const owner =
    note.own || lastNoteOf(latest).segment === note.segment
      ? latest
      : (bestNamed(note.clause.occasion, candidates) ??
        candidates.find(({ first }) => first.clause.intent !== 'task') ??
        latest);
  const isInList =
    gathering.outline.over.get(note)?.section?.kind !== 'prep' &&
    note.segment.line.indent <= owner.first.segment.line.indent &&
    isListed(note) &&
    isListed(owner.first);
  const standsAlone =
    note.own &&
    !sameLine(owner, note) &&
    (isInList || !isScheduled(owner) || (/^pack\b/i.test(title) && !owner.whens.some(hasClock)));
  const hasOwnTime =
    note.dated &&
    (note.own ||
      !isScheduled(owner) ||
      (intent === 'prep' && whens.some(hasClock) && timeOf(owner, note, gathering).clock !== 'same'));
  if (standsAlone || hasOwnTime || /^pack (?:for|up)\b/i.test(title)) return false;
  const tasks = prepTasksIn(note, gathering, owner);
  if (tasks.length === 0) return false;
  owner.prep.push(...tasks);
  attach(owner, note);
  return true;
};

/** "Make it 4", "Time: 3pm", "Friday is better": a time with no name of its own is the last thing's. */
export const addTime: Rule = (note, gathering) => {
  const { title, whens, changes, text, field, intent, leads } = note.clause;
  const thing = gathering.things.at(-1);
  if (!thing || whens.length === 0 || (title && !(ONLY_THE_PLACE.test(title) && (!note.own || sameLine(thing, note)))))
    return false;
  const { day, clock } = timeOf(thing, note, gathering);
  const differs = day === 'different' || clock === 'different';
  const isReply = lastNoteOf(thing).segment.message !== note.segment.message;
  const isCounterOffer = leads.has('proposing') || text.endsWith('?') || note.clause.agrees;
  const hasNewTopic =
    isScheduled(thing) &&
    gathering.topics.some(
      ({ clause }) =>
        (clause.intent === 'label' && intent === 'label' && !isChat(note)) ||
        (clause.occasion && clause.intent !== 'past' && !changes && !sharedWords(clause.occasion, thing.title)),
    );
  const isOnlyParting = PARTING.test(text) && !whens.some(hasClock);

  if (isOnlyParting && (differs || thing.status === 'dropped')) return true;
  if (
    thing.status === 'dropped' &&
    !changes &&
    !isReply &&
    !isCounterOffer &&
    (intent === 'label' || !whens.some(hasClock))
  )
    return false;
  if (
    hasNewTopic &&
    !changes &&
    (differs || (thing.whens.some(hasClock) && thing.whens.some(hasDay) && intent === 'label'))
  )
    return false;
  if (
    changes ||
    thing.status === 'dropped' ||
    ((isReply || isCounterOffer || thing.first.segment.role === 'subject') && differs)
  )
    reschedule(thing, note);
  else if (
    !differs &&
    !(
      isListed(note) &&
      isListed(thing.first) &&
      !field &&
      isScheduled(thing) &&
      note.segment.line.indent <= thing.first.segment.line.indent &&
      thing.first.clause.title
    )
  )
    fillIn(thing, note);
  else if (day === 'different' || (intent === 'label' && !field && /^\d/.test(text)))
    return intent !== 'label' && !whens.some(hasClock);
  else offerOtherTime(thing, note);
  return true;
};

/** "Doors 6.30" and "starts at 7" are one thing with two times: the start is taken, and the other offered. */
function offerOtherTime(thing: Thing, note: Note): void {
  const [[old], [other]] = [thing.whens, note.clause.whens];
  const takesOver =
    SAYS_IT_STARTS.test(note.clause.text) &&
    /\b(?:doors|gates|arriv)/i.test(thing.notes.find(({ clause }) => clause.whens.some(hasClock))?.clause.text ?? '');
  if (takesOver) reschedule(thing, note);
  else attach(thing, note);
  thing.whens = thing.whens.map((when) => ({ ...when, alternative: { start: (takesOver ? old : other)?.start } }));
}

/** A message often speaks twice of one thing, and a change names the thing that it changes. */
export const mentionAgain: Rule = (note, gathering) => {
  const { title, changes, former, intent, occasion } = note.clause;
  if (!title || (note.own && !changes) || note.segment.role === 'row') return false;
  const things = recentThings(gathering).filter((thing) => !(isListed(note) && isListed(thing.first)));
  const words = keyWordsOf(title);
  const isSameKind = ({ first }: Thing): boolean =>
    (first.clause.intent === 'task') === (intent === 'task') || first.segment.role === 'subject';

  const changed =
    changes &&
    note.dated &&
    (bestNamed(title, things.filter(isSameKind)) ??
      things.find((thing) =>
        former
          ? Object.values(compare(thing, former, note.now, gathering.zone)).includes('same')
          : thing === things[0] && !occasion && intent !== 'task' && (isChat(note) || thing.status === 'dropped'),
      ));
  if (changed) {
    reschedule(changed, note);
    return true;
  }

  const same = things.find((thing) => {
    const { day, clock } = timeOf(thing, note, gathering);
    const shared = sharedWords(thing.title, title);
    const isSameName = shared > 0 && shared >= Math.min(words.length, keyWordsOf(thing.title).length);
    const isGeneral =
      GENERAL_EVENTS.has(title.split(' ', 1)[0]?.toLowerCase() ?? '') &&
      /\b(?:the|this) (?:meeting|call|event|session|appointment)\b/i.test(note.clause.text);
    if (day === 'different' || clock === 'different')
      return isSameName && isSameKind(thing) && lastNoteOf(thing).segment.message !== note.segment.message;
    if (thing.status === 'dropped') return false;
    if (clock === 'same' && (day === 'same' || shared > 0 || thing === things[0])) return true;
    return (
      isSameKind(thing) &&
      (isSameName ||
        isGeneral ||
        (thing.first.segment.role === 'subject' && (shared > 0 || day === 'same')) ||
        (shared > 0 && day === 'same' && intent !== 'task' && !/\d/.test(title)))
    );
  });
  if (!same || (!note.dated && note.clause.whens.length === 0 && intent !== 'task')) return false;
  if (!same.title || (!namesEvent(same.title) && namesEvent(title) && same.first.clause.intent !== 'task'))
    same.title = title;
  if (Object.values(timeOf(same, note, gathering)).includes('different')) reschedule(same, note);
  else fillIn(same, note);
  return true;
};

/** "Works for me" takes up what the quoted mail proposed. */
export const agree: Rule = (note, gathering) => {
  if (!note.clause.agrees || note.dated || note.segment.message.quoted) return false;
  const proposals = recentThings(gathering).filter(({ status }) => status === 'quoted');
  const proposal = proposals.find(isScheduled) ?? proposals[0];
  if (!proposal || gathering.things.some(({ status }) => status === 'planned')) return false;
  attach(proposal, note);
  return true;
};

/** A link on a line of its own, or under "Where:", is the last thing's. */
export const addLink: Rule = (note, { things }) => {
  const { link, intent, title, text } = note.clause;
  const thing = things.at(-1);
  const isForJoining = intent === 'detail' || /\b(?:join|zoom|link)\b/i.test(text) || (!title && !isIdle(intent));
  if (!link || !thing || thing.link || note.dated || !isForJoining) return false;
  attach(thing, note);
  return true;
};
