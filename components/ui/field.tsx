import type { ReactNode, Ref } from 'react';
import { type StyleProp, TextInput, type TextInputProps, type View, type ViewStyle } from 'react-native';
import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import { Column } from './layout';
import { Text } from './text';

interface FieldProps {
  /** Left out only where the control says what it is. */
  label?: string;
  frameRef?: Ref<View>;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, with its hint or error below. */
export function Field({
  label,
  hint,
  error,
  frameRef,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column ref={frameRef} gap="xs" style={style}>
      {label ? (
        <Text variant="label" color="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {error || hint ? (
        <Text variant="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      ) : null}
    </Column>
  );
}

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare text box. Give it an `aria-label`. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const styles = useFieldStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      keyboardAppearance={scheme}
      {...props}
      style={[styles.box, styles.text, style]}
    />
  );
}

export function TextField({ label, hint, error, style, ...props }: FieldProps & Omit<InputProps, 'style'>): ReactNode {
  const styles = useFieldStyles();
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Input aria-label={label} {...props} style={error ? styles.invalid : undefined} />
    </Field>
  );
}

export const useFieldStyles = themedStyles(({ colors, textScale }) => ({
  box: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: SIZE.line,
    borderColor: colors.border,
    backgroundColor: colors.field,
    outlineColor: colors.tint,
  },
  text: { color: colors.text, fontSize: TYPE.body.fontSize * textScale },
  invalid: { borderColor: colors.danger },
}));
