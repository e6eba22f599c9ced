import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Notice } from '@/stores/notice-store';
import { Button, IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

const TONES = {
  info: { icon: 'info', ink: 'tint', wash: 'tintWash' },
  warning: { icon: 'alert-triangle', ink: 'warning', wash: 'warningWash' },
  danger: { icon: 'alert-circle', ink: 'danger', wash: 'dangerWash' },
} as const;

export function Banner({ text, tone, action, onDismiss }: Omit<Notice, 'id'> & { onDismiss?: () => void }): ReactNode {
  const { colors } = useTheme();
  const { icon, ink, wash } = TONES[tone];
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, { backgroundColor: colors[wash] }]}>
      <View style={styles.icon}>
        <Icon name={icon} color={ink} size={SIZE.smallIcon} />
      </View>
      <View style={styles.body}>
        <Text variant="small">{text}</Text>
        {action && <Button kind="quiet" label={action.label} onPress={() => action.run()} style={styles.action} />}
      </View>
      {onDismiss && <IconButton icon="x" color="muted" label="Close message" onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: SPACE.md, borderRadius: RADIUS.control },
  icon: { height: SIZE.target, justifyContent: 'center' },
  body: { flex: 1, paddingVertical: SPACE.md, paddingHorizontal: SPACE.sm },
  action: { alignSelf: 'flex-start', marginLeft: -SPACE.sm, marginBottom: -SPACE.md },
});
