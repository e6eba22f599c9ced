import { DEFAULT_DURATION_MIN, LIMITS } from '../model/limits';
import type { ReadItem } from '../model/reading';
import { itemSchema, type Prep } from '../model/records';
import { countOf, oneLine } from '../model/text';
import { webAddressOf } from '../links/addresses';
import { type FormRepeat, repeatOn } from './form-repeat';

export type PrepLine = Pick<Prep, 'id' | 'text' | 'done'>;

/** What a form is opened on and gives back: a read item's own fields, in wall-clock time. */
export type FormFields = Pick<
  ReadItem,
  | 'title'
  | 'kind'
  | 'date'
  | 'start'
  | 'durationMin'
  | 'isDeadline'
  | 'allDay'
  | 'span'
  | 'repeat'
  | 'place'
  | 'link'
  | 'notes'
>;

/** The fields that the editor and the preview share, as typed. */
export interface ItemForm extends Pick<FormFields, 'title' | 'kind' | 'date' | 'start' | 'allDay'> {
  duration: string;
  /** Counts only while `canBeDeadline`. */
  isDeadline: boolean;
  /** A span's arrival is `start`. */
  span: Omit<NonNullable<FormFields['span']>, 'arrival'> | null;
  repeat: FormRepeat | null;
  place: string;
  link: string;
  notes: string;
  preps: PrepLine[];
  /** Typed but not yet added; saving adds it. */
  nextPrep: string;
}

/** In the order of the fields on the screen. */
export type FormErrors = Partial<Record<'title' | 'span' | 'duration' | 'place' | 'preps' | 'link' | 'notes', string>>;

export function formOf(fields: FormFields, preps: PrepLine[]): ItemForm {
  const { title, kind, date, span, repeat } = fields;
  return {
    title,
    kind,
    date,
    start: span ? span.arrival : fields.start,
    allDay: span ? !span.arrival && !span.leaving : fields.allDay,
    duration: String(fields.durationMin ?? DEFAULT_DURATION_MIN),
    isDeadline: Boolean(fields.isDeadline) && fields.durationMin === null,
    span: span && { lastDay: span.lastDay, leaving: span.leaving },
    repeat: repeat && { ...repeat, day: date, shownOn: date },
    place: fields.place ?? '',
    link: fields.link ?? '',
    notes: fields.notes ?? '',
    preps,
    nextPrep: '',
  };
}

function tooLong(name: string, text: string, maxChars: number): string | undefined {
  if (text.length <= maxChars) return undefined;
  return `Keep ${name} to ${countOf(maxChars, 'character')}; it has ${text.length.toLocaleString('en')}.`;
}

export function minutesOf({ duration }: Pick<ItemForm, 'duration'>): number | null {
  return itemSchema.shape.durationMin.safeParse(Number(duration)).data ?? null;
}

export const canBeDeadline = ({ kind, start, allDay, span }: ItemForm): boolean =>
  kind === 'task' && start !== null && !allDay && !span;

export const isDueOnly = (form: ItemForm): boolean => form.isDeadline && canBeDeadline(form);

export function errorsIn(form: ItemForm): FormErrors {
  const { title, date, allDay, span, place, notes } = fieldsOf(form);
  const errors = {
    title: title ? tooLong('the title', title, LIMITS.titleChars) : 'Give it a title.',
    span: span && span.lastDay < date && 'It can’t end before it starts.',
    duration:
      !allDay &&
      !isDueOnly(form) &&
      !minutesOf(form) &&
      `Enter whole minutes, from ${LIMITS.minDurationMin} to ${LIMITS.maxDurationMin}.`,
    place: place && tooLong('the place', place, LIMITS.placeChars),
    preps: prepLinesOf(form, String)
      .map(({ text }) => tooLong('a prep task', text, LIMITS.prepChars))
      .find(Boolean),
    link: form.link.trim() && !webAddressOf(form.link) && 'Enter a web address, such as example.com/page.',
    notes: notes && tooLong('the note', notes, LIMITS.notesChars),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, error]) => error));
}

export function fieldsOf(form: ItemForm): FormFields {
  const { kind, date, span } = form;
  const allDay = form.allDay || span !== null;
  const [arrival = null, leaving = null] = form.allDay ? [] : [form.start, span?.leaving];
  const repeat = form.repeat && repeatOn(form.repeat, date);
  return {
    title: oneLine(form.title),
    kind,
    date,
    start: allDay ? null : form.start,
    durationMin: allDay || isDueOnly(form) ? null : minutesOf(form),
    ...(isDueOnly(form) && { isDeadline: true }),
    allDay,
    span: span && { lastDay: span.lastDay, arrival, leaving },
    repeat: repeat && {
      rule: repeat.rule,
      zone: repeat.zone,
      skipped: repeat.skipped,
      ...(repeat.changed && { changed: repeat.changed }),
    },
    place: oneLine(form.place) || null,
    link: webAddressOf(form.link),
    notes: form.notes.trim() || null,
  };
}

export function prepLinesOf(form: ItemForm, newId: () => string): PrepLine[] {
  return [...form.preps, { id: newId(), text: form.nextPrep, done: false }]
    .map(({ id, text, done }) => ({ id, text: oneLine(text), done }))
    .filter(({ text }) => text);
}
