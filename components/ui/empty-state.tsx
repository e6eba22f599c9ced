import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Column, layout } from './layout';
import { Text } from './text';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: Props): ReactNode {
  return (
    <Column style={styles.empty}>
      <Icon name={icon} size={SIZE.largeIcon} />
      <Text variant="subtitle" style={layout.centredText}>
        {title}
      </Text>
      <Text color="muted" style={layout.centredText}>
        {detail}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.md },
});
