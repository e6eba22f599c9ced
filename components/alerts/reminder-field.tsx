import type { ReactNode } from 'react';

export function ReminderField(_props: {
  value: number | null;
  onChange: (offsetMin: number | null) => void;
  hasStart: boolean;
}): ReactNode {
  return null;
}
