import { create } from 'zustand';
import type { SheetPicture } from '@/core/cloud/parse';
import type { Frame, Page } from '@/core/model/page';
import type { Reading } from '@/core/model/reading';

const MOST_KEPT = 12;

export interface Pictured {
  /** That of its page in the draft, and of its share. */
  id: string;
  noun: 'photo' | 'PDF';
  pictures: SheetPicture[];
  /** Where only a part is in the draft: what was there before, and where the part is. */
  cut: { whole: Page; reading: Reading | null; sheet: number; frame: Frame } | null;
}

/** The pictures that were read lately. They are never stored. */
export const usePicturesStore = create<{ all: Pictured[] }>(() => ({ all: [] }));

export const picturedAs =
  (id: string) =>
  (state: { all: Pictured[] }): Pictured | undefined =>
    state.all.find((one) => one.id === id);

export function keepPictures(pictured: Pictured): void {
  if (pictured.pictures.length === 0) return;
  usePicturesStore.setState(({ all }) => ({
    all: [pictured, ...all.filter(({ id }) => id !== pictured.id)].slice(0, MOST_KEPT),
  }));
}
