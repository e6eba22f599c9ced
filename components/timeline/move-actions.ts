import type { AccessibilityProps } from 'react-native';
import { MINUTE_MS } from '@/core/time/clock';
import { shiftDay } from '@/core/time/day';
import { type Instant, toInstant, toWallTime } from '@/core/time/zone';
import { useClockStore } from '@/stores/clock-store';
import { moveItem } from '@/stores/plan/move-item';

type Move = (start: Instant) => Instant;

function byMinutes(minutes: number): Move {
  return (start) => start + minutes * MINUTE_MS;
}

function byDays(days: number): Move {
  return (start) => {
    const { zone } = useClockStore.getState();
    const { day, clock } = toWallTime(start, zone);
    return toInstant(shiftDay(day, days), clock, zone);
  };
}

const MOVES: Record<string, Move> = {
  'Move 15 minutes earlier': byMinutes(-15),
  'Move 15 minutes later': byMinutes(15),
  'Move an hour earlier': byMinutes(-60),
  'Move an hour later': byMinutes(60),
  'Move to the day before': byDays(-1),
  'Move to the next day': byDays(1),
};

const ACTIONS = Object.keys(MOVES).map((name) => ({ name, label: name }));

/** What a screen reader offers in place of a drag. */
export function moveActions(itemId: string, start: Instant): AccessibilityProps {
  return {
    accessibilityActions: ACTIONS,
    onAccessibilityAction({ nativeEvent }) {
      const move = MOVES[nativeEvent.actionName];
      if (move) void moveItem(itemId, move(start));
    },
  };
}
