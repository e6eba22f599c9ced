import { type ReactNode, useDeferredValue, useState } from 'react';
import { SearchResults } from '@/components/search/search-results';
import { Input } from '@/components/ui/field';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { Screen } from '@/components/ui/screen';
import { LIMITS } from '@/core/model/limits';

export default function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <Screen title="Search" scrolls={false}>
      <Page style={layout.shrink}>
        <Input
          role="searchbox"
          aria-label="Search"
          placeholder="A word or two"
          value={query}
          onChangeText={setQuery}
          maxLength={LIMITS.titleChars}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
        />
        <SearchResults query={useDeferredValue(query)} />
      </Page>
    </Screen>
  );
}
