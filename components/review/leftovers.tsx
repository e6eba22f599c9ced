import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import type { Preview } from '@/core/capture/preview';
import type { TextSpan } from '@/core/model/reading';
import { touchesAny, wordsAt } from '@/core/model/spans';
import { countOf, oneLine } from '@/core/model/text';
import { makeItemOf } from '@/stores/capture/draft-store';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Line } from '../ui/page';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';

const LINES_AT_A_TIME = 20;

function LeftoverLine({ words, start, end }: TextSpan & { words: string }): ReactNode {
  return (
    <Line>
      <Tappable aria-label={`Make an item of: ${words}`} onPress={() => makeItemOf({ start, end })} style={styles.line}>
        <Text variant="small" color="muted" numberOfLines={3} style={layout.fill}>
          {oneLine(words)}
        </Text>
        <Icon name="plus" size={SIZE.smallIcon} />
      </Tappable>
    </Line>
  );
}

/** Greetings and clutter fold away, unless they are all there is. */
export function Leftovers({ preview: { draft, reading, rows, questions } }: { preview: Preview }): ReactNode {
  const [isUnfolded, setIsUnfolded] = useState<boolean>();
  const [count, setCount] = useState(LINES_AT_A_TIME);
  const picked = draft.picks.map(({ span }) => span);
  const lines = reading.leftovers.filter((span) => !touchesAny(picked, span));
  const isOpen = isUnfolded ?? rows.length + questions.length === picked.length;
  if (lines.length === 0) return null;
  return (
    <View role="group" aria-label="Not used">
      <Tappable aria-expanded={isOpen} onPress={() => setIsUnfolded(!isOpen)} style={styles.line}>
        <Text variant="small" color="muted" style={layout.fill}>
          {countOf(lines.length, 'line')} not used
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" size={SIZE.smallIcon} />
      </Tappable>
      {isOpen &&
        lines
          .slice(0, count)
          .map((span) => <LeftoverLine key={span.start} words={wordsAt(draft.text, [span])} {...span} />)}
      {isOpen && lines.length > count && (
        <Button kind="quiet" label={`Show more of the ${lines.length} lines`} onPress={() => setCount(count * 2)} />
      )}
    </View>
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
