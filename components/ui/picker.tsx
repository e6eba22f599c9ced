import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { clockToMinutes, minutesToClock } from '@/core/time/clock';
import { dateToDay, dayToDate } from '@/core/time/day';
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
    // A clock rides on a day without a clock change.
    value: mode === 'date' ? dayToDate(current) : new Date(2026, 0, 15, 0, clockToMinutes(current)),
    onValueChange: (_: unknown, picked: Date) =>
      onChange(mode === 'date' ? dateToDay(picked) : minutesToClock(picked.getHours() * 60 + picked.getMinutes())),
  };

  if (Platform.OS === 'ios' && value !== null) {
    return (
      <DateTimePicker
        {...options}
        display="compact"
        aria-label={label}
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
