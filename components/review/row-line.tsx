import { memo, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import type { PreviewRow } from '@/core/capture/preview';
import { describeRow } from '@/core/capture/review/describe-row';
import { isSameValue } from '@/core/model/changed-fields';
import { useWording, useZone } from '@/hooks/use-clock';
import { RevealContext } from '@/hooks/use-reveal';
import { themedStyles, useTextGrowth } from '@/hooks/use-theme';
import { openRow, type RowPart, showRows, useReviewStore } from '@/stores/capture/review-store';
import { FitBadge } from '../item/fit-badge';
import { Checkbox } from '../ui/checkbox';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { RowsOwnerContext, useRowEditor } from './contexts';
import { RowNotes } from './row-notes';
import { TargetTray } from './target-tray';
import { TitleTray } from './title-tray';
import { WhenTray } from './when-tray';

const WHEN_WIDTH = 104;
/** Narrower than this, at the text's size, the day goes under the title. */
const MIN_WIDTH_SIDE_BY_SIDE = 320;

interface Props {
  row: PreviewRow;
  isFirst: boolean;
  saysFits: boolean;
}

/** An opened row comes into view and keeps its height, or a shorter title would move the next word from under the thumb. */
function useOpening(part: RowPart | null) {
  const reveal = use(RevealContext);
  const rowRef = useRef<View>(null);
  const lineRef = useRef<View>(null);
  const [heightAsOpened, setHeightAsOpened] = useState(0);
  useEffect(() => {
    if (!part || !rowRef.current) return;
    reveal?.(rowRef.current);
    lineRef.current?.measure((_x, _y, _width, height) => setHeightAsOpened(height));
  }, [part, reveal]);
  return { rowRef, lineRef, minHeight: part ? heightAsOpened : undefined };
}

function RowLineContent({ row, isFirst, saysFits }: Props): ReactNode {
  const styles = useStyles();
  const growth = useTextGrowth();
  const isSideBySide = useWindowDimensions().width / growth >= MIN_WIDTH_SIDE_BY_SIDE;
  const { scope } = use(RowsOwnerContext);
  const edit = useRowEditor(row);
  const openPart = useReviewStore(({ open }) => (open?.scope === scope && open.key === row.key ? open.part : null));
  const { rowRef, lineRef, minHeight } = useOpening(openPart);
  const { effect, isIncluded, fit } = row;
  const { verb, title, day, time, details } = describeRow(row, useWording(), useZone());
  const name = [verb, title].filter(Boolean).join(' ');
  const opening = (part: RowPart) => ({
    'aria-expanded': openPart === part,
    onPress(): void {
      Keyboard.dismiss();
      if (openPart === part) showRows();
      else openRow(row.key, part, scope);
    },
  });
  const isInANote =
    fit?.kind === 'conflict' || (fit?.kind === 'past' && row.item.doubts.some(({ kind }) => kind.startsWith('past')));
  const badge = isInANote || (fit?.kind === 'fits' && !saysFits) ? null : fit;
  const hasOwnTime = effect.kind === 'add' || effect.kind === 'update';

  return (
    <View ref={rowRef} role="group" aria-label={name} style={[!isFirst && styles.ruled, openPart && styles.open]}>
      <View ref={lineRef} style={[styles.line, { minHeight }]}>
        {effect.kind === 'absent' || (effect.kind === 'known' && effect.where === 'removed') ? (
          <View style={styles.noTick}>
            <Icon name="slash" color="muted" size={SIZE.smallIcon} />
          </View>
        ) : (
          <Checkbox
            tone="tint"
            label={`Include ${name}`}
            isChecked={isIncluded}
            onChange={(included) => edit({ included })}
          />
        )}
        <View style={[layout.fill, isSideBySide && styles.columns]}>
          <Tappable
            {...opening(effect.kind === 'add' ? 'title' : 'target')}
            accessibilityHint={effect.kind === 'add' ? 'Offers other titles' : 'Offers other items'}
            style={[styles.part, isSideBySide && layout.fill]}
          >
            <Text variant="pencil" color={isIncluded ? 'text' : 'muted'} numberOfLines={openPart ? undefined : 2}>
              {verb !== null && (
                <Text
                  variant="strong"
                  color={!isIncluded ? 'muted' : verb === 'Remove' ? 'danger' : 'tint'}
                  style={styles.upright}
                >
                  {verb}{' '}
                </Text>
              )}
              {title}
            </Text>
            {(details.length > 0 || badge) && (
              <View style={styles.facts}>
                <FitBadge fit={badge} />
                {details.length > 0 && (
                  <Text
                    variant="caption"
                    color="muted"
                    numberOfLines={openPart || verb ? undefined : 2}
                    style={layout.shrink}
                  >
                    {details.join('\u00A0· ')}
                  </Text>
                )}
              </View>
            )}
          </Tappable>
          <Tappable
            {...opening(hasOwnTime ? 'when' : 'target')}
            accessibilityHint={hasOwnTime ? 'Offers other days and times' : 'Offers other items'}
            style={[styles.part, isSideBySide ? [styles.when, { minWidth: WHEN_WIDTH * growth }] : styles.whenBelow]}
          >
            <Text variant="label" color={isIncluded && hasOwnTime ? 'tint' : 'muted'}>
              {day}
            </Text>
            {time !== '' && (
              <Text variant="small" color="muted">
                {time}
              </Text>
            )}
          </Tappable>
        </View>
      </View>
      {isIncluded && <RowNotes row={row} />}
      {openPart !== null && (
        <View style={styles.tray}>
          {openPart === 'title' && <TitleTray row={row} />}
          {openPart === 'when' && <WhenTray row={row} />}
          {openPart === 'target' && <TargetTray row={row} />}
        </View>
      )}
    </View>
  );
}

function isUnchanged(before: Props, after: Props): boolean {
  const parts = ['item', 'effect', 'isIncluded', 'fit', 'targetId', 'match'] as const;
  return (
    before.isFirst === after.isFirst &&
    before.saysFits === after.saysFits &&
    parts.every((part) => isSameValue(before.row[part], after.row[part]))
  );
}

/** Each keystroke or correction makes every row anew, and nearly all come out the same. */
export const RowLine = memo(RowLineContent, isUnchanged);

const useStyles = themedStyles(({ colors }) => ({
  ruled: { borderTopWidth: SIZE.line, borderTopColor: colors.rule },
  open: { backgroundColor: colors.field },
  line: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: SPACE.hair },
  noTick: { width: SIZE.target, height: SIZE.target, alignItems: 'center', justifyContent: 'center' },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  part: { rowGap: SPACE.hair, paddingRight: SPACE.sm, paddingVertical: SPACE.hair },
  when: { rowGap: 0, alignItems: 'flex-end', paddingRight: SPACE.md },
  whenBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: SPACE.sm,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.hair,
    paddingBottom: SPACE.hair,
  },
  upright: { fontStyle: 'normal' },
  tray: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
}));
