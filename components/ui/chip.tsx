import type { ReactNode } from 'react';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { Field } from './field';
import { layout, Row } from './layout';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

interface ChipProps extends Omit<TappableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  /** Outlined, where it must not draw the eye. */
  isFaint?: boolean;
}

export function Chip({ label, isSelected, isFaint, style, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable {...props} style={[styles.chip, isSelected && styles.selected, isFaint && styles.faint, style]}>
      <Text variant="label" color={isSelected ? 'onTint' : isFaint ? 'muted' : 'tint'} style={layout.centredText}>
        {label}
      </Text>
    </Tappable>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
  hint?: string;
  /** The label is for screen readers only. */
  isBare?: boolean;
}

/** One choice among a few. */
export function ChoiceChips<Value>({ label, options, value, onChange, hint, isBare }: ChoiceProps<Value>): ReactNode {
  return (
    <Field label={isBare ? undefined : label} hint={hint}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface ToggleProps<Value> extends Pick<ChoiceProps<Value>, 'label' | 'options'> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Any number of a few. */
export function ToggleChips<Value>({ label, options, values, onChange }: ToggleProps<Value>): ReactNode {
  const toggle = (toggled: Value): void =>
    onChange(options.map(({ value }) => value).filter((value) => values.includes(value) !== (value === toggled)));
  return (
    <Field label={label}>
      <Row wrap gap="xs" role="group" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="checkbox"
            label={option.label}
            aria-checked={values.includes(option.value)}
            isSelected={values.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.tintWash,
  },
  faint: { borderWidth: SIZE.line, borderColor: colors.border, backgroundColor: colors.page },
  selected: { backgroundColor: colors.tint },
}));
