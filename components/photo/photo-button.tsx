import type { ReactNode } from 'react';

export function PhotoButton(): ReactNode {
  return null;
}
