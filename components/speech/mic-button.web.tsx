import type { ReactNode } from 'react';
import { showNotice } from '@/stores/notice-store';
import { IconButton } from '../ui/button';

const WHY_NOT = 'A browser may send your voice away, so Dayleaf doesn’t listen here. Use your keyboard’s dictation.';

export function MicButton(): ReactNode {
  const explain = (): void => showNotice({ id: 'dictation', tone: 'info', isPassing: true, text: WHY_NOT });
  return <IconButton kind="secondary" icon="mic" label="Speak" onPress={explain} />;
}
