import type { ReactNode } from 'react';
import { Page } from '@/components/ui/page';
import { Screen } from '@/components/ui/screen';

export default function CaptureScreen(): ReactNode {
  return (
    <Screen>
      <Page />
    </Screen>
  );
}
