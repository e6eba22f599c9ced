import { weekdayInWeek } from '../mentions/day-rules';
import { hasClock, hasDay, type When } from '../mentions/when';
import { asTitle } from '../naming/title';
import { pattern } from '../patterns';
import { GENERAL_EVENTS, namesEvent } from '../words/events';
import { SUBJECT } from '../words/grammar';
import { startsWithTaskVerb } from '../words/verbs';
import type { Rule } from './follow-ups';
import type { Note } from './notes';
import { type Gathering, isScheduled, keyWordsOf, lastNoteOf, type Thing } from './thing';

const ABOUT_THE_WRITER = pattern`^(?:\w+,? ){0,2}(?:i|i'll|i'm|im|i've|i'd|we (?:should|hope|expect|aim|can|may)|we(?:'ll| will) (?:be )?(?:send|e-?mail|let|confirm|contact|get back|update|share|follow|in touch)\w*)\b(?!.* (?:need|want|like)\b(?! to\b))`;
const OPENS_WITH_PRONOUN = pattern`^${SUBJECT}\b`;
const HEDGED = pattern`\b(?:if|unless|should you|as (?:needed|appropriate)|when you)\b`;
const FOLLOWS_ON = pattern`^(?:and )?(?:then|after(?:wards| that)|later)\b`;
const CONFIRMS = pattern`\b(?:confirm(?:ed|ation)|details|reminder|invit(?:ed|ation)|presents)\b`;
const MAX_TOPICS = 12;

const isFromUser = ({ own, segment }: Note): boolean => own || /^(?:me|you)$/i.test(segment.message.sender ?? '');
const isGeneral = (title: string): boolean =>
  title
    .split(' ')
    .every((word) => GENERAL_EVENTS.has(word.toLowerCase()) || CONFIRMS.test(word) || keyWordsOf(word).length === 0);

function datedStatus(note: Note): Thing['status'] | undefined {
  const { intent, whens, text, occasion, leads } = note.clause;
  if (note.segment.role === 'subject')
    return occasion || whens.some(hasClock) || intent === 'task' || /\bdue\b/i.test(text) ? 'fallback' : undefined;
  if (isFromUser(note) || leads.has('noting') || leads.has('asking')) return 'planned';
  if (intent === 'remark') return leads.has('announcing') || leads.has('proposing') ? 'planned' : undefined;
  return ABOUT_THE_WRITER.test(text) && !whens.some(hasClock) ? (occasion ? 'fallback' : undefined) : 'planned';
}

function undatedStatus(note: Note, { outline }: Gathering): Thing['status'] | undefined {
  const { intent, text, leads, title, agrees } = note.clause;
  const { role, message } = note.segment;
  if (role === 'subject' || !title) return undefined;
  if (leads.has('noting')) return 'planned';
  if (note.own)
    return intent === 'remark' && role !== 'entry' && OPENS_WITH_PRONOUN.test(text) ? 'fallback' : 'planned';
  if (outline.over.get(note)?.day && (role === 'entry' || intent === 'task')) return 'planned';
  if ((intent !== 'task' && intent !== 'prep') || keyWordsOf(title).length < 2 || (agrees && !leads.has('asking')))
    return undefined;
  if (leads.has('resolving') && !isFromUser(note)) return message.medium === 'note' ? 'planned' : undefined;
  if (!startsWithTaskVerb(title))
    return leads.has('asking') && !HEDGED.test(text) && !/^let\b/i.test(title) ? 'fallback' : undefined;
  if (HEDGED.test(text) && !/^\W*(?:can|could)|chance/i.test(text)) return undefined;
  return leads.has('asking') || role === 'entry' ? 'planned' : 'fallback';
}

/** The note that best names a thing whose own clause gives only its time. */
function namingNote(note: Note, { topics, subject, outline }: Gathering): Note | undefined {
  const labels = topics.filter(
    ({ clause }) => clause.title && (clause.intent === 'label' || clause.intent === 'task') && !clause.agrees,
  );
  const specific = labels.filter(({ clause }) => !isGeneral(clause.title));
  const told = topics.filter(({ clause }) => clause.occasion).reverse();
  const { section, day } = outline.over.get(note) ?? {};
  return (
    labels.find(({ clause }) => clause.field === 'name') ??
    specific.find(({ clause }) => clause.occasion) ??
    told.find(({ clause }) => !isGeneral(clause.occasion)) ??
    (subject && !isGeneral(subject.clause.title) ? subject : undefined) ??
    [day?.note, section?.note].find(
      (heading) => heading?.clause.title && heading.clause.intent === 'label' && !isGeneral(heading.clause.title),
    ) ??
    (note.clause.intent === 'label' && note.segment.message.medium !== 'chat'
      ? (specific.find(({ segment }) => segment.line.paragraph === note.segment.line.paragraph) ?? specific[0])
      : undefined) ??
    told[0] ??
    subject
  );
}

const nameIn = ({ clause }: Note): string =>
  clause.intent === 'label' || clause.intent === 'task' ? clause.title : clause.occasion || clause.title;

/** A heading's day and zone hold for the lines under it, and a sentence's day for its later timed things. */
function withContext(when: When, note: Note, { outline, things }: Gathering): When {
  const { section, day: dayHeading } = outline.over.get(note) ?? {};
  const previous = things.at(-1);
  const before = previous && lastNoteOf(previous);
  const isSameSentence = before?.segment === note.segment;
  const leadsWithDay = isSameSentence && previous?.notes[0]?.clause.opensWithTime;
  const followsOn =
    before?.segment.message === note.segment.message &&
    previous?.status !== 'dropped' &&
    (!note.own || note.segment.role === 'row' || FOLLOWS_ON.test(note.clause.text));
  const governs =
    leadsWithDay ||
    ((isSameSentence || (followsOn && !dayHeading)) &&
      (Boolean(when.start ?? when.loose?.half) || FOLLOWS_ON.test(note.clause.text)));
  const governing = (governs ? previous?.whens.at(-1) : undefined) ?? dayHeading?.when ?? section?.when ?? {};

  const inherits = !hasDay(when) && when.minutesFromNow === undefined;
  const placed: When = inherits
    ? {
        ...when,
        day: governing.day,
        inheritsDay: true,
        ...(!governs && { repeat: governing.repeat, loose: when.loose ?? governing.loose }),
      }
    : { ...when };
  const week = section?.when.day;
  if (placed.day?.form === 'weekday' && placed.day.weekday && week?.form === 'week')
    placed.day = weekdayInWeek(placed.day.weekday, week);
  placed.zone ??= dayHeading?.when.zone ?? section?.when.zone;
  return Object.fromEntries(Object.entries(placed).filter(([, part]) => part !== undefined));
}

/** The lines around a name and its date, as on a poster or a ticket, are its details and not things of their own. */
function dropDetailLines({ things, topics }: Gathering): void {
  for (let last = things.at(-1); last && topics.includes(last.first); last = things.at(-1)) things.pop();
}

export const startThing: Rule = (note, gathering) => {
  const { clause, segment } = note;
  const { things, outline } = gathering;
  const previous = things.at(-1);
  const isDetailLine =
    !note.dated &&
    clause.intent === 'label' &&
    previous &&
    !previous.first.clause.title &&
    previous.first.segment.line.paragraph === segment.line.paragraph &&
    segment.role !== 'entry';
  const status = note.dated ? datedStatus(note) : isDetailLine ? undefined : undatedStatus(note, gathering);
  if (!status) return false;

  const namer = clause.title ? undefined : namingNote(note, gathering);
  const continuesList =
    !clause.title &&
    previous &&
    isScheduled(previous) &&
    !gathering.topics.some((topic) => topic === namer) &&
    previous.first.segment.message === segment.message;
  let title = clause.title || (continuesList ? previous.title : namer ? nameIn(namer) : '');
  const isBareDay = !clause.title && !clause.whens.some(hasClock) && !clause.leads.has('noting');
  if (isBareDay && clause.intent !== 'label' && (!title || /\bsee (?:you|u|ya)\b/i.test(clause.text))) return false;
  if (title && isGeneral(title)) {
    const about = clause.sender ?? gathering.subject?.clause.title ?? '';
    if (!isGeneral(about))
      title = namesEvent(about) && !clause.sender ? about : asTitle(`${about} ${title.toLowerCase()}`);
  }

  const whens = (clause.whens.length > 0 ? clause.whens : [{}]).map((when) =>
    withContext(
      { ...(clause.former && (hasClock(when) ? { day: clause.former.day } : clause.former)), ...when },
      note,
      gathering,
    ),
  );
  const heading = outline.over.get(note)?.day?.note;
  if (namer) dropDetailLines(gathering);
  const isQuoted = segment.message.quoted || (segment.role === 'subject' && /^re:/i.test(clause.text));
  things.push({
    title,
    whens,
    now: note.now,
    prep: segment.role === 'row' ? [...clause.prep] : [],
    link: clause.link,
    first: note,
    notes: [
      ...(heading && whens.some(({ inheritsDay }) => inheritsDay) ? [heading] : []),
      ...(namer && !continuesList ? [namer] : []),
      note,
    ],
    status: isQuoted ? 'quoted' : status,
  });
  if (note.dated || clause.intent !== 'label' || segment.role === 'entry') gathering.topics = [];
  else rememberTopic(note, gathering);
  return true;
};

/** A note that gave no thing may still name one: the next, or the last if that has no name yet. */
export const rememberTopic: Rule = (note, gathering) => {
  const { title, occasion, intent, field, agrees } = note.clause;
  const last = gathering.things.at(-1);
  const name = intent === 'label' && !agrees && (occasion || note.segment.message.medium !== 'chat') ? title : occasion;
  if (
    last &&
    name &&
    (!last.title ||
      (field === 'name' && !last.first.clause.title && !last.notes.some(({ clause }) => clause.field === 'name')))
  ) {
    last.title = name;
    last.notes.push(note);
  } else if (title || occasion) gathering.topics = [...gathering.topics.slice(1 - MAX_TOPICS), note];
  return true;
};
