import type { ReadChange } from '../../model/reading';
import type { Statement } from './statements';

const NONE_OF = /^no (.+)/i;
const FROM_THEN_ON = /\bonwards\b|\bfrom now on\b|^(?:from|starting|beginning) (?!\d+(?:[:.]\d| ?[ap]m))/i;

/** The change that a plain item is, if the plan has its thing: "No swimming" cancels a lesson, and "No school" is news. */
export function impliedChange({ item, words }: Statement): ReadChange | undefined {
  const { title, date, start, durationMin, span, repeat, source } = item;
  const change = { title, uid: null, was: {}, reach: null, becomes: {}, source };
  const calledOff = NONE_OF.exec(title)?.[1];
  if (calledOff) return { ...change, kind: 'cancelled', title: calledOff, was: { date, lastDay: span?.lastDay } };
  if (!start || !FROM_THEN_ON.test(words)) return undefined;
  return { ...change, kind: 'moved', reach: 'following', becomes: { date, start, durationMin, repeat } };
}
