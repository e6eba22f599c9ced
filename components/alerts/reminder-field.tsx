import type { ReactNode } from 'react';
import { ChoiceChips } from '@/components/ui/chip';
import { reminderChoices } from '@/core/alerts/reminder-choices';
import { useWording } from '@/hooks/use-clock';
import { useSettings } from '@/hooks/use-plan';
import { boundServices } from '@/services/bindings';
import { useAlertsStore } from '@/stores/alerts/alerts-store';

interface Props {
  label?: string;
  value: number | null;
  onChange: (offsetMin: number | null) => void;
  hasStart: boolean;
}

export function ReminderField({ label = 'Reminder', value, onChange, hasStart }: Props): ReactNode {
  const isDenied = useAlertsStore((state) => state.permission === 'denied');
  const { wakeStart } = useSettings();
  const wording = useWording();
  const choices = reminderChoices(value, hasStart);

  function hint(): string | undefined {
    if (!boundServices().notifier) return 'Reminders can’t ring here. They ring in Dayleaf on your phone.';
    if (value === null) return undefined;
    if (isDenied) return 'Won’t ring until you allow notifications in system settings.';
    if (!hasStart) return `Rings at ${wording.clock(wakeStart)}, when your day starts.`;
    if (value === 0) return 'Rings as it starts.';
    return `Rings ${choices.find((choice) => choice.value === value)?.label} before it starts.`;
  }

  return <ChoiceChips label={label} options={choices} value={value} onChange={onChange} hint={hint()} />;
}
