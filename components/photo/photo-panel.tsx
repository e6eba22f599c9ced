import type { ReactNode } from 'react';

export function PhotoPanel(): ReactNode {
  return null;
}
