import type { ReactNode } from 'react';
import { describeFit, type Fit } from '@/core/schedule/fit';
import { Badge } from '../ui/badge';

const LOOKS = {
  fits: { icon: 'check', tone: 'done' },
  'outside-waking': { icon: 'moon', tone: 'warning' },
  conflict: { icon: 'alert-triangle', tone: 'danger' },
} as const;

export function FitBadge({ fit }: { fit: Fit }): ReactNode {
  return <Badge {...LOOKS[fit.kind]} label={describeFit(fit)} />;
}
