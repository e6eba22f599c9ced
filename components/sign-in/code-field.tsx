import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { CODE } from '@/core/cloud/sign-in';
import { themedStyles } from '@/hooks/use-theme';
import { Field, Input } from '../ui/field';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

const LABEL = `${CODE.digits}-digit code`;

interface Props {
  code: string;
  hint: string;
  error: string | null;
  onChange: (typed: string) => void;
}

/** Six blanks to fill in. One real text box lies over them, so paste, autofill and screen readers all work. */
export function CodeField({ code, hint, error, onChange }: Props): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={LABEL} hint={hint} error={error}>
      <View style={styles.blanks}>
        <Row aria-hidden>
          {Array.from({ length: CODE.digits }, (_, place) => (
            <View
              key={place}
              style={[
                styles.blank,
                isFocused && place === code.length && styles.next,
                error !== null && styles.refused,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.2}>
                {code[place] ?? '\u00A0'}
              </Text>
            </View>
          ))}
        </Row>
        <Input
          aria-label={LABEL}
          value={code}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={[StyleSheet.absoluteFill, styles.unseen]}
        />
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  blanks: { maxWidth: SIZE.dialog },
  blank: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
    borderBottomWidth: SIZE.boldLine,
    borderBottomColor: colors.pencil,
    backgroundColor: colors.desk,
  },
  next: { borderBottomColor: colors.tint, backgroundColor: colors.tintWash },
  refused: { borderBottomColor: colors.danger },
  // iOS sends no touches to a view that is fully transparent.
  unseen: { opacity: 0.02, color: 'transparent', backgroundColor: 'transparent', paddingHorizontal: 0 },
}));
