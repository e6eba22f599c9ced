import type { ReactNode } from 'react';

export function TargetCalendarField(_props: {
  value: string | null;
  onChange: (calendarId: string | null) => void;
}): ReactNode {
  return null;
}
