import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const MIN_LINES = 4;
const MORE_LINES = 25;

interface GrowingList {
  shownCount: number;
  showMore: () => void;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/**
 * For a list that must appear at once: it draws only its first lines, and more as its end comes near.
 * With a new `subject`, it starts again from the top.
 */
export function useGrowingList(firstLines: number, subject: string): GrowingList {
  const ref = useRef<ScrollView>(null);
  const [grown, setGrown] = useState({ subject, by: 0 });
  const added = grown.subject === subject ? grown.by : 0;
  const isScrolled = useRef(false);
  useLayoutEffect(() => {
    if (isScrolled.current) ref.current?.scrollTo({ y: 0, animated: false });
  }, [subject]);

  const showMore = (): void => setGrown({ subject, by: added + MORE_LINES });
  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const { contentOffset, layoutMeasurement, contentSize } = nativeEvent;
    isScrolled.current = contentOffset.y > 0;
    if (contentOffset.y > Math.max(0, contentSize.height - 2 * layoutMeasurement.height)) showMore();
  };
  const shownCount = Math.max(MIN_LINES, Math.ceil(firstLines)) + added;
  return { shownCount, showMore, scrollProps: { ref, onScroll, scrollEventThrottle: 100 } };
}
