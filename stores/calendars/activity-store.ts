import { create } from 'zustand';
import type { CalendarError } from '@/core/calendars/failures';
import type { LinkKind } from '@/core/calendars/model';

export interface LinkActivity {
  task: 'linking' | 'syncing' | 'unlinking' | null;
  error: CalendarError | null;
  /** Copies that are yet to be written. */
  waiting: number;
  /** Its page is in front and shows any error, so no notice has to. */
  isInSight: boolean;
}

const IDLE: LinkActivity = { task: null, error: null, waiting: 0, isInSight: false };

export const useActivityStore = create<Record<LinkKind, LinkActivity>>(() => ({ web: IDLE, device: IDLE }));

export function reportActivity(kind: LinkKind, change: Partial<LinkActivity>): void {
  useActivityStore.setState((all) => ({ [kind]: { ...all[kind], ...change } }));
}
