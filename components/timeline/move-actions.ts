import type { AccessibilityProps } from 'react-native';
import type { Item } from '@/core/model/records';
import { DAY_MINUTES } from '@/core/time/clock';
import { shiftDay } from '@/core/time/day';
import { dayOf, type Zone } from '@/core/time/zone';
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
const DAY_ACTIONS = ACTIONS.filter(({ name }) => name.includes('day'));

/** What a screen reader offers in place of a drag. */
export function moveActions({ id, date, start }: Item, zone: Zone): AccessibilityProps {
  return {
    accessibilityActions: start === null ? DAY_ACTIONS : ACTIONS,
    onAccessibilityAction({ nativeEvent }) {
      const minutes = MINUTES[nativeEvent.actionName];
      if (!minutes) return;
      if (start === null) return void moveItem(id, shiftDay(date, minutes / DAY_MINUTES));
      const day = dayOf(start, zone);
      void moveItem(id, instantAt(day, minuteOn(day, start, zone) + minutes, zone));
    },
  };
}
