import { isIdle } from '../clauses/intent';
import { stated } from '../mentions/combine-mentions';
import { hasClock, hasDay } from '../mentions/when';
import type { Note } from './notes';
import { isNear, sharedWords, type Thing } from './thing';

/** A time that gave no item may be a change to the thing before it that was not understood. */
function contests({ clause }: Note, thing: Thing): boolean {
  if (isIdle(clause.intent) || clause.intent === 'cancellation' || clause.intent === 'refusal') return false;
  return clause.changes || clause.whens.some(({ start }) => start) || sharedWords(thing.title, clause.title) > 0;
}

/** Gives things the nearby days and times that they could have taken instead, to be offered as doubts. */
export function findRivals(things: Thing[], notes: Note[]): void {
  const owners = new Map<Note, Thing>();
  for (const thing of things) for (const note of thing.notes) owners.set(note, thing);

  let last: Thing | undefined;
  let dayNote: Note | undefined;
  for (const note of notes) {
    const thing = owners.get(note);
    const { day, start } = note.clause.whens[0] ?? {};
    if (!thing && note.dated && last && isNear(last, note) && contests(note, last))
      last.rival ??= stated({ day, start });
    // In a list, each line with a day and time of its own is complete, and lends nothing to the next.
    const lendsDay =
      dayNote &&
      (!dayNote.own ||
        (!dayNote.clause.whens.some(hasClock) && dayNote === notes[0] && dayNote.clause.intent !== 'task'));
    if (thing?.first === note && lendsDay && thing.whens.some(hasClock) && !thing.whens.some(hasDay))
      thing.rival = { day: dayNote?.clause.whens[0]?.day };
    if (day && !isIdle(note.clause.intent)) dayNote = note;
    last = thing ?? last;
  }
}
