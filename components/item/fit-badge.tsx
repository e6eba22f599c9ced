import type { ReactNode } from 'react';
import { describeFit, type Fit } from '@/core/schedule/fit';
import { Badge } from '../ui/badge';

const LOOKS = {
  fits: { icon: 'check', tone: 'done' },
  conflict: { icon: 'alert-triangle', tone: 'danger' },
  past: { icon: 'clock', tone: 'warning' },
  'outside-waking': { icon: 'moon', tone: 'warning' },
  'no-room': { icon: 'alert-triangle', tone: 'warning' },
  loading: { icon: 'calendar', tone: 'tint' },
  unreadable: { icon: 'calendar', tone: 'warning' },
} as const;

export function FitBadge({ fit }: { fit: Fit | null }): ReactNode {
  return fit && <Badge {...LOOKS[fit.kind]} label={describeFit(fit)} />;
}
