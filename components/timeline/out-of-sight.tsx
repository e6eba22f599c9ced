import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/theme';
import type { Frame } from '@/core/timeline/grid';
import { themedStyles } from '@/hooks/use-theme';
import { Icon } from '../ui/icon';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import type { Scroller } from './use-scroller';

/** A block that shows less than this is as good as hidden. */
const SLIVER = SPACE.md;

type Side = 'earlier' | 'later';

interface Props {
  frames: Frame[];
  side: Side;
  width: number;
  scroller: Scroller;
  onPick: (top: number) => void;
}

function hiddenTops(frames: Frame[], side: Side, from: number, size: number): number[] {
  'worklet';
  return frames
    .filter(({ top, height }) => (side === 'earlier' ? top + height < from + SLIVER : top > from + size - SLIVER))
    .map(({ top }) => top);
}

/** Counts what lies above or below the hours in view, so that an early or late item isn't missed. */
export function OutOfSight({ frames, side, width, scroller: { offset, size }, onPick }: Props): ReactNode {
  const styles = useStyles();
  const [count, setCount] = useState(0);
  useAnimatedReaction(
    () => (size.get() > 0 ? hiddenTops(frames, side, offset.get(), size.get()).length : 0),
    (next, last) => {
      if (next !== last) scheduleOnRN(setCount, next);
    },
  );
  if (count === 0) return null;
  const showNearest = (): void => {
    const tops = hiddenTops(frames, side, offset.get(), size.get());
    if (tops.length > 0) onPick((side === 'earlier' ? Math.max(...tops) : Math.min(...tops)) - size.get() / 3);
  };
  return (
    <Tappable
      aria-label={`Show ${count} ${side}`}
      onPress={showNearest}
      style={[styles.target, styles[side], { width }]}
    >
      <View style={styles.pill}>
        <Icon name={side === 'earlier' ? 'arrow-up' : 'arrow-down'} size={TYPE.caption.fontSize} />
        <Text variant="caption" color="tint">
          {count}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { position: 'absolute', left: SIZE.pageEdge, padding: SPACE.hair },
  earlier: { top: 0, justifyContent: 'flex-start' },
  later: { bottom: 0, justifyContent: 'flex-end' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.hair,
    padding: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.tintWash,
  },
}));
