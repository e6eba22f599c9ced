import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, SPACE } from '@/constants/theme';
import { Icon, type IconName } from '../ui/icon';
import { layout, Row } from '../ui/layout';
import { Line } from '../ui/page';
import { Text } from '../ui/text';

interface Props {
  icon: IconName;
  color?: ColorName;
  label: string;
  detail: string;
  /** A control at the end of the line. */
  children?: ReactNode;
}

/** A ruled line that states something. */
export function FactLine({ icon, color, label, detail, children }: Props): ReactNode {
  return (
    <Line>
      <Row gap="md" style={styles.row}>
        <Icon name={icon} color={color} />
        <View style={layout.fill} aria-live="polite">
          <Text>{label}</Text>
          <Text variant="small" color="muted">
            {detail}
          </Text>
        </View>
        {children}
      </Row>
    </Line>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.sm } });
