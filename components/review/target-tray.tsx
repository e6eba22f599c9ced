import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { possibleTargets } from '@/core/capture/matching/possible-targets';
import type { PreviewRow } from '@/core/capture/preview';
import { slotOf } from '@/core/capture/read-item';
import { describeSlot } from '@/core/capture/review/describe-row';
import { originalDayOf } from '@/core/model/occurrence-ids';
import { oneLine } from '@/core/model/text';
import { useWording, useZone } from '@/hooks/use-clock';
import { useSurroundings } from '@/hooks/use-preview';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { useRowEditor, useWholePreview } from './contexts';
import { type Option, Options, TrayLinks } from './tray-parts';

const FIRST_COUNT = 4;
const MORE_AT_A_TIME = 20;

function Choice({ label, when, isChosen, choose }: Option & { when?: string }): ReactNode {
  return (
    <Tappable role="radio" aria-checked={isChosen} onPress={choose} style={styles.choice}>
      <Icon name={isChosen ? 'check-circle' : 'circle'} color={isChosen ? 'tint' : 'pencil'} size={SIZE.smallIcon} />
      <View style={styles.words}>
        <Text variant={isChosen ? 'strong' : 'body'} numberOfLines={2} style={layout.shrink}>
          {label}
        </Text>
        <Text variant="small" color="muted">
          {when}
        </Text>
      </View>
    </Tappable>
  );
}

/** Points a row at another item of the plan, or makes it a new one. */
export function TargetTray({ row }: { row: PreviewRow }): ReactNode {
  const [wording, zone] = [useWording(), useZone()];
  const edit = useRowEditor(row);
  const [count, setCount] = useState(FIRST_COUNT);
  const { effect, match } = row;
  const targets = possibleTargets(match, useWholePreview().draft.text, useSurroundings());
  const change = 'target' in effect ? effect : null;
  const chosenId = effect.kind === 'known' ? (row.targetId ?? match.targets[0]?.id) : change?.target.id;
  return (
    <>
      <Text variant="small" color="muted" numberOfLines={4}>
        “{oneLine(row.words)}”
      </Text>
      {change && originalDayOf(change.target.id) !== null && (
        <Options
          label="How much of the series"
          options={(['one', 'following'] as const).map((reach) => ({
            label: reach === 'one' ? 'This day only' : 'From this day on',
            isChosen: (change.reach === 'one') === (reach === 'one'),
            choose: () => edit({ reach }),
          }))}
        />
      )}
      <View role="radiogroup" aria-label="This is about">
        <Text variant="caption" color="muted" aria-hidden>
          This is about
        </Text>
        <Choice
          label="A new item"
          isChosen={effect.kind === 'add'}
          choose={() => edit({ targetId: null, included: true })}
        />
        {targets.slice(0, count).map((item) => (
          <Choice
            key={item.id}
            label={item.title}
            when={describeSlot(slotOf(item, zone), wording)}
            isChosen={item.id === chosenId}
            choose={() => edit({ targetId: item.id, included: true })}
          />
        ))}
      </View>
      {targets.length > count && (
        <Button kind="quiet" label="Show more of your plan" onPress={() => setCount(count + MORE_AT_A_TIME)} />
      )}
      {effect.kind === 'update' && <TrayLinks row={row} />}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
});
