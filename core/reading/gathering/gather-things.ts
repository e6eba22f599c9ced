import type { Zone } from '../../time/zone';
import { isIdle } from '../clauses/intent';
import { hasClock } from '../mentions/when';
import { asTitle } from '../naming/title';
import { addLink, addPrep, addTime, agree, callOff, mentionAgain, type Rule } from './follow-ups';
import { outlineOf } from './headings';
import { rememberTopic, startThing } from './new-things';
import type { Note } from './notes';
import type { Gathering, Thing } from './thing';

const passOver: Rule = (note, gathering) => {
  const { isHeading, over } = gathering.outline;
  if (over.get(note)?.section?.kind === 'background' && !isHeading.has(note)) return true;
  return (isHeading.has(note) || isIdle(note.clause.intent)) && rememberTopic(note, gathering);
};

/** The first rule that can deal with a note does. */
const RULES: Rule[] = [callOff, agree, addLink, passOver, addPrep, addTime, mentionAgain, startThing, rememberTopic];

/** For a time that was agreed without a word on what it is for. */
function standInTitle({ first, whens }: Thing, senders: string[]): string {
  const asked = /\b(?:alarm|event|alert)\b/i.exec(first.clause.text)?.[0];
  if (first.clause.leads.has('noting')) return asTitle(asked ?? 'reminder');
  if (!whens.some(hasClock)) return '';
  const other = senders.find((sender) => !/^(?:me|you)$/i.test(sender));
  return other ? asTitle(`Meet ${other}`) : 'Event';
}

/** Stage 5. Follows the notes in order, and keeps the things that stand at the end. */
export function gatherThings(notes: Note[], zone: Zone): Thing[] {
  const senders = [...new Set(notes.flatMap(({ segment }) => segment.message.sender ?? []))];
  const gathering: Gathering = { things: [], topics: [], outline: outlineOf(notes), zone, speakers: senders.length };
  for (const note of notes) {
    if (note.segment.role === 'subject' && note.clause.title) gathering.subject = note;
    RULES.some((rule) => rule(note, gathering));
  }

  for (const thing of gathering.things) thing.title ||= standInTitle(thing, senders);
  const withStatus = (wanted: Thing['status']): Thing[] =>
    gathering.things.filter(({ status, title }) => status === wanted && title);
  const planned = withStatus('planned');
  return planned.length > 0 ? planned : withStatus('fallback');
}
