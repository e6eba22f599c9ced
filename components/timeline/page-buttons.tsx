import type { ReactNode } from 'react';
import type { TimelineView } from '@/core/timeline/views';
import { showToday } from '@/stores/timeline-store';
import { Button, IconButton } from '../ui/button';
import { Row } from '../ui/layout';

const UNITS = { day: 'day', week: 'week', fortnight: '14 days', month: 'month' };
const UNITS_OF_SPREAD = { ...UNITS, day: 'two days', month: 'two months' };

interface Props {
  view: TimelineView;
  pageCount: number;
  onTurn: (turns: number) => void;
}

export function PageButtons({ view, pageCount, onTurn }: Props): ReactNode {
  const unit = (pageCount > 1 ? UNITS_OF_SPREAD : UNITS)[view];
  return (
    <Row>
      <IconButton repeats kind="secondary" icon="chevron-left" label={`Previous ${unit}`} onPress={() => onTurn(-1)} />
      <Button kind="secondary" label="Today" onPress={showToday} />
      <IconButton repeats kind="secondary" icon="chevron-right" label={`Next ${unit}`} onPress={() => onTurn(1)} />
    </Row>
  );
}
