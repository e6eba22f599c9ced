import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { IconButton } from './button';
import { layout } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
}

export function TitleBar({ title, onClose, style }: Props): ReactNode {
  return (
    <View style={[layout.row, style]}>
      <Text variant="subtitle" role="heading" style={layout.fill}>
        {title}
      </Text>
      <IconButton icon="x" label="Close" onPress={onClose} />
    </View>
  );
}
