import { useEffect, useState } from 'react';
import { type Draft, isKeystroke } from '@/core/capture/draft/draft';
import { useDictationStore } from '@/stores/capture/dictation-store';
import { useDraftStore } from '@/stores/capture/draft-store';
import { showRows } from '@/stores/capture/review-store';

const SHORT = { chars: 140, lines: 3 };

const [draftStore, dictationStore] = [useDraftStore, useDictationStore];

const isLong = ({ text, pages }: Draft): boolean =>
  pages.length > 0 || text.length > SHORT.chars || text.trim().split('\n').length > SHORT.lines;

export interface Fold {
  isLong: boolean;
  isFolded: boolean;
  setIsFolded: (isFolded: boolean) => void;
}

/** A long text that arrives whole folds away, so that its rows take the screen. One that is typed or spoken doesn't. */
export function useFold(): Fold {
  const [isFolded, setIsFolded] = useState(() => isLong(draftStore.getState()));
  useEffect(
    () =>
      draftStore.subscribe((next, last) => {
        if (next.text === last.text || (next.text && next.pages.length <= last.pages.length && isKeystroke(last, next)))
          return;
        setIsFolded(isLong(next) && dictationStore.getState().stage !== 'listening');
        showRows();
      }),
    [],
  );
  return { isLong: useDraftStore(isLong), isFolded, setIsFolded };
}
