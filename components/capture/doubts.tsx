import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { takeOtherReading } from '@/core/capture/other-reading';
import type { PreviewRow } from '@/core/capture/preview';
import type { Doubt } from '@/core/model/reading';
import { useWording } from '@/hooks/use-clock';
import { themedStyles } from '@/hooks/use-theme';
import { editRow } from '@/stores/capture/draft-store';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { layout, Row } from '../ui/layout';
import { Text } from '../ui/text';

export function Doubts({ row: { item, anchor } }: { row: PreviewRow }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const describe = ({ date, start }: NonNullable<Doubt['other']>): string =>
    [date !== item.date && wording.date(date), start !== item.start && (start ? wording.clock(start) : 'no time')]
      .filter(Boolean)
      .join(', ');
  return item.doubts.map((doubt, index) => {
    const other = doubt.other && describe(doubt.other);
    return (
      <View key={index} style={styles.doubt}>
        <Row style={styles.reason}>
          <Icon name="help-circle" color="warning" size={SIZE.smallIcon} />
          <Text variant="small" style={layout.fill}>
            {doubt.reason}
          </Text>
        </Row>
        {other ? (
          <Button
            kind="quiet"
            icon="corner-down-right"
            label={`Make it ${other}`}
            onPress={() => editRow(anchor, { patch: takeOtherReading(item, doubt) })}
            style={styles.other}
          />
        ) : null}
      </View>
    );
  });
}

const useStyles = themedStyles(({ colors }) => ({
  doubt: { margin: SPACE.xs, marginTop: 0, borderRadius: RADIUS.mark, backgroundColor: colors.warningWash },
  reason: { padding: SPACE.sm },
  other: { alignSelf: 'flex-start', marginTop: -SPACE.md },
}));
