import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useRef } from 'react';
import { type ScrollView, useWindowDimensions, type View } from 'react-native';

interface ScrollRefs {
  contentRef: RefObject<View | null>;
  lineRef: RefObject<View | null>;
}

/** Brings a line into the upper half of the screen, once for each `lineId`, when the screen is in front. */
export function useScrollToLine(scrollRef: RefObject<ScrollView | null>, lineId: string | undefined): ScrollRefs {
  const contentRef = useRef<View>(null);
  const lineRef = useRef<View>(null);
  const shownId = useRef<string>(undefined);
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  useEffect(() => {
    if (!isFocused || !contentRef.current || shownId.current === lineId) return;
    shownId.current = lineId;
    lineRef.current?.measureLayout(contentRef.current, (_, top) =>
      scrollRef.current?.scrollTo({ y: top < height * 0.7 ? 0 : top - height / 3, animated: false }),
    );
  }, [scrollRef, lineId, isFocused, height]);
  return { contentRef, lineRef };
}
