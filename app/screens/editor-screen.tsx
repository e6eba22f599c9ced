import type { ReactNode } from 'react';
import { Page } from '@/components/ui/page';
import { Screen } from '@/components/ui/screen';

export default function EditorScreen(): ReactNode {
  return (
    <Screen title="Edit">
      <Page />
    </Screen>
  );
}
