import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { countOf } from '@/core/model/text';
import type { Day } from '@/core/time/day';
import { useDiary } from '@/hooks/use-plan';
import { themedStyles } from '@/hooks/use-theme';
import { Button } from '../ui/button';
import { ProposalCard } from './proposal-card';

interface Props {
  days: Day[];
  width: number;
  /** They wait behind a button, where the hours would otherwise have no room. */
  folds: boolean;
}

/** The open days' proposals, as slips of paper under the page. */
export function ProposalTray({ days, width, folds }: Props): ReactNode {
  const styles = useStyles();
  const diary = useDiary();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const items = new Set(days.flatMap((day) => diary.itemsOn(day)));
  const proposals = [...items].filter(({ status }) => status === 'proposal');
  if (proposals.length === 0) return null;
  // The edge of the next slip shows that there are more.
  const slipWidth = Math.min(SIZE.column, proposals.length > 1 ? width - SPACE.xxl : width);
  return (
    <View style={styles.tray}>
      {folds && (
        <Button
          kind="secondary"
          icon={isUnfolded ? 'chevron-down' : 'chevron-up'}
          label={countOf(proposals.length, 'proposal')}
          aria-expanded={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
          style={styles.fold}
        />
      )}
      {(isUnfolded || !folds) && (
        <ScrollView style={styles.clearOfButton}>
          <ScrollView
            horizontal
            snapToInterval={slipWidth + SPACE.sm}
            decelerationRate="fast"
            contentContainerStyle={styles.slips}
          >
            {proposals.map((item) => (
              <View key={item.id} style={[styles.slip, { width: slipWidth }]}>
                <ProposalCard item={item} isBrief />
              </View>
            ))}
          </ScrollView>
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tray: { maxHeight: '55%', gap: SPACE.xs, marginTop: SPACE.sm },
  fold: { alignSelf: 'flex-start', borderStyle: 'dashed', borderColor: colors.pencil },
  clearOfButton: { marginBottom: SPACE.md },
  slips: { alignItems: 'flex-start', gap: SPACE.sm },
  slip: { borderRadius: RADIUS.control, backgroundColor: colors.page },
}));
