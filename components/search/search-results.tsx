import { type ReactNode, useState } from 'react';
import { ActivityIndicator, type NativeScrollEvent, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SPACE } from '@/constants/theme';
import { groupBy } from '@/core/model/collections';
import { countOf } from '@/core/model/text';
import { termsOf } from '@/core/search/fold';
import type { Card } from '@/core/search/catalogue';
import { search } from '@/core/search/search';
import { useCatalogue } from '@/hooks/use-catalogue';
import { useTheme } from '@/hooks/use-theme';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { ResultLine } from './result-line';

const LINE_HEIGHT = 64;

export function SearchResults({ query }: { query: string }): ReactNode {
  const { colors } = useTheme();
  const catalogue = useCatalogue();
  const terms = termsOf(query);
  if (terms.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="Find anything"
        detail="Titles, places, notes, prep and the messages they came from."
      />
    );
  }
  if (!catalogue) return <ActivityIndicator aria-label="Searching" color={colors.tint} style={styles.waiting} />;
  const found = search(catalogue, terms);
  if (found.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="Nothing found"
        detail="Try fewer or shorter words. Linked calendars are not searched."
      />
    );
  }
  return <FoundList key={terms.join(' ')} found={found} terms={terms} />;
}

/** A screenful at first, so that a keystroke draws little, and more as the end comes near. */
function FoundList({ found, terms }: { found: Card[]; terms: string[] }): ReactNode {
  const screenful = Math.ceil(useWindowDimensions().height / LINE_HEIGHT);
  const [shownCount, setShownCount] = useState(screenful);
  const hasMore = found.length > shownCount;
  const showMore = (): void => setShownCount(shownCount + 2 * screenful);
  const isNearEnd = ({ contentOffset, layoutMeasurement, contentSize }: NativeScrollEvent): boolean =>
    contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
  const sections = groupBy(found.slice(0, shownCount), ({ isPast }) => (isPast ? 'Earlier' : 'Today and later'));
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => hasMore && isNearEnd(nativeEvent) && showMore()}
    >
      <Text role="status" variant="caption" color="muted" style={styles.count}>
        {countOf(found.length, 'result')}
      </Text>
      {Array.from(sections, ([title, cards]) => (
        <Section key={title} title={title}>
          {cards.map((card) => (
            <ResultLine key={card.item.id} card={card} terms={terms} />
          ))}
        </Section>
      ))}
      {hasMore && <Button kind="quiet" label="Show more" onPress={showMore} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  waiting: { padding: SPACE.xxl },
  count: { position: 'absolute', top: SPACE.lg, right: 0 },
});
