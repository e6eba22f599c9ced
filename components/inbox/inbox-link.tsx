import type { ReactNode } from 'react';

export function InboxLink(_props: { onlyWhenWaiting?: boolean }): ReactNode {
  return null;
}
