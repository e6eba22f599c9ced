import { create } from 'zustand';
import type { Drift } from '@/core/calendars/match-copies';
import { type LinkKind, linkKindOf } from '@/core/calendars/model';

/** The copies that were changed in their calendars, as the last reads found them. */
export const useDriftsStore = create<{ drifts: Drift[] }>(() => ({ drifts: [] }));

export const driftOf = (itemId: string): Drift | undefined =>
  useDriftsStore.getState().drifts.find((drift) => drift.itemId === itemId);

export function reportDrifts(kind: LinkKind, found: Drift[]): void {
  useDriftsStore.setState(({ drifts }) => ({
    drifts: [...drifts.filter(({ calendarId }) => linkKindOf(calendarId) !== kind), ...found],
  }));
}

export function forgetDrift(itemId: string): void {
  useDriftsStore.setState(({ drifts }) => ({ drifts: drifts.filter((drift) => drift.itemId !== itemId) }));
}
