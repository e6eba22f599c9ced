import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { uniqueBy } from '@/core/model/collections';
import { seriesIdOf } from '@/core/model/occurrence-ids';
import { countOf } from '@/core/model/text';
import type { Day } from '@/core/time/day';
import type { TimelineView } from '@/core/timeline/views';
import { useDiary } from '@/hooks/use-plan';
import { themedStyles, useTextGrowth } from '@/hooks/use-theme';
import { showToday } from '@/stores/timeline-store';
import { FitBadge } from '../item/fit-badge';
import { Button, IconButton } from '../ui/button';
import { Row } from '../ui/layout';
import { ProposalCard } from './proposal-card';
import { GRID } from './sizes';

const UNITS = { day: 'day', week: 'week', fortnight: '14 days', month: 'month' };
const UNITS_OF_SPREAD = { ...UNITS, day: 'two days', month: 'two months' };

interface Props {
  view: TimelineView;
  days: Day[];
  pageCount: number;
  onTurn: (turns: number) => void;
}

/** What lies under the page: a word on unread calendars, the open days' proposals as slips of paper, and the arrows. */
export function PageFoot({ view, days, pageCount, onTurn }: Props): ReactNode {
  const styles = useStyles();
  const diary = useDiary();
  const { width, height } = useWindowDimensions();
  const hasRoom = height / useTextGrowth() >= GRID.crampedWindow;
  const [showsSlips, setShowsSlips] = useState(view === 'day' && hasRoom);
  const unit = (pageCount > 1 ? UNITS_OF_SPREAD : UNITS)[view];
  const calendars = days.map((day) => diary.calendarsOn(day)).find((state) => state !== 'known');
  const pencilled = days.flatMap((day) => diary.itemsOn(day)).filter(({ status }) => status === 'proposal');
  const proposals = uniqueBy(pencilled, ({ id }) => seriesIdOf(id));
  // The edge of the next slip shows that there are more.
  const slipWidth = Math.min(SIZE.column, width - 2 * SPACE.md - (proposals.length > 1 ? SPACE.xxl : 0));
  return (
    <>
      {calendars && <FitBadge fit={{ kind: calendars }} />}
      {showsSlips && proposals.length > 0 && (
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
      )}
      <Row wrap>
        <IconButton
          repeats
          kind="secondary"
          icon="chevron-left"
          label={`Previous ${unit}`}
          onPress={() => onTurn(-1)}
        />
        <Button kind="secondary" label="Today" onPress={showToday} />
        <IconButton repeats kind="secondary" icon="chevron-right" label={`Next ${unit}`} onPress={() => onTurn(1)} />
        {proposals.length > 0 && (
          <Button
            kind="quiet"
            icon={showsSlips ? 'chevron-down' : 'chevron-up'}
            label={hasRoom ? countOf(proposals.length, 'proposal') : String(proposals.length)}
            aria-label={countOf(proposals.length, 'proposal')}
            aria-expanded={showsSlips}
            onPress={() => setShowsSlips(!showsSlips)}
            style={styles.fold}
          />
        )}
      </Row>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tray: { flexGrow: 0, maxHeight: '50%' },
  slips: { alignItems: 'flex-start', gap: SPACE.sm },
  slip: { borderRadius: RADIUS.control, backgroundColor: colors.page },
  fold: { marginLeft: 'auto', borderWidth: SIZE.line, borderStyle: 'dashed', borderColor: colors.pencil },
}));
