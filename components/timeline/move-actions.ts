import type { AccessibilityProps } from 'react-native';
import { DAY_MINUTES } from '@/core/time/clock';
import { dayOf, type Instant, type Zone } from '@/core/time/zone';
import { instantAt, minuteOn } from '@/core/timeline/day-clock';
import { moveItem } from '@/stores/schedule/move-item';

const MINUTES: Record<string, number> = {
  'Move 15 minutes earlier': -15,
  'Move 15 minutes later': 15,
  'Move an hour earlier': -60,
  'Move an hour later': 60,
  'Move to the day before': -DAY_MINUTES,
  'Move to the next day': DAY_MINUTES,
};

const ACTIONS = Object.keys(MINUTES).map((name) => ({ name, label: name }));

/** What a screen reader offers in place of a drag. */
export function moveActions(itemId: string, start: Instant, zone: Zone): AccessibilityProps {
  return {
    accessibilityActions: ACTIONS,
    onAccessibilityAction({ nativeEvent }) {
      const [day, minutes] = [dayOf(start, zone), MINUTES[nativeEvent.actionName]];
      if (minutes) void moveItem(itemId, instantAt(day, minuteOn(day, start, zone) + minutes, zone));
    },
  };
}
