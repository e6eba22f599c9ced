import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Line } from './page';
import { Tappable } from './tappable';
import { Text } from './text';

interface RowWords {
  label: string;
  detail?: string;
}

export function Detail({ text }: { text?: string }): ReactNode {
  return text ? (
    <Text variant="small" color="muted">
      {text}
    </Text>
  ) : null;
}

export function Words({ label, detail }: RowWords): ReactNode {
  return (
    <View style={layout.fill}>
      <Text>{label}</Text>
      <Detail text={detail} />
    </View>
  );
}

/** A ruled line that leads somewhere. */
export function LinkRow({ icon, onPress, ...words }: RowWords & { icon?: IconName; onPress: () => void }): ReactNode {
  return (
    <Line>
      <Tappable onPress={onPress} style={styles.row}>
        {icon && <Icon name={icon} />}
        <Words {...words} />
        <Icon name="chevron-right" color="muted" size={SIZE.smallIcon} />
      </Tappable>
    </Line>
  );
}

interface SwitchRowProps extends RowWords {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Without its ruled line. */
  isBare?: boolean;
}

export function SwitchRow({ value, onChange, disabled, isBare, ...words }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  // The web's switch has a colour of its own for the thumb when on.
  const thumb = { thumbColor: colors.thumb, activeThumbColor: colors.thumb };
  return (
    <Line style={[layout.row, isBare && styles.bare]}>
      {/* The words widen the thumb's target; screen readers use the switch itself. */}
      <Tappable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.row, styles.beforeSwitch]}
      >
        <Words {...words} />
      </Tappable>
      <Switch
        {...thumb}
        accessibilityLabel={words.label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ true: colors.tint, false: colors.pencil }}
      />
    </Line>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  bare: { borderBottomWidth: 0 },
  beforeSwitch: { flex: 1, paddingRight: SPACE.md },
});
