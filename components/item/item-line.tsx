import { memo, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { dayOfItem } from '@/core/model/item';
import { originalDayOf } from '@/core/model/occurrence-ids';
import type { Item, Prep } from '@/core/model/records';
import { describeLine, placeBeside } from '@/core/schedule/describe-line';
import { describeRule } from '@/core/series/describe-rule';
import { rhythmOf } from '@/core/series/rule';
import type { Day } from '@/core/time/day';
import { useWording, useZone } from '@/hooks/use-clock';
import { useIsFresh } from '@/hooks/use-fresh-items';
import { usePlan } from '@/hooks/use-plan';
import { themedStyles, useTextGrowth } from '@/hooks/use-theme';
import { openScreen } from '@/services/navigation';
import { tickItem, tickPrep } from '@/stores/plan/ticks';
import { Checkbox } from '../ui/checkbox';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { GutterLine, useHasRoomForGutter } from './gutter-line';
import { ItemLink } from './item-link';

/** Short prep tasks stand two to a line. */
const PAIRED_PREP = { maxChars: 24, minWidth: 370 };

interface Props {
  item: Item;
  /** The day that it is listed on, if not its first. */
  day?: Day;
  /** Its day, said first under the title, in place of loose words such as "tonight". */
  lead?: string;
  /** Said under the title of an untimed task. */
  note?: string;
  hasGutter?: boolean;
  /** Sits at the end of the title's line. */
  trailing?: ReactNode;
  /** Shown under the item, in line with its prep. */
  children?: ReactNode;
  ref?: Ref<View>;
}

/** A planned item in ink on a ruled line, with its tick and its prep. */
export const ItemLine = memo(function ItemLine({
  item,
  day,
  lead,
  note,
  hasGutter = true,
  trailing,
  children,
  ref,
}: Props): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const isFresh = useIsFresh(item.id);
  const isDone = item.status === 'done';
  const isTask = item.kind === 'task';
  const zone = useZone();
  const showsGutter = useHasRoomForGutter() && hasGutter;
  const { time, detail: extent } = describeLine(item, day ?? dayOfItem(item, zone), wording, zone);
  const rule = item.repeat && describeRule(rhythmOf(item.repeat.rule), originalDayOf(item.id) ?? item.date, wording);
  const detail = [lead, !showsGutter && time, extent, !time && isTask && note, !time && !lead && item.timeWords, rule]
    .flatMap((part) => part || [])
    .map((part, index) =>
      index > 0 ? part.replace(/^(All|Until|Due|Day|Began|Every)\b/, (word) => word.toLowerCase()) : part,
    )
    .join(', ');
  const details = [detail, placeBeside(item)].filter(Boolean);
  return (
    <GutterLine
      ref={ref}
      gutter={showsGutter && (time || (isTask ? 'To do' : 'No time'))}
      style={isFresh && styles.fresh}
    >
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
          {details.length > 0 && (
            <Text variant="caption" color="muted">
              {details.join('\n')}
            </Text>
          )}
        </Tappable>
        {trailing}
      </View>
      <PrepLines itemId={item.id} />
      {item.link !== null || children ? (
        <View style={styles.under}>
          {item.link !== null && <ItemLink link={item.link} />}
          {children}
        </View>
      ) : null}
    </GutterLine>
  );
});

function PrepLines({ itemId }: { itemId: string }): ReactNode {
  const styles = useStyles();
  const preps = usePlan().prepsOf(itemId);
  const isWide = useWindowDimensions().width / useTextGrowth() >= PAIRED_PREP.minWidth;
  const isPaired = isWide && preps.length > 1 && preps.every(({ text }) => text.length <= PAIRED_PREP.maxChars);
  if (preps.length === 0) return null;
  return (
    <View style={styles.preps}>
      {preps.map((prep) => (
        <PrepLine key={prep.id} prep={prep} isPaired={isPaired} />
      ))}
    </View>
  );
}

const PrepLine = memo(function PrepLine({ prep, isPaired }: { prep: Prep; isPaired: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={isPaired ? styles.half : styles.whole}>
      <Checkbox label={prep.text} isChecked={prep.done} onChange={(done) => tickPrep(prep, done)}>
        <Text variant="caption" color="muted" style={[layout.fill, prep.done && styles.struck]}>
          {prep.text}
        </Text>
      </Checkbox>
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  fresh: { backgroundColor: colors.highlight, marginHorizontal: -SPACE.md, paddingHorizontal: SPACE.md },
  words: { flex: 1, paddingVertical: SPACE.sm + SPACE.hair },
  preps: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: SIZE.target },
  half: { width: '50%', flexGrow: 1 },
  whole: { width: '100%' },
  under: { marginLeft: SIZE.target - SPACE.sm },
  struck: { textDecorationLine: 'line-through' },
}));
