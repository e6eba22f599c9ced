import { type ReactNode, useState } from 'react';
import { describeRing, reminderChoices } from '@/core/alerts/reminder-choices';
import { nextRing, ringTimesOf } from '@/core/alerts/ring-time';
import { startOfItem } from '@/core/model/item';
import type { Item } from '@/core/model/records';
import { useNow, useWording, useZone } from '@/hooks/use-clock';
import { useSettings } from '@/hooks/use-plan';
import { useAlertsStore } from '@/stores/alerts/alerts-store';
import { ChoiceDialog, ChoiceRow } from '../ui/choice-row';
import { useSilence } from './use-silence';

interface Props {
  item: Pick<Item, 'id' | 'status' | 'kind' | 'date' | 'start' | 'span' | 'reminderOffsetMin'>;
  onChange: (offsetMin: number | null) => void;
}

const NOT_PLANNED = { done: 'Won’t ring: this is done.', proposal: 'Won’t ring until you add this.' };

export function ReminderRow({ item, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const silence = useSilence();
  const rung = useAlertsStore((state) => state.rung);
  const { wakeStart } = useSettings();
  const now = useNow();
  const zone = useZone();
  const wording = useWording();
  const { id, status, reminderOffsetMin } = item;
  const choices = reminderChoices(reminderOffsetMin, startOfItem(item, zone) !== null);

  function whatWillHappen(): string | undefined {
    if (reminderOffsetMin === null) return undefined;
    if (status !== 'planned') return NOT_PLANNED[status];
    const times = ringTimesOf({ ...item, reminderOffsetMin }, wakeStart, zone);
    return silence ?? describeRing(nextRing(id, times, now, rung), times, now, wording, zone);
  }

  return (
    <>
      <ChoiceRow
        icon="bell"
        label="Reminder"
        value={choices.find(({ value }) => value === reminderOffsetMin)?.inFull ?? ''}
        detail={whatWillHappen()}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog
          title="Reminder"
          options={choices.map(({ inFull, value }) => ({ label: inFull, value }))}
          value={reminderOffsetMin}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
