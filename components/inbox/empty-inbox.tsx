import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { openTab } from '@/services/navigation';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Page } from '../ui/page';

const WAY_IN = Platform.select({
  web: 'Choose a PDF, picture or calendar file below.',
  default: 'In any app, tap Share on a message, link, picture, PDF or calendar file, and choose Dayleaf.',
});

export function EmptyInbox(): ReactNode {
  return (
    <Page>
      <EmptyState
        icon="inbox"
        title="Nothing is waiting"
        detail={`${WAY_IN} Its dates wait here in pencil until you add them.`}
      >
        <Button kind="quiet" label="Go to Today" onPress={() => openTab('Today')} />
      </EmptyState>
    </Page>
  );
}
