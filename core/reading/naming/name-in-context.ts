import { isIdle } from '../clauses/intent';
import type { Note } from '../gathering/notes';
import { type Gathering, isScheduled, keyWordsOf, sharedWords } from '../gathering/thing';
import { pattern, wordsOf } from '../patterns';
import { GENERAL_EVENTS, NAMED_VENUE, namesEvent } from '../words/events';
import { HAPPENS } from '../words/verbs';
import { asTitle, lowerFirst } from './title';

export interface Name {
  title: string;
  /** The earlier note that the name was taken from. */
  namer?: Note;
}

const SAYS_LITTLE = pattern`
  ^(?:confirm(?:ed|ation)?|details?|reminder|invit(?:e|ed|ation)|upcoming|e?-?tickets?|next|summary|info(?:rmation)?)$`;
const LACKS_OBJECT = pattern`^(\S+)(?: (?:it|them|this|these|that)\b(?! [a-z]{5})(.*))?$`;
const IS_A_LONE_VERB = pattern`^${HAPPENS}$`;
const FROM_THE_VERB = pattern` ${HAPPENS}\b.*`;
const LONG_SENTENCE_WORDS = 16;

export const isGeneral = (title: string): boolean =>
  wordsOf(title).every(
    (word) => GENERAL_EVENTS.has(word.replace(/s$/, '')) || SAYS_LITTLE.test(word) || keyWordsOf(word).length === 0,
  );
const isBareName = ({ clause }: Note): boolean => clause.title !== '' && clause.intent === 'label' && !clause.agrees;
const nameIn = (note: Note): string =>
  isBareName(note) ? note.clause.title : note.clause.occasion || note.clause.title;

/** The note that best names a thing whose own clause gives only its time. */
function namerOf(note: Note, { topics, subject, outline }: Gathering): Note | undefined {
  const { section, day } = outline.over.get(note) ?? {};
  const names = topics.filter((topic) => isBareName(topic) && !isGeneral(topic.clause.title));
  const occasions = topics.filter(({ clause }) => clause.occasion).reverse();
  const isCardLine = note.clause.intent === 'label' && note.segment.message.medium !== 'chat';
  const candidates = [
    names.find(({ clause }) => clause.field === 'name'),
    names.find(
      (topic) =>
        topic === note.previous &&
        topic.clause.occasion &&
        !/,/.test(topic.clause.text) &&
        !NAMED_VENUE.test(topic.clause.title),
    ),
    names.find(
      (topic) =>
        topic.clause.occasion &&
        namesEvent(topic.clause.title.replace(NAMED_VENUE, '')) &&
        topic.segment.message === note.segment.message,
    ),
    occasions.find(
      (topic) => !isGeneral(topic.clause.occasion) && !(isBareName(topic) && NAMED_VENUE.test(topic.clause.title)),
    ),
    topics.findLast(({ clause: { leads, title } }) => title && (leads.has('proposing') || leads.has('inviting'))),
    ...[subject, day?.note, section?.note].filter(
      (heading) => heading && (heading === subject || isBareName(heading)) && !isGeneral(heading.clause.title),
    ),
    isCardLine
      ? (names.find(({ segment }) => segment.line.paragraph === note.segment.line.paragraph) ?? names[0])
      : undefined,
    occasions[0],
    names.findLast(({ segment }) => segment.line === note.segment.line),
    topics.findLast(({ clause }) => clause.title && ['plan', 'remark', 'task'].includes(clause.intent)),
    subject,
  ];
  return candidates.find(Boolean);
}

/** "Pay it" and "Submit" take their object from what was spoken of just before. */
function withObject(title: string, { topics, subject }: Gathering): string {
  const [, verb, rest = ''] = LACKS_OBJECT.exec(title) ?? [];
  const object =
    topics.findLast((topic) => topic.clause.occasion && isBareName(topic)) ??
    topics.findLast(({ clause }) => clause.title && clause.intent !== 'task' && !isIdle(clause.intent)) ??
    subject;
  return verb && object && wordsOf(object.clause.title).length <= 5
    ? asTitle(`${verb} ${lowerFirst(object.clause.title.replace(/ (?:due|ready)$/i, ''))}${rest}`)
    : title;
}

/** A thing's name, made whole from the text around it where its own clause says too little. */
export function nameFor(note: Note, gathering: Gathering): Name {
  const { title, intent, sender, isStatement, body } = note.clause;
  const { subject, topics, things } = gathering;
  const previous = things.at(-1);
  if (!title) {
    const namer = namerOf(note, gathering);
    const continuesList =
      intent === 'label' &&
      !note.clause.leads.has('opener') &&
      previous &&
      isScheduled(previous) &&
      previous.first.segment.message === note.segment.message &&
      !topics.some((topic) => topic === namer);
    return continuesList ? { title: previous.title } : { title: namer ? nameIn(namer) : '', namer };
  }
  const subjectOfPlace =
    note.clause.refersBack && /^(?:at(?! least)|in|outside) /i.test(title) ? namerOf(note, gathering) : undefined;
  if (subjectOfPlace)
    return {
      title: asTitle(`${nameIn(subjectOfPlace)} ${title.replace(/^\w+/, (word) => word.toLowerCase())}`),
      namer: subjectOfPlace,
    };
  if (intent === 'task') return { title: note.own && !/ /.test(title) ? title : withObject(title, gathering) };
  // "School closes on Friday and reopens on the 22nd."
  if (IS_A_LONE_VERB.test(title) && previous?.first.segment === note.segment)
    return { title: asTitle(`${previous.title.replace(FROM_THE_VERB, '')} ${title.toLowerCase()}`) };
  if (note.own) return { title };

  const about = sender ?? subject?.clause.title ?? '';
  if (isGeneral(title) && !isGeneral(about))
    return { title: namesEvent(about) && !sender ? about : asTitle(`${about} ${title.toLowerCase()}`) };
  // "Ceremony", under the subject "Your citizenship ceremony".
  if (!sender && wordsOf(about).length <= 4 && about.toLowerCase().endsWith(` ${title.toLowerCase()}`))
    return { title: about };
  const topic = topics.findLast(
    ({ clause }) =>
      clause.occasion && !isGeneral(clause.occasion) && clause.intent !== 'past' && clause.intent !== 'smallTalk',
  );
  const isUnsure =
    isStatement &&
    (!namesEvent(title) || isGeneral(title) || (topic === subject && wordsOf(body).length > LONG_SENTENCE_WORDS));
  if (!topic || !isUnsure || sharedWords(nameIn(topic), title) > 0) return { title };
  if (isGeneral(title)) return { title: nameIn(topic), namer: topic };
  const both = `${nameIn(topic)}: ${lowerFirst(title)}`;
  return wordsOf(both).length <= 7
    ? { title: asTitle(both), namer: topic }
    : topic === subject
      ? { title: nameIn(topic), namer: topic }
      : { title };
}
