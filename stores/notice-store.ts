import { create } from 'zustand';

/** A banner at the top of every screen, until it is dismissed. */
export interface Notice {
  /** A second notice with the same id replaces the first. */
  id: string;
  text: string;
  tone: 'info' | 'warning' | 'danger';
  action?: { label: string; run: () => void };
}

export const useNoticeStore = create<{ notices: Notice[] }>(() => ({ notices: [] }));

export function showNotice(notice: Notice): void {
  useNoticeStore.setState(({ notices }) => ({ notices: [...notices.filter(({ id }) => id !== notice.id), notice] }));
}

export function dismissNotice(id: string): void {
  const { notices } = useNoticeStore.getState();
  const others = notices.filter((notice) => notice.id !== id);
  if (others.length < notices.length) useNoticeStore.setState({ notices: others });
}
