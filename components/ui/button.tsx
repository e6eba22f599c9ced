import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { type ColorName, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

const INKS = { primary: 'onTint', secondary: 'tint', quiet: 'tint', danger: 'danger' } satisfies Record<
  string,
  ColorName
>;

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: keyof typeof INKS;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({ label, kind = 'primary', icon, isBusy, disabled, style, ...props }: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INKS[kind];
  return (
    <Tappable {...props} disabled={disabled || isBusy} aria-busy={isBusy} style={[styles.button, styles[kind], style]}>
      {isBusy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} size={SIZE.smallIcon} />
      )}
      <Text variant={kind === 'quiet' ? 'label' : 'strong'} color={ink} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'isBusy'> {
  icon: IconName;
  color?: ColorName;
}

/** The label is for screen readers. */
export function IconButton({ label, icon, kind = 'quiet', color, style, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable {...props} aria-label={label} style={[styles.button, styles[kind], styles.square, style]}>
      <Icon name={icon} color={color ?? INKS[kind]} />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  square: { paddingHorizontal: 0 },
  label: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
  primary: { backgroundColor: colors.tint },
  secondary: { borderWidth: SIZE.line, borderColor: colors.border, backgroundColor: colors.page },
  quiet: { paddingHorizontal: SPACE.sm },
  danger: { borderWidth: SIZE.line, borderColor: colors.danger },
}));
