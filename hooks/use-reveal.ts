import { createContext, type RefObject, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { SPACE } from '@/constants/theme';

type Reveal = (view: View) => void;

export const RevealContext = createContext<Reveal | null>(null);

interface Revealing {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  /** Scrolls just far enough to show the end of something that has opened, without losing its start. */
  reveal: Reveal;
}

export function useReveal(): Revealing {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const reveal: Reveal = (view) =>
    scrollRef.current?.getNativeScrollRef()?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      view.measureInWindow((_left, shownTop, _breadth, height) => {
        if (shownTop + height <= frameTop + frameHeight && shownTop >= frameTop) return;
        const scrollTo = (_: number, top: number): void =>
          scrollRef.current?.scrollTo({ y: top + Math.min(0, height + SPACE.xl - frameHeight) });
        if (contentRef.current) view.measureLayout(contentRef.current, scrollTo);
      }),
    );
  return { scrollRef, contentRef, reveal };
}
