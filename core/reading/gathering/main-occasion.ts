import { hasClock, hasDay } from '../mentions/when';
import { isGeneral } from '../naming/name-in-context';
import { namesEvent } from '../words/events';
import { CONVINCING, isAGuess } from './evidence';
import { isListed, type Note } from './notes';
import { SHORT_MESSAGE_CHARS } from './signs';
import { compare, isScheduled, sharedWords, type Thing } from './thing';

/** How much less evidence than the main occasion marks a passing mention. */
const CLEAR_MARGIN = 3;

const isOccasion = ({ first, whens }: Thing): boolean =>
  !first.own &&
  first.clause.intent !== 'task' &&
  !/\b(?:due|deadline)\b/i.test(first.clause.body) &&
  whens.some((when) => hasDay(when) || hasClock(when));
const isExact = ({ whens }: Thing): boolean =>
  whens.some((when) => hasDay(when) && !when.inheritsDay && hasClock(when));
const rankOf = (thing: Thing): number =>
  thing.evidence +
  (isExact(thing) ? 2 : 0) +
  (thing.first.segment.role === 'subject' || thing.first.clause.field ? 2 * CONVINCING : 0);

function isPassingMention(thing: Thing, main: Thing): boolean {
  if (thing === main || thing.first.own || isListed(thing.first)) return false;
  if (!isOccasion(thing))
    return (
      !isScheduled(thing) &&
      (sharedWords(thing.title, main.title) > 0 || namesEvent(thing.title) || /^rsvp/i.test(thing.title))
    );
  const { day, clock } = compare(main, thing.whens[0] ?? {}, thing.now);
  if (isExact(thing))
    return (
      day === 'same' && sharedWords(thing.title, main.title) > 0 && (clock === 'same' || thing.evidence < main.evidence)
    );
  const namesAnother = namesEvent(thing.first.clause.title) && sharedWords(thing.title, main.title) === 0;
  return (
    day !== 'different' ||
    (!namesAnother && thing.evidence <= main.evidence - CLEAR_MARGIN) ||
    thing.title === main.title
  );
}

/** A mail whose subject names an occasion is about that one: the subject names it, and the rest is talk around it. */
export function focusOnSubject(things: Thing[], subject: Note | undefined): Thing[] {
  const [main] = things.filter(isOccasion).sort((left, right) => rankOf(right) - rankOf(left));
  if (!subject || !main) return things;
  const { title, occasion, isStatement } = subject.clause;
  const name = isStatement && occasion ? occasion : title;
  const isOnlyOccasion = things.filter(isOccasion).length === 1;
  const isUnclear =
    main.first.clause.isStatement &&
    (namesEvent(main.title)
      ? occasion && main.first.clause.text.length > 100
      : main.title.split(' ').length > 4 && (occasion || main.first.messageChars > SHORT_MESSAGE_CHARS));
  if (!isGeneral(name) && sharedWords(main.title, name) === 0 && isOnlyOccasion && isUnclear) {
    main.title = name;
    main.notes.push(subject);
  }
  return occasion || subject.dated || main.first.clause.field || main.title === name
    ? things.filter((thing) => !isPassingMention(thing, main))
    : things;
}

/** Beside a thing that is beyond doubt, a guess that names no occasion or deadline is only a remark. */
export function withoutSideRemarks(things: Thing[]): Thing[] {
  const isRemark = (thing: Thing): boolean => isAGuess(thing) && isOccasion(thing) && !thing.first.clause.occasion;
  return things.some((thing) => thing.first.dated && !isAGuess(thing))
    ? things.filter((thing) => !isRemark(thing))
    : things;
}

/** Under "Cancelled: Budget review", the mail's body only repeats the time that is off. */
export function isCalledOffBy(subject: Note | undefined, { title, notes }: Thing): boolean {
  return (
    subject?.clause.intent === 'cancellation' &&
    /^cancel/i.test(subject.clause.text) &&
    sharedWords(subject.clause.title, title) > 0 &&
    !notes.some(({ clause }) => clause.changes)
  );
}
