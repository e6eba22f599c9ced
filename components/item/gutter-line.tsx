import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { useTextGrowth } from '@/hooks/use-theme';
import { layout } from '../ui/layout';
import { Line } from '../ui/page';
import { Text } from '../ui/text';

/** Narrower than this, at the text's size, a gutter would squeeze the title. */
const MIN_WIDTH_FOR_GUTTER = 300;

export function useHasRoomForGutter(): boolean {
  return useWindowDimensions().width / useTextGrowth() >= MIN_WIDTH_FOR_GUTTER;
}

/** A ruled line with a time in its left gutter, or with none if `gutter` is false. */
export function GutterLine({
  gutter,
  style,
  children,
  ...props
}: ComponentProps<typeof Line> & { gutter: string | false }): ReactNode {
  const width = SIZE.timeGutter * useTextGrowth();
  return (
    <Line {...props} style={[styles.line, style]}>
      {gutter !== false && (
        <View style={[styles.gutter, { width }]}>
          <Text variant="label" color="muted">
            {gutter}
          </Text>
        </View>
      )}
      <View style={layout.fill}>{children}</View>
    </Line>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  gutter: { minHeight: SIZE.target, justifyContent: 'center', paddingVertical: SPACE.md },
});
