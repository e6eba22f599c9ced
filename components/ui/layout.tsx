import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/theme';
import { stylesFrom } from './styles-from';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  ref?: Ref<View>;
}

export function Row({ gap = 'sm', wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return <View {...props} style={[layout.row, wrap && layout.wrap, gaps[gap], style]} />;
}

export function Column({ gap = 'md', style, ...props }: Props): ReactNode {
  return <View {...props} style={[gaps[gap], style]} />;
}

const gaps = StyleSheet.create(stylesFrom(SPACE, (gap) => ({ gap })));

export const layout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  start: { alignSelf: 'flex-start' },
  centredText: { textAlign: 'center' },
});
