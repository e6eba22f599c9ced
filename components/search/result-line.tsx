import type { ReactNode } from 'react';
import { SPACE, TYPE } from '@/constants/theme';
import { isEvent } from '@/core/schedule/outlook';
import type { Card } from '@/core/search/catalogue';
import { excerptOf, splitAtTerms } from '@/core/search/search';
import { describeEventWhen, describeWhen } from '@/core/timeline/describe-when';
import { useWording, useZone } from '@/hooks/use-clock';
import { themedStyles } from '@/hooks/use-theme';
import { openListed } from '../item/open-listed';
import { Line } from '../ui/page';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';

export function ResultLine({ card, terms }: { card: Card; terms: readonly string[] }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const zone = useZone();
  const { listed } = card;
  const facts = isEvent(listed)
    ? [describeEventWhen(listed, wording, zone), 'calendar event']
    : [describeWhen(listed, wording, zone), listed.repeat && 'repeats', listed.status !== 'planned' && listed.status];
  const excerpt = excerptOf(card, terms);
  return (
    <Line>
      <Tappable onPress={() => openListed(listed)} style={styles.words}>
        <Text variant={facts.includes('proposal') ? 'pencil' : 'body'} numberOfLines={2}>
          <Marked text={listed.title} terms={terms} variant="body" />
        </Text>
        <Text variant="small" color="tint">
          {facts.filter(Boolean).join(', ')}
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
