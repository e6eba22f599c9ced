import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import type { Leftover } from '@/core/capture/preview';
import { leftoverAnchor } from '@/core/capture/row-edit';
import type { TextSpan } from '@/core/model/reading';
import { oneLine } from '@/core/model/text';
import { editRow } from '@/stores/capture/draft-store';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Line } from '../ui/page';
import { Section } from '../ui/section';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';

const LINES_AT_A_TIME = 12;

export function Leftovers({ leftovers }: { leftovers: Leftover[] }): ReactNode {
  const [count, setCount] = useState(LINES_AT_A_TIME);
  if (leftovers.length === 0) return null;
  return (
    <Section title="Not added · tap to make an item">
      {leftovers.slice(0, count).map(({ anchor, words }, index) => (
        <LeftoverLine key={index} words={words} {...anchor.span} />
      ))}
      {leftovers.length > count && (
        <Button kind="quiet" label={`Show more of the ${leftovers.length} lines`} onPress={() => setCount(count * 2)} />
      )}
    </Section>
  );
}

function LeftoverLine({ words, start, end }: TextSpan & { words: string }): ReactNode {
  return (
    <Line>
      <Tappable
        aria-label={`Make an item of: ${words}`}
        onPress={() => editRow(leftoverAnchor({ start, end }), { included: true })}
        style={styles.line}
      >
        <Text variant="small" color="muted" numberOfLines={3} style={layout.fill}>
          {oneLine(words)}
        </Text>
        <Icon name="plus" size={SIZE.smallIcon} />
      </Tappable>
    </Line>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    paddingRight: SPACE.md,
  },
});
