import { DEFAULT_DURATION_MIN } from '../../model/limits';
import type { ReadQuestion } from '../../model/reading';
import type { Diary } from '../../schedule/diary';
import { type Fit, fitOf } from '../../schedule/fit';
import { freeWithin, wakingPeriod } from '../../schedule/gaps';
import { minutesIn, type Period } from '../../schedule/period';
import { withProposalsInked } from '../../schedule/placing';
import { MINUTE_MS, roundedUp } from '../../time/clock';
import type { TimeWording } from '../../time/time-wording';
import { dayOf, type Instant, toInstant } from '../../time/zone';
import { freeSlotsFor } from '../../timeline/free-slots';
import { type Preview, type PreviewRow, revisedPreview } from '../preview';
import { slotOf } from '../read-item';
import type { Surroundings } from '../surroundings';

/** A time that could answer "Are you free…?" */
export interface Offer {
  /** What one tap books. */
  period: Period;
  /** The whole free stretch that it begins, where the question named a part of the day. */
  gap: Period | null;
  fit: Fit | null;
}

interface Offers {
  asked: Offer[];
  /** The nearest free slots, when nothing that was asked for is free. */
  instead: Offer[];
}

export const isFree = ({ fit }: Offer): boolean => fit?.kind !== 'conflict' && fit?.kind !== 'past';

export function offersFor({ title, choices, durationMin }: ReadQuestion, diary: Diary, now: Instant): Offers {
  const minutes = durationMin ?? DEFAULT_DURATION_MIN;
  const { zone } = diary;
  const placed = (start: Instant) => ({
    id: '',
    title,
    date: dayOf(start, zone),
    start,
    durationMin: minutes,
    allDay: false,
  });
  const offerAt = (start: Instant, gap: Period | null = null): Offer => ({
    period: { start, end: start + minutes * MINUTE_MS },
    gap,
    fit: fitOf(diary, placed(start), now),
  });
  const asked = choices.flatMap(({ date, start, until }) => {
    const from = toInstant(date, start, zone);
    if (!until) return offerAt(from);
    const waking = wakingPeriod(diary, date);
    const within = {
      start: Math.max(from, waking.start, roundedUp(now, 15)),
      end: until > start ? Math.min(toInstant(date, until, zone), waking.end) : waking.end,
    };
    return freeWithin(withProposalsInked(diary), within)
      .filter((gap) => minutesIn(gap) >= minutes)
      .map((gap) => offerAt(gap.start, gap));
  });
  const [first] = choices;
  const nearest =
    first && !asked.some(isFree) ? freeSlotsFor(diary, placed(toInstant(first.date, first.start, zone)), now) : [];
  return { asked, instead: nearest.map(({ start }) => offerAt(start)) };
}

const MAX_STARTS = 3;
const HOUR_MS = 60 * MINUTE_MS;

/** Where in its gap an offer can be booked: at once, or a whole number of hours later. */
export function startsOf({ period, gap }: Offer): Instant[] {
  const spareHours = Math.floor(((gap ?? period).end - period.end) / HOUR_MS);
  const count = Math.min(MAX_STARTS, spareHours + 1);
  const step = Math.max(1, Math.floor(spareHours / (MAX_STARTS - 1))) * HOUR_MS;
  return Array.from({ length: count }, (_, index) => period.start + index * step);
}

/** It says when the user is free, and never what they are busy with. */
export function replyOf({ asked, instead }: Offers, wording: TimeWording, zone: string): string {
  const list = (offers: Offer[]): string =>
    offers
      .map(({ period, gap }, index) => {
        const day = dayOf(period.start, zone);
        const isNewDay = index === 0 || day !== dayOf(offers[index - 1]?.period.start ?? 0, zone);
        return `${isNewDay ? `${wording.date(day)} ` : ''}${gap ? wording.period(gap) : `at ${wording.time(period.start)}`}`;
      })
      .join(' or ');
  if (asked.some(isFree)) return `I’m free ${list(asked.filter(isFree))}.`;
  return `Sorry, I can’t make that.${instead.length > 0 ? ` How about ${list(instead)}?` : ''}`;
}

/** The preview that books a question's slot, and does nothing else. */
export function bookingOf(preview: Preview, question: PreviewRow, start: Instant, surroundings: Surroundings): Preview {
  const patch = slotOf({ date: question.item.date, start }, preview.diary.zone);
  const alone = { ...preview, rows: [], questions: [question] };
  const { questions } = revisedPreview(alone, [[question.anchor, { patch, included: true }]], surroundings);
  return {
    ...preview,
    rows: questions.map((row) => ({ ...row, match: { ...row.match, question: undefined, standing: 'item' } })),
    questions: [],
  };
}
