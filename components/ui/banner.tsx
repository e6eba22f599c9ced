import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Notice } from '@/stores/notice-store';
import { Announcement } from './announcement';
import { Button, IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

const TONES = {
  info: { icon: 'info', ink: 'tint', wash: 'tintWash' },
  warning: { icon: 'alert-triangle', ink: 'warning', wash: 'warningWash' },
  danger: { icon: 'alert-circle', ink: 'danger', wash: 'dangerWash' },
} as const;

/** TalkBack would say a live region as well as its announcement. */
const LIVE_ON_WEB = Platform.OS === 'web' ? 'polite' : undefined;

interface Props extends Pick<Notice, 'text' | 'tone' | 'action'> {
  onDismiss?: () => void;
  /** For one that is announced elsewhere. */
  isSilent?: boolean;
}

export function Banner({ text, tone, action, onDismiss, isSilent }: Props): ReactNode {
  const { colors } = useTheme();
  const { icon, ink, wash } = TONES[tone];
  return (
    <View role="alert" aria-live={LIVE_ON_WEB} style={[styles.banner, { backgroundColor: colors[wash] }]}>
      <View style={styles.icon}>
        <Icon name={icon} color={ink} size={SIZE.smallIcon} />
      </View>
      <View style={styles.body}>
        <Text variant="small">{text}</Text>
        {action && <Button kind="quiet" label={action.label} onPress={() => action.run()} style={styles.action} />}
      </View>
      {onDismiss && <IconButton icon="x" color="muted" label="Close message" onPress={onDismiss} />}
      {!isSilent && <Announcement>{text}</Announcement>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: SPACE.md, borderRadius: RADIUS.control },
  icon: { height: SIZE.target, justifyContent: 'center' },
  body: { flex: 1, paddingVertical: SPACE.md, paddingHorizontal: SPACE.sm },
  action: { alignSelf: 'flex-start', marginLeft: -SPACE.sm, marginBottom: -SPACE.md },
});
