import type { ReactNode } from 'react';

export function MicButton(): ReactNode {
  return null;
}
