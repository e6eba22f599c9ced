import type { ReactNode } from 'react';
import { nextFreeStart, onDate, startingOn } from '@/core/editor/form-times';
import { isDueOnly } from '@/core/editor/item-form';
import { withoutItems } from '@/core/schedule/placing';
import { MINUTE_MS } from '@/core/time/clock';
import { shiftDay } from '@/core/time/day';
import { toInstant } from '@/core/time/zone';
import { useNow, useToday, useZone } from '@/hooks/use-clock';
import { showNotice } from '@/stores/notice-store';
import { currentDiary } from '@/stores/schedule/diary';
import { Chip } from '../ui/chip';
import { Row } from '../ui/layout';
import type { FormProps } from './form-props';

const HOUR_MS = 60 * MINUTE_MS;

export function QuickTimes({ form, itemId, onChange }: FormProps & { itemId?: string }): ReactNode {
  const now = useNow();
  const zone = useZone();
  const tomorrow = shiftDay(useToday(), 1);
  const { date, span, allDay } = form;
  const start = allDay ? null : form.start;

  const takeNextFree = (): void => {
    const free = nextFreeStart(withoutItems(currentDiary(), itemId ? [{ id: itemId }] : []), form, now);
    if (free) return onChange(startingOn(form, free, zone));
    const text = 'No gap in your waking hours is that long. Make it shorter, or set a time.';
    showNotice({ id: 'no-free-time', tone: 'info', isPassing: true, text });
  };

  return (
    <Row wrap gap="xs">
      <Chip label="Tomorrow" onPress={() => onChange(onDate(form, tomorrow))} />
      {!span && !allDay && !isDueOnly(form) && <Chip label="Next free" onPress={takeNextFree} />}
      {start !== null && (
        <Chip
          repeats
          label="+1 h"
          onPress={() => onChange(startingOn(form, toInstant(date, start, zone) + HOUR_MS, zone))}
        />
      )}
      {!allDay && (start ?? span?.leaving) ? (
        <Chip label="No time" onPress={() => onChange({ start: null, span: span && { ...span, leaving: null } })} />
      ) : null}
    </Row>
  );
}
