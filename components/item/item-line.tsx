import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import type { Item, Prep } from '@/core/model/records';
import { minutesIn, periodOf } from '@/core/schedule/period';
import { describeMinutes } from '@/core/time/wording';
import { useWording } from '@/hooks/use-clock';
import { useIsFresh } from '@/hooks/use-fresh-items';
import { usePlan } from '@/hooks/use-plan';
import { themedStyles } from '@/hooks/use-theme';
import { openScreen } from '@/services/navigation';
import { tickItem, tickPrep } from '@/stores/plan/ticks';
import { Checkbox } from '../ui/checkbox';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { GutterLine, useHasRoomForGutter } from './gutter-line';
import { ItemLink } from './item-link';

interface Props {
  item: Item;
  /** Said under the title of an untimed item. */
  note?: string;
  hasGutter?: boolean;
  /** Sits at the end of the title's line. */
  trailing?: ReactNode;
  /** Shown under the item, in line with its prep. */
  children?: ReactNode;
}

/** A planned item in ink on a ruled line, with its tick and its prep. */
export const ItemLine = memo(function ItemLine({ item, note, hasGutter = true, trailing, children }: Props): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const isFresh = useIsFresh(item.id);
  const isDone = item.status === 'done';
  const period = periodOf(item);
  const showsGutter = useHasRoomForGutter() && hasGutter;
  const time = period ? wording.time(period.start) : item.allDay && 'All day';
  const details = [
    !showsGutter && time,
    ...(period ? [describeMinutes(minutesIn(period))] : [!item.allDay && note, item.timeWords]),
  ];
  const detail = details.filter(Boolean).join(' · ');
  return (
    <GutterLine gutter={showsGutter && (time || '·')} style={isFresh && styles.fresh}>
      <View style={styles.line}>
        <Checkbox label={`Done: ${item.title}`} isChecked={isDone} onChange={(done) => tickItem(item.id, done)} />
        <Tappable
          aria-label={[item.title, ...details, showsGutter && time, isFresh && 'just added'].filter(Boolean).join(', ')}
          onPress={() => openScreen('Editor', { itemId: item.id })}
          style={styles.words}
        >
          <Text color={isDone ? 'muted' : 'text'} style={isDone && styles.struck}>
            {item.title}
          </Text>
          {detail ? (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          ) : null}
        </Tappable>
        {trailing}
      </View>
      <PrepLines itemId={item.id} />
      {item.link !== null && <ItemLink link={item.link} />}
      {children}
    </GutterLine>
  );
});

function PrepLines({ itemId }: { itemId: string }): ReactNode {
  return usePlan()
    .prepsOf(itemId)
    .map((prep) => <PrepLine key={prep.id} prep={prep} />);
}

function PrepLine({ prep }: { prep: Prep }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.prep}>
      <Checkbox label={prep.text} isChecked={prep.done} onChange={(done) => tickPrep(prep, done)} />
      <Text variant="small" color="muted" style={[layout.fill, prep.done && styles.struck]}>
        {prep.text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  fresh: { backgroundColor: colors.highlight, marginHorizontal: -SPACE.md, paddingHorizontal: SPACE.md },
  words: { flex: 1, paddingVertical: SPACE.sm + SPACE.hair },
  prep: { flexDirection: 'row', alignItems: 'center', marginLeft: SPACE.xxl },
  struck: { textDecorationLine: 'line-through' },
}));
