import type { ReactNode } from 'react';

export function SubscribeButtons(): ReactNode {
  return null;
}
