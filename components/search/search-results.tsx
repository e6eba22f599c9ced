import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SPACE } from '@/constants/theme';
import { groupBy } from '@/core/model/collections';
import { countOf } from '@/core/model/text';
import type { Card } from '@/core/search/catalogue';
import { termsOf } from '@/core/search/fold';
import { search } from '@/core/search/search';
import { useCatalogue } from '@/hooks/use-catalogue';
import { useGrowingList } from '@/hooks/use-growing-list';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Section } from '../ui/section';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';
import { ResultLine } from './result-line';

const LINE_HEIGHT = 72;

export function SearchResults({ query }: { query: string }): ReactNode {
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
  if (!catalogue) return <Spinner label="Searching" style={styles.waiting} />;
  const found = search(catalogue, terms);
  if (found.length === 0) {
    return <EmptyState icon="search" title="Nothing found" detail="Try fewer or shorter words." />;
  }
  return <FoundList found={found} terms={terms} />;
}

function FoundList({ found, terms }: { found: Card[]; terms: string[] }): ReactNode {
  const { shownCount, showMore, scrollProps } = useGrowingList(
    useWindowDimensions().height / LINE_HEIGHT,
    terms.join(' '),
  );
  const sections = groupBy(found.slice(0, shownCount), ({ isPast }) => (isPast ? 'Earlier' : 'From today'));
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag" {...scrollProps}>
      <Text role="status" variant="caption" color="muted" style={styles.count}>
        {countOf(found.length, 'result')}
      </Text>
      {Array.from(sections, ([title, cards]) => (
        <Section key={title} title={title}>
          {cards.map((card, place) => (
            <ResultLine key={place} card={card} terms={terms} />
          ))}
        </Section>
      ))}
      {found.length > shownCount && <Button kind="quiet" label="Show more" onPress={showMore} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  waiting: { padding: SPACE.xxl },
  count: { position: 'absolute', top: SPACE.lg, right: 0 },
});
