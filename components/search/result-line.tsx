import type { ReactNode } from 'react';
import { SPACE, TYPE } from '@/constants/theme';
import type { Card } from '@/core/search/catalogue';
import { excerptOf, splitAtTerms } from '@/core/search/search';
import { describeWhen } from '@/core/timeline/describe-when';
import { useWording, useZone } from '@/hooks/use-clock';
import { themedStyles } from '@/hooks/use-theme';
import { openScreen } from '@/services/navigation';
import { Line } from '../ui/page';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';

export function ResultLine({ card, terms }: { card: Card; terms: readonly string[] }): ReactNode {
  const styles = useStyles();
  const { item } = card;
  const when = describeWhen(item, useWording(), useZone());
  const excerpt = excerptOf(card, terms);
  return (
    <Line>
      <Tappable onPress={() => openScreen('Editor', { itemId: item.id })} style={styles.words}>
        <Text variant={item.status === 'proposal' ? 'pencil' : 'body'} numberOfLines={2}>
          <Marked text={item.title} terms={terms} variant="body" />
        </Text>
        <Text variant="small" color="tint">
          {[when, item.repeat && 'repeats', item.status !== 'planned' && item.status].filter(Boolean).join(', ')}
        </Text>
        {excerpt && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {excerpt.label}: <Marked text={excerpt.text} terms={terms} variant="small" />
          </Text>
        )}
      </Tappable>
    </Line>
  );
}

function Marked({
  text,
  terms,
  variant,
}: {
  text: string;
  terms: readonly string[];
  variant: 'body' | 'small';
}): ReactNode {
  const styles = useStyles();
  return splitAtTerms(text, terms).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text key={index} variant={variant} style={styles.marked}>
        {run}
      </Text>
    ),
  );
}

const useStyles = themedStyles(({ colors }) => ({
  words: { paddingVertical: SPACE.sm },
  marked: { fontWeight: TYPE.strong.fontWeight, backgroundColor: colors.highlight },
}));
