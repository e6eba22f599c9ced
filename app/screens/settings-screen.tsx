import type { ReactNode } from 'react';
import { Page } from '@/components/ui/page';
import { Screen } from '@/components/ui/screen';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <Page />
    </Screen>
  );
}
