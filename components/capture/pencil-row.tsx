import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import type { PreviewRow } from '@/core/capture/preview';
import { oneLine } from '@/core/model/text';
import { useWording } from '@/hooks/use-clock';
import { themedStyles } from '@/hooks/use-theme';
import { editRow } from '@/stores/capture/draft-store';
import { FitBadge } from '../item/fit-badge';
import { Badge } from '../ui/badge';
import { Button, IconButton } from '../ui/button';
import { layout, Row } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { Doubts } from './doubts';

const ALREADY_IN = { plan: 'Already in your plan', text: 'Twice in this text' };

interface Props {
  row: PreviewRow;
  onChange: (row: PreviewRow) => void;
}

function PencilRowContent({ row, onChange }: Props): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const { item, anchor, period, isIncluded, alreadyIn } = row;
  const untimed = item.allDay ? 'All day' : ['Not yet scheduled', item.timeWords].filter(Boolean).join(' · ');
  return (
    <View role="group" aria-label={item.title} style={[styles.outline, !isIncluded && styles.leftOut]}>
      <View style={styles.top}>
        <Tappable accessibilityHint="Changes this item" onPress={() => onChange(row)} style={styles.words}>
          <Text variant="pencil" color={isIncluded ? 'text' : 'muted'} style={!isIncluded && styles.struck}>
            {item.title}
          </Text>
          <Row wrap style={styles.facts}>
            <Text variant="label" color={isIncluded ? 'tint' : 'muted'} style={layout.shrink}>
              {period ? wording.period(period) : untimed}
            </Text>
            {alreadyIn && <Badge icon="copy" tone="tint" label={ALREADY_IN[alreadyIn]} />}
            {isIncluded && row.conflicts.length > 0 && <FitBadge fit={{ kind: 'conflict', with: row.conflicts }} />}
          </Row>
          {isIncluded && item.prep.length > 0 && <Text variant="small">Prep: {item.prep.join(' · ')}</Text>}
          {isIncluded && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              “{oneLine(row.words)}”
            </Text>
          )}
        </Tappable>
        {isIncluded ? (
          <IconButton
            icon="x"
            color="muted"
            label={`Leave out ${item.title}`}
            onPress={() => editRow(anchor, { included: false })}
          />
        ) : (
          <Button
            kind="quiet"
            label="Include"
            aria-label={`Include ${item.title}`}
            onPress={() => editRow(anchor, { included: true })}
          />
        )}
      </View>
      {isIncluded && item.doubts.length > 0 && <Doubts row={row} />}
    </View>
  );
}

/** Each keystroke makes every row anew, and nearly all come out the same. */
export const PencilRow = memo(
  PencilRowContent,
  (before, after) => before.onChange === after.onChange && JSON.stringify(before.row) === JSON.stringify(after.row),
);

const useStyles = themedStyles(({ colors }) => ({
  outline: { borderWidth: SIZE.line, borderStyle: 'dashed', borderColor: colors.pencil, borderRadius: RADIUS.control },
  leftOut: { borderColor: colors.border },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, gap: SPACE.hair, paddingVertical: SPACE.sm, paddingLeft: SPACE.md },
  facts: { rowGap: SPACE.hair },
  struck: { textDecorationLine: 'line-through' },
}));
