import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { SPACE, TYPE } from '@/constants/theme';
import { describeHours, placeBeside } from '@/core/schedule/describe-line';
import type { Day } from '@/core/time/day';
import type { Frame, PlacedBlock } from '@/core/timeline/grid';
import { useWording } from '@/hooks/use-clock';
import { useTextGrowth } from '@/hooks/use-theme';
import { tickItem } from '@/stores/plan/ticks';
import { Checkbox } from '../ui/checkbox';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { openThings } from './crowd-dialog';
import { GRID } from './sizes';
import { fitted } from './small-print';
import { useLook } from './use-look';

const LONG_BLOCK_MINUTES = 90;

interface Props {
  block: PlacedBlock;
  day: Day;
  /** How far down the hours have scrolled. */
  scrolled: SharedValue<number>;
}

/** Its time always shows, under as much of its title as fits. */
export function DayBlock({ block, day, scrolled }: Props): ReactNode {
  const wording = useWording();
  const growth = useTextGrowth();
  const { things, frame, period, startMinute } = block;
  const look = useLook(things);
  const { title, item, event } =
    things.length === 1 ? things[0] : { title: `+${things.length} more`, item: undefined, event: undefined };
  const isRoomy = frame.width >= GRID.roomyBlock * growth;
  const hasCheckbox = isRoomy && item && !item.allDay && item.status !== 'proposal';
  const titleHeight = (frame.height - GRID.blockGap - SPACE.xs) / growth - TYPE.caption.lineHeight;
  const shortTime = startMinute < 0 ? `to ${wording.time(period.end)}` : wording.time(period.start);
  const place = placeBeside({ title, place: item?.place ?? event?.place });
  const gap = GRID.blockGap;
  const style = [
    look.box,
    styles.box,
    { left: frame.left + gap, top: frame.top + gap, width: frame.width - gap, height: frame.height - gap },
  ];
  const content = (
    <>
      {hasCheckbox && (
        <Checkbox
          label={`Done: ${title}`}
          isChecked={item.status === 'done'}
          onChange={(isDone) => tickItem(item.id, isDone)}
        />
      )}
      <Tappable
        {...look.spoken}
        onPress={() => openThings(day, things)}
        style={[styles.words, !hasCheckbox && styles.inset]}
      >
        {isRoomy ? (
          <Text
            variant={item?.status === 'planned' ? 'label' : 'small'}
            numberOfLines={Math.max(1, Math.floor(titleHeight / TYPE.small.lineHeight))}
            style={look.words}
          >
            {title}
          </Text>
        ) : (
          <Text
            variant="caption"
            {...fitted(title, TYPE.caption, frame.width / growth - SPACE.sm, titleHeight, look.words)}
          />
        )}
        <View style={styles.facts}>
          <Text variant="caption" color="muted" numberOfLines={1} style={layout.shrink}>
            {isRoomy ? [describeHours(period, item, wording), place].filter(Boolean).join(', ') : shortTime}
          </Text>
          {isRoomy && item?.repeat && <Icon name="repeat" color="muted" size={TYPE.caption.fontSize} />}
        </View>
      </Tappable>
    </>
  );
  if (block.to - block.from < LONG_BLOCK_MINUTES) return <View style={style}>{content}</View>;
  return (
    <LongBox frame={frame} scrolled={scrolled} style={style}>
      {content}
    </LongBox>
  );
}

/** Its words stay in view after its start has scrolled away. */
function LongBox({
  frame: { top, height },
  scrolled,
  style,
  children,
}: ViewProps & { frame: Frame; scrolled: Props['scrolled'] }): ReactNode {
  const slack = height - GRID.minBlockHeight * Math.max(1, useTextGrowth());
  const following = useAnimatedStyle(() => ({ paddingTop: Math.max(0, Math.min(scrolled.get() - top, slack)) }));
  return <Animated.View style={[style, following]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row' },
  words: { flex: 1, justifyContent: 'flex-start', paddingTop: SPACE.xs },
  inset: { paddingLeft: SPACE.xs },
  facts: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
