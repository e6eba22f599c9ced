import { isIdle } from '../../clauses/intent';
import { CONVINCING } from '../evidence';
import { attach, isNear, isScheduled, recentThings, type Rule } from '../thing';

const MAX_TOPICS = 12;

/** "Works for me" takes up what the quoted mail proposed. */
export const agree: Rule = (note, gathering) => {
  if (!note.clause.agrees || note.dated || note.segment.message.quoted) return false;
  const things = recentThings(gathering);
  const proposals = things.filter(({ status }) => status === 'quoted');
  const proposal =
    proposals.find((thing) => isScheduled(thing) && thing.evidence >= CONVINCING) ??
    proposals.find(isScheduled) ??
    proposals[0];
  if (!proposal || things.some(({ status, evidence }) => status === 'open' && evidence >= CONVINCING)) return false;
  attach(proposal, note);
  return true;
};

/** A link on a line of its own, or under "Where:", is the last thing's. */
export const addLink: Rule = (note, { things }) => {
  const { link, intent, title, text } = note.clause;
  const thing = things.at(-1);
  if (!link || !thing || thing.link || note.dated) return false;
  const isForJoining = intent === 'detail' || /\b(?:join|zoom|link)\b/i.test(text) || (!title && !isIdle(intent));
  if (isForJoining) attach(thing, note);
  return isForJoining;
};

/** A note that gave no thing may still name one: the next, or the last if that has no name yet. */
export const rememberTopic: Rule = (note, gathering) => {
  const { title, occasion, intent, field, agrees } = note.clause;
  const last = gathering.things.at(-1);
  const name =
    intent === 'label' &&
    !agrees &&
    (occasion || note.segment.message.medium !== 'chat' || note.segment.message === last?.first.segment.message)
      ? title
      : note.fromUser && !note.own
        ? ''
        : occasion;
  const outranksName =
    field === 'name' && last && !last.first.clause.title && !last.notes.some(({ clause }) => clause.field === 'name');
  if (last && name && isNear(last, note) && (!last.title || outranksName)) {
    last.title = name;
    last.notes.push(note);
  } else if (title || occasion) gathering.topics = [...gathering.topics.slice(1 - MAX_TOPICS), note];
  return true;
};

/** Headings, courtesies, the past, and lists such as opening hours give no thing. */
export const passOver: Rule = (note, gathering) => {
  const { isHeading, over } = gathering.outline;
  if (isHeading.has(note)) return rememberTopic(note, gathering);
  if (over.get(note)?.section?.kind === 'background') return true;
  // A month's name that heads nothing is someone's name: "Jan", "April".
  if (note.clause.whens[0]?.day?.form === 'month') return true;
  const isOwnEntry =
    note.own &&
    note.segment.role === 'entry' &&
    note.clause.offset === 0 &&
    note.clause.intent !== 'detail' &&
    !(note.clause.intent === 'past' && note.dated);
  return isIdle(note.clause.intent) && !isOwnEntry && rememberTopic(note, gathering);
};
