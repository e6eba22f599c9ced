import { asTitle } from '../naming/title';
import { CONVINCING, isWorthAGuess } from './evidence';
import { outlineOf } from './headings';
import { focusOnSubject, isCalledOffBy, withoutSideRemarks } from './main-occasion';
import type { Note } from './notes';
import { addPrep } from './rules/add-prep';
import { addTime } from './rules/add-time';
import { answerProposal } from './rules/answer-proposal';
import { addLink, agree, passOver, rememberTopic } from './rules/asides';
import { callOff } from './rules/call-off';
import { mentionAgain } from './rules/mention-again';
import { startThing } from './rules/start-thing';
import type { Gathering, Rule, Thing } from './thing';

/** The first rule that can deal with a note does. */
const RULES: Rule[] = [
  callOff,
  agree,
  addLink,
  passOver,
  addPrep,
  addTime,
  mentionAgain,
  answerProposal,
  startThing,
  rememberTopic,
];

/** For a time that was agreed without a word on what it is for. */
function standInTitle({ first, whens }: Thing, otherPerson?: string): string {
  if (first.clause.leads.has('noting'))
    return asTitle(/\b(?:alarm|event|entry|alert|notification)\b/i.exec(first.clause.text)?.[0] ?? 'reminder');
  if (!whens.some(({ start }) => start)) return '';
  if (first.segment.role === 'row') return whens.some(({ end }) => end) ? 'Shift' : 'Event';
  return otherPerson ? asTitle(`Meet ${otherPerson}`) : 'Meeting';
}

/** Stage 5. Follows the notes in order, and keeps the things that stand at the end. */
export function gatherThings(notes: Note[]): Thing[] {
  const gathering: Gathering = {
    things: [],
    topics: [],
    outline: outlineOf(notes),
    statedZone: notes.find(
      ({ clause }) => clause.whens[0]?.zone !== undefined && /\btim(?:es|ings)\b/i.test(clause.text),
    )?.clause.whens[0]?.zone,
    speakers: new Set(notes.map(({ segment }) => segment.message.sender).filter((sender) => sender !== undefined)).size,
  };
  for (const note of notes) {
    if (note.segment.role === 'subject' && note.clause.title) gathering.subject = note;
    RULES.some((rule) => rule(note, gathering));
    gathering.lastStart = note.clause.whens[0]?.start ?? gathering.lastStart;
    if (note.clause.intent !== 'past') gathering.lastDay = note.clause.whens[0]?.day ?? gathering.lastDay;
  }

  const otherPerson = notes.find((note) => note.segment.message.sender && !note.fromUser)?.segment.message.sender;
  for (const thing of gathering.things) thing.title ||= standInTitle(thing, otherPerson);
  const standing = gathering.things.filter(
    (thing) => thing.status === 'open' && thing.title && !isCalledOffBy(gathering.subject, thing),
  );
  const convincing = standing.filter(({ evidence }) => evidence >= CONVINCING);
  if (convincing.length > 0) return focusOnSubject(withoutSideRemarks(convincing), gathering.subject);
  return standing
    .filter(isWorthAGuess)
    .sort((left, right) => right.evidence - left.evidence)
    .slice(0, 1);
}
