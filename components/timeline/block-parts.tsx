import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View, type ViewProps } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { type ColorName, RADIUS, SIZE, SPACE, TYPE } from '@/constants/theme';
import type { PlacedBlock } from '@/core/timeline/grid';
import { useWording } from '@/hooks/use-clock';
import { useTextGrowth } from '@/hooks/use-theme';
import { Text } from '../ui/text';
import { GRID } from './sizes';

const LONG_BLOCK_MINUTES = 90;

export interface BlockProps {
  block: PlacedBlock;
  /** It has room for a checkbox and larger words. */
  isRoomy: boolean;
  /** How far down the hours have scrolled. */
  scrolled: SharedValue<number>;
}

type BoxProps = Omit<BlockProps, 'isRoomy'> & ViewProps;

/** A block's outline in its column, cut square where it crosses midnight. */
export function BlockBox({ block, scrolled, style, ...props }: BoxProps): ReactNode {
  const { frame, startMinute, runsOn } = block;
  const inset = GRID.blockGap;
  const boxStyle = [
    styles.box,
    { left: frame.left + inset, top: frame.top + inset, width: frame.width - inset, height: frame.height - inset },
    startMinute < 0 && styles.cutAbove,
    runsOn && styles.cutBelow,
    style,
  ];
  if (block.to - block.from < LONG_BLOCK_MINUTES) return <View {...props} style={boxStyle} />;
  return <LongBox {...props} block={block} scrolled={scrolled} style={boxStyle} />;
}

/** Its words stay in view after its start has scrolled away. */
function LongBox({ block, scrolled, style, ...props }: BoxProps): ReactNode {
  const { top, height } = block.frame;
  const slack = height - GRID.minBlockHeight * Math.max(1, useTextGrowth());
  const following = useAnimatedStyle(() => ({ paddingTop: Math.max(0, Math.min(scrolled.get() - top, slack)) }));
  return <Animated.View {...props} style={[style, following]} />;
}

interface WordsProps extends Omit<BlockProps, 'scrolled'> {
  title: string;
  color: ColorName;
  style?: StyleProp<TextStyle>;
}

/** As many whole lines of the title as fit. The time goes under it, or wraps out of sight when there is no room. */
export function BlockWords({ block, isRoomy, title, color, style }: WordsProps): ReactNode {
  const wording = useWording();
  const variant = isRoomy ? 'small' : 'caption';
  const room = (block.frame.height - GRID.blockGap - SPACE.xs) / useTextGrowth();
  const shortTime = block.startMinute < 0 ? `to ${wording.time(block.period.end)}` : wording.time(block.period.start);
  return (
    <View style={styles.words}>
      <Text
        variant={variant}
        color={color}
        numberOfLines={Math.max(1, Math.floor(room / TYPE[variant].lineHeight))}
        style={[styles.line, style]}
      >
        {title}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1} style={styles.line}>
        {isRoomy && block.span === block.lanes ? wording.period(block.period) : shortTime}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.mark,
    borderLeftWidth: GRID.inkEdge,
  },
  cutAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  cutBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  words: { flex: 1, flexWrap: 'wrap', overflow: 'hidden', marginTop: SPACE.xs, marginRight: SIZE.line },
  line: { width: '100%' },
});
