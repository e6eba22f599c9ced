import type { Timing } from '../model/item';
import { DEFAULT_DURATION_MIN, LIMITS } from '../model/limits';
import { itemSchema, type Prep } from '../model/records';
import { oneLine } from '../model/text';

export type PrepLine = Pick<Prep, 'id' | 'text' | 'done'>;

/** The fields that the editor and the preview share, as typed. */
export interface ItemForm extends Omit<Timing, 'durationMin'> {
  title: string;
  duration: string;
  preps: PrepLine[];
  /** Typed but not yet added; saving adds it. */
  nextPrep: string;
}

export type FormErrors = Partial<Record<'title' | 'duration' | 'preps', string>>;

export function formOf(title: string, { date, start, durationMin, allDay }: Timing, preps: PrepLine[]): ItemForm {
  return { title, date, start, allDay, duration: String(durationMin ?? DEFAULT_DURATION_MIN), preps, nextPrep: '' };
}

export function errorsIn(form: ItemForm): FormErrors {
  const errors: FormErrors = {};
  const title = oneLine(form.title);
  if (!title) errors.title = 'Give it a title.';
  if (title.length > LIMITS.titleChars)
    errors.title = `Keep the title to ${LIMITS.titleChars} characters; it has ${title.length}.`;
  if (!form.allDay && !itemSchema.shape.durationMin.safeParse(Number(form.duration)).success) {
    errors.duration = `Enter whole minutes, from ${LIMITS.minDurationMin} to ${LIMITS.maxDurationMin}.`;
  }
  if ([...form.preps.map(({ text }) => text), form.nextPrep].some((text) => oneLine(text).length > LIMITS.prepChars)) {
    errors.preps = `Keep each prep task to ${LIMITS.prepChars} characters.`;
  }
  return errors;
}

export function timingOf({ date, start, duration, allDay }: ItemForm): Timing {
  return allDay
    ? { date, start: null, durationMin: null, allDay }
    : { date, start, durationMin: Number(duration), allDay };
}

export function prepLinesOf(form: ItemForm, newId: () => string): PrepLine[] {
  return [...form.preps, { id: newId(), text: form.nextPrep, done: false }]
    .map(({ id, text, done }) => ({ id, text: oneLine(text), done }))
    .filter(({ text }) => text);
}
