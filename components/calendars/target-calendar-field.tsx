import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { kindOf, type LinkedCalendar } from '@/core/calendars/model';
import { useTheme } from '@/hooks/use-theme';
import { targetsOf } from '@/stores/calendars/default-target';
import { calendarsOf, LINK_NAMES, useLinksStore } from '@/stores/calendars/links-store';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Field, useFieldStyles } from '../ui/field';
import { Icon } from '../ui/icon';
import { Line } from '../ui/page';
import { Tappable } from '../ui/tappable';
import { type CalendarLook, CalendarName } from './calendar-name';

interface Props {
  value: string | null;
  onChange: (calendarId: string | null) => void;
  label?: string;
  hint?: string;
}

type Option = CalendarLook & { id: string | null };

function optionFor({ id, name, color, account }: LinkedCalendar): Option {
  const detail = kindOf(id) === 'web' ? LINK_NAMES.web : ['On this phone', account].filter(Boolean).join(' · ');
  return { id, name, color, detail };
}

/** Shows nothing until there is a calendar to choose. */
export function TargetCalendarField({ value, onChange, label = 'Calendar', hint }: Props): ReactNode {
  const links = useLinksStore();
  const [isOpen, setIsOpen] = useState(false);
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const targets = targetsOf(links);
  if (targets.length === 0 && value === null) return null;

  const none: Option = { id: null, name: 'Dayleaf only', color: colors.tint };
  const chosen = [none, ...calendarsOf(links)].find(({ id }) => id === value) ?? {
    name: 'A calendar that isn’t linked here',
    color: colors.pencil,
  };
  const close = (): void => setIsOpen(false);
  return (
    <Field label={label} hint={hint}>
      <Tappable
        aria-label={`${label}: ${chosen.name}`}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, styles.row]}
      >
        <CalendarName name={chosen.name} color={chosen.color} />
        <Icon name="chevron-down" color="muted" size={SIZE.smallIcon} />
      </Tappable>
      {isOpen && (
        <Dialog title={label} onClose={close} actions={<Button kind="secondary" label="Cancel" onPress={close} />}>
          <View role="radiogroup" aria-label={label}>
            {[none, ...targets.map(optionFor)].map(({ id, ...look }) => (
              <Line key={id}>
                <Tappable
                  role="radio"
                  aria-checked={id === value}
                  style={styles.row}
                  onPress={() => {
                    close();
                    onChange(id);
                  }}
                >
                  <CalendarName {...look} />
                  {id === value && <Icon name="check" />}
                </Tappable>
              </Line>
            ))}
          </View>
        </Dialog>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: 0 },
});
