import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { dayOfItem } from '@/core/model/item';
import type { Item } from '@/core/model/records';
import { freeSlotsFor } from '@/core/timeline/free-slots';
import { dayOf, type Instant } from '@/core/time/zone';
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
  if (!slots[0]) {
    return (
      <Text variant="small" color="muted">
        No gap in these two weeks is long enough. Open it to change its length or day.
      </Text>
    );
  }
  const day = dayOf(slots[0].start, diary.zone);
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted">
        {day === dayOfItem(item, diary.zone) ? 'Free at' : `Next free on ${wording.date(day)} at`}
      </Text>
      <Row wrap gap="xs">
        {slots.map((slot) => (
          <Chip
            key={slot.start}
            label={wording.time(slot.start)}
            aria-label={`Move to ${wording.date(dayOf(slot.start, diary.zone))}, ${wording.time(slot.start)}`}
            onPress={() => onPick(slot.start)}
            style={styles.chip}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ chip: { paddingHorizontal: SPACE.md } });
