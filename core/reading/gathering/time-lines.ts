import { hasClock, hasDay } from '../mentions/when';
import type { Note } from './notes';

/** A letter for each line: Day, Time, Name, or something else. */
function shapeOf({ clause, segment }: Note): string {
  if (clause.text.length < segment.line.excerpt.text.length || clause.field || segment.role !== 'sentence') return '?';
  if (clause.title)
    return clause.whens.length === 0 && (clause.intent === 'label' || clause.intent === 'task') ? 'N' : '?';
  if (clause.whens.some(hasClock)) return clause.intent === 'label' ? 'T' : '?';
  return clause.whens.some(hasDay) ? 'D' : '?';
}

/** Two times under one day, or a text that opens with a time, show that each name stands below its time. */
const NAMES_FOLLOW_TIMES = /DTN[N?]?TN|^D?TN.*TN/;

/** A calendar's list view gives each time a line above its name. This makes one note of the two. */
export function withTimeLinesJoined(notes: Note[]): Note[] {
  if (notes.length < 4 || !notes.some(({ clause, dated }) => dated && !clause.title)) return notes;
  const shapes = notes.map(shapeOf).join('');
  if (!NAMES_FOLLOW_TIMES.test(shapes)) return notes;
  return notes.flatMap((note, index) => {
    const time = notes[index - 1];
    if (shapes.startsWith('TN', index)) return [];
    if (!time || !shapes.startsWith('TN', index - 1)) return note;
    const span = { start: time.span.start, end: note.span.end };
    return { ...note, span, dated: true, clause: { ...note.clause, whens: time.clause.whens } };
  });
}
