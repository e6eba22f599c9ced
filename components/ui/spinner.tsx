import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/hooks/use-theme';

/** Without a label, words beside it must say what is happening. */
export function Spinner({ label, style }: { label?: string; style?: StyleProp<ViewStyle> }): ReactNode {
  return <ActivityIndicator color={useTheme().colors.tint} aria-label={label} aria-hidden={!label} style={style} />;
}
