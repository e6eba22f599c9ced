import { create } from 'zustand';
import { forgetting, type Stop } from './features';

/** A banner at the top of every screen, until it is dismissed. */
export interface Notice {
  /** A second notice with the same id replaces the first. */
  id: string;
  text: string;
  tone: 'info' | 'warning' | 'danger';
  /** An answer to a tap, which goes when the user leaves the screen. */
  isPassing?: boolean;
  action?: { label: string; run: () => void };
  /** In place of an action: the screen where the user can mend it. */
  leadsTo?: 'Calendars';
  /** Called when it is closed by its id, as its close button does. */
  onClose?: () => void;
}

export const useNoticeStore = create<{ notices: Notice[] }>(() => ({ notices: [] }));

export const startNotices = (): Stop => forgetting(useNoticeStore);

export function showNotice(notice: Notice): void {
  useNoticeStore.setState(({ notices }) => ({ notices: [...notices.filter(({ id }) => id !== notice.id), notice] }));
}

export const isNoticeShown = (id: string): boolean =>
  useNoticeStore.getState().notices.some((notice) => notice.id === id);

export function dismissNotices(isOver: (notice: Notice) => boolean | undefined): void {
  const { notices } = useNoticeStore.getState();
  const others = notices.filter((notice) => !isOver(notice));
  if (others.length < notices.length) useNoticeStore.setState({ notices: others });
}

export function dismissNotice(id: string): void {
  const closed = useNoticeStore.getState().notices.find((notice) => notice.id === id);
  dismissNotices((notice) => notice === closed);
  closed?.onClose?.();
}

export function dismissPassingNotices(): void {
  dismissNotices(({ isPassing }) => isPassing);
}
