import type { ReactNode } from 'react';
import type { Item } from '@/core/model/records';
import type { Instant } from '@/core/time/zone';
import { describeSlots } from '@/core/timeline/describe-when';
import { freeSlotsFor } from '@/core/timeline/free-slots';
import { useNow, useWording } from '@/hooks/use-clock';
import { useDiary } from '@/hooks/use-plan';
import { IconButton } from '../ui/button';
import { Chip } from '../ui/chip';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';

interface ButtonProps {
  item: Item;
  isOpen: boolean;
  onToggle: (isOpen: boolean) => void;
}

export function FindTimeButton({ item, isOpen, onToggle }: ButtonProps): ReactNode {
  return (
    <IconButton
      icon={isOpen ? 'chevron-up' : 'clock'}
      label={`Find a time for ${item.title}`}
      aria-expanded={isOpen}
      onPress={() => onToggle(!isOpen)}
    />
  );
}

/** The free times that an item could start at. */
export function FreeSlots({ item, onPick }: { item: Item; onPick: (start: Instant) => void }): ReactNode {
  const diary = useDiary();
  const wording = useWording();
  const slots = freeSlotsFor(diary, item, useNow());
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted">
        {describeSlots(slots, item, wording, diary)}
      </Text>
      <Row wrap gap="xs">
        {slots.map((slot) => (
          <Chip
            key={slot.start}
            label={wording.time(slot.start)}
            aria-label={`Move to ${wording.moment(slot.start)}`}
            onPress={() => onPick(slot.start)}
          />
        ))}
      </Row>
    </Column>
  );
}
