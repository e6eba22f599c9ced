import type { ReactNode } from 'react';

export function CloudChoice(): ReactNode {
  return null;
}
