import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import type { Day } from '@/core/time/day';
import { useDiary } from '@/hooks/use-plan';
import { themedStyles } from '@/hooks/use-theme';
import { ProposalCard } from './proposal-card';

/** The open days' proposals, as slips of paper under the page. */
export function ProposalTray({ days, width }: { days: Day[]; width: number }): ReactNode {
  const styles = useStyles();
  const diary = useDiary();
  const items = new Set(days.flatMap((day) => diary.itemsOn(day)));
  const proposals = [...items].filter(({ status }) => status === 'proposal');
  if (proposals.length === 0) return null;
  // The edge of the next slip shows that there are more.
  const slipWidth = Math.min(SIZE.column, proposals.length > 1 ? width - SPACE.xxl : width);
  return (
    <ScrollView style={styles.tray}>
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
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tray: { flexGrow: 0, maxHeight: '40%', marginTop: SPACE.sm },
  slips: { alignItems: 'flex-start', gap: SPACE.sm },
  slip: { borderRadius: RADIUS.control, backgroundColor: colors.page },
}));
