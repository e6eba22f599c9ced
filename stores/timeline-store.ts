import { create } from 'zustand';
import type { Thing } from '@/core/timeline/things';
import { dayAfterTurns, type TimelineView } from '@/core/timeline/views';
import type { Day } from '@/core/time/day';
import { useClockStore } from './clock-store';
import { forgetting, inOrder, type Stop } from './features';

interface TimelineState {
  view: TimelineView;
  /** Null is today, and so rolls over at midnight. */
  day: Day | null;
  /** Counts jumps to a day, so that a jump to the open page scrolls it afresh. */
  jumps: number;
  /** The day that the block in hand would land on. */
  dropDay: Day | null;
  /** What a tap on a crowded spot may have meant. */
  crowd: { day: Day; things: readonly Thing[] } | null;
}

/** Where the diary lies open. */
export const useTimelineStore = create<TimelineState>(() => ({
  view: 'day',
  day: null,
  jumps: 0,
  dropDay: null,
  crowd: null,
}));

export function startTimeline(): Stop {
  // A page that today catches up with follows today from then on.
  const unsubscribe = useClockStore.subscribe(({ today }, before) => {
    const { day } = useTimelineStore.getState();
    if (day !== null && before.today < day && day <= today) useTimelineStore.setState({ day: null });
  });
  return inOrder(unsubscribe, forgetting(useTimelineStore));
}

const unlessToday = (day: Day): Day | null => (day === useClockStore.getState().today ? null : day);

export function showView(view: TimelineView): void {
  useTimelineStore.setState({ view });
}

export function showDay(day: Day): void {
  useTimelineStore.setState(({ jumps }) => ({ view: 'day', day: unlessToday(day), jumps: jumps + 1 }));
}

export function showToday(): void {
  useTimelineStore.setState(({ jumps }) => ({ day: null, jumps: jumps + 1 }));
}

export function showDropDay(dropDay: Day | null): void {
  useTimelineStore.setState({ dropDay });
}

export function showCrowd(crowd: TimelineState['crowd']): void {
  useTimelineStore.setState({ crowd });
}

export function turnPage(turns: number, pageCount: number): void {
  useTimelineStore.setState(({ view, day }) => ({
    day: unlessToday(dayAfterTurns(view, day ?? useClockStore.getState().today, turns, pageCount)),
  }));
}
