import { casual } from 'chrono-node/en';
import { LIMITS } from '../model/limits';
import type { ReadingContext, ReadingResult, ReadItem, TextSpan } from '../model/reading';
import { shorten } from '../model/text';
import { minutesToClock } from '../time/clock';
import { dateToDay, dayToDate } from '../time/day';
import { dayOf } from '../time/zone';

const PIECE = /[\p{L}\p{N}][^\n;]*[^\s;]/gu;
const PREP = /,\s*((?:bring|pack|wear)\b.*)$/i;

const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export function readText(text: string, context: ReadingContext): ReadingResult {
  if (text.length > LIMITS.captureChars) return { ok: false, limit: 'captureChars' };
  const today = dayOf(context.now, context.zone);
  const items: ReadItem[] = [];
  const leftovers: TextSpan[] = [];
  for (const { 0: piece, index } of text.matchAll(PIECE)) {
    const span = { start: index, end: index + piece.length };
    const [when] = casual.parse(piece, dayToDate(today), { forwardDate: true });
    const prep = PREP.exec(piece)?.[1];
    const title = piece
      .replace(PREP, '')
      .replace(when?.text ?? '', '')
      .trim();
    if (!title) {
      leftovers.push(span);
      continue;
    }
    const start = when?.start.isCertain('hour') ? when.date() : null;
    items.push({
      title: shorten(capitalise(title), LIMITS.titleChars),
      date: when ? dateToDay(when.date()) : today,
      start: start && minutesToClock(start.getHours() * 60 + start.getMinutes()),
      durationMin: null,
      allDay: false,
      timeWords: null,
      link: null,
      prep: prep ? [shorten(capitalise(prep), LIMITS.prepChars)] : [],
      doubts: [],
      source: [span],
    });
    if (items.length > LIMITS.captureItems) return { ok: false, limit: 'captureItems' };
  }
  return { ok: true, reading: { items, leftovers } };
}

export function createReader(): typeof readText {
  return readText;
}
