import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { toWallTime } from '@/core/time/zone';
import { useWording } from '@/hooks/use-clock';
import { useTheme } from '@/hooks/use-theme';
import { useFieldStyles } from './field';
import { layout } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

const FIRST_TIME = '09:00';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** A `Day` or a `Clock`, by the mode. Only a time can be unset. */
  value: string | null;
  onChange: (value: string) => void;
}

/** The system's own date or time picker. */
export function Picker({ mode, label, value, onChange }: PickerProps): ReactNode {
  const styles = useFieldStyles();
  const wording = useWording();
  const { colors, scheme } = useTheme();
  const current = value ?? FIRST_TIME;
  const options = {
    mode,
    // In UTC, because Hermes keeps the old zone after travel while the picker takes the new one.
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${current}T12:00:00Z` : `2026-01-15T${current}:00Z`),
    onValueChange: (_: unknown, picked: Date) =>
      onChange(toWallTime(picked.getTime(), 'UTC')[mode === 'date' ? 'day' : 'clock']),
  };

  if (Platform.OS === 'ios' && value !== null) {
    return (
      <DateTimePicker
        {...options}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.tint}
        themeVariant={scheme}
        style={layout.start}
      />
    );
  }
  const shown = value === null ? 'Set a time' : mode === 'date' ? wording.date(value) : wording.clock(value);
  return (
    <Tappable
      aria-label={`${label}, ${shown}`}
      style={styles.box}
      onPress={() => (Platform.OS === 'ios' ? onChange(current) : DateTimePickerAndroid.open(options))}
    >
      <Text>{shown}</Text>
    </Tappable>
  );
}
