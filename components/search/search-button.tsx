import type { ReactNode } from 'react';
import { openScreen } from '@/services/navigation';
import { IconButton } from '../ui/button';

export function SearchButton({ kind }: { kind?: 'quiet' | 'secondary' }): ReactNode {
  return <IconButton icon="search" label="Search" kind={kind} onPress={() => openScreen('Search')} />;
}
