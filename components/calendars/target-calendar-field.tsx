import { type ReactNode, useState } from 'react';
import { type LinkedCalendar, linkKindOf } from '@/core/calendars/model';
import { useTheme } from '@/hooks/use-theme';
import { targetsOf } from '@/stores/calendars/default-target';
import { calendarsOf, LINK_NAMES, useLinksStore } from '@/stores/calendars/links-store';
import { ChoiceDialog, ChoiceRow } from '../ui/choice-row';
import { Field } from '../ui/field';
import { type CalendarLook, CalendarName } from './calendar-name';

interface Props {
  value: string | null;
  onChange: (calendarId: string | null) => void;
  label?: string;
  hint?: string;
}

type Option = CalendarLook & { id: string | null };

function optionFor({ id, name, color, account }: LinkedCalendar): Option {
  const detail = linkKindOf(id) === 'web' ? LINK_NAMES.web : ['On this phone', account].filter(Boolean).join(', ');
  return { id, name, color, detail };
}

/** Shows nothing until there is a calendar to choose. */
export function TargetCalendarField({ value, onChange, label = 'Calendar', hint }: Props): ReactNode {
  const links = useLinksStore();
  const [isOpen, setIsOpen] = useState(false);
  const { colors } = useTheme();
  const targets = targetsOf(links);
  if (targets.length === 0 && value === null) return null;

  const none: Option = { id: null, name: 'Dayleaf only', color: colors.tint };
  const chosen =
    [none, ...calendarsOf(links)].find(({ id }) => id === value)?.name ?? 'A calendar that isn’t linked here';
  const options = [none, ...targets.map(optionFor)].map(({ id, ...look }) => ({
    label: look.name,
    value: id,
    content: <CalendarName {...look} />,
  }));
  return (
    <Field hint={hint}>
      <ChoiceRow icon="calendar" label={label} value={chosen} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceDialog
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
