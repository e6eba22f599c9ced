import type { Countdown } from '@/core/alerts/countdowns';
import type { Reminder } from '@/core/alerts/reminders';
import type { Settings } from '@/core/model/records';

/** With `unasked`, a request would show the system's prompt. */
export type Permission = 'granted' | 'denied' | 'unasked';

export type ItemListener = (itemId: string) => void;

/** Rings reminders, also while the app is closed. */
export interface Notifier {
  permission(): Promise<Permission>;
  requestPermission(): Promise<boolean>;
  /** Opens the place where a refused permission can be given. */
  openSettings(): Promise<void>;
  /** Replaces any reminder with the same id. */
  schedule(item: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Those that have not rung yet. */
  scheduled(): Promise<Reminder[]>;
  /** Takes those that have rung out of the tray. */
  clearDelivered(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(listener: ItemListener): void;
}

export type CountdownPlaces = Pick<Settings, 'lockCountdown' | 'liveCountdown'>;

/** Shows countdowns outside the app. */
export interface CountdownDisplay {
  /** One notification serves both places: it needs permission, and the lock screen can't have it alone. */
  isNotification: boolean;
  /** Replaces all that is shown or waiting. */
  show(countdowns: readonly Countdown[], places: CountdownPlaces): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(listener: ItemListener): void;
}

export interface AlertBindings {
  notifier?: Notifier;
  countdownDisplay?: CountdownDisplay;
}
