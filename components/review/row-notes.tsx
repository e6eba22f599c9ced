import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { asksIfWanted, type PreviewRow } from '@/core/capture/preview';
import { slotOf } from '@/core/capture/read-item';
import { describeTarget } from '@/core/capture/review/describe-row';
import { takeOtherReading } from '@/core/capture/review/other-reading';
import { retiming } from '@/core/capture/review/other-times';
import { mayBePlanned } from '@/core/capture/review/sections';
import type { Doubt } from '@/core/model/reading';
import { describeFit, type Fit } from '@/core/schedule/fit';
import { isWholeSeries, type Placeable } from '@/core/schedule/placing';
import { dayOf } from '@/core/time/zone';
import { describeSlots } from '@/core/timeline/describe-when';
import { freeSlotsFor } from '@/core/timeline/free-slots';
import { useNow, useWording, useZone } from '@/hooks/use-clock';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';
import { useRowEditor, useWholePreview } from './contexts';

const ICONS = { warning: 'help-circle', danger: 'alert-triangle' } as const;
const MIN_WORDS_WIDTH = 150;

/** A strip under a row: what is amiss, and the answers that mend it in one tap. */
function Note({ tone, words, children }: { tone: keyof typeof ICONS; words: string; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.note, { backgroundColor: colors[`${tone}Wash`] }]}>
      <View style={styles.words}>
        <Icon name={ICONS[tone]} color={tone} size={SIZE.smallIcon} />
        <Text variant="caption" style={layout.fill}>
          {words}
        </Text>
      </View>
      {children}
    </View>
  );
}

function DoubtNote({ row, doubt }: { row: PreviewRow; doubt: Doubt }): ReactNode {
  const wording = useWording();
  const edit = useRowEditor(row);
  const { item } = row;
  const { date, start } = doubt.other ?? item;
  const other = [
    date !== item.date && wording.date(date),
    start !== item.start && (start ? wording.clock(start) : 'no time'),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Note tone="warning" words={doubt.reason}>
      {other !== '' && (
        <Button
          kind="quiet"
          label={`Make it ${other}`}
          onPress={() => edit({ patch: takeOtherReading(item, doubt) })}
        />
      )}
    </Note>
  );
}

function ClashNote({ row, fit, placing }: { row: PreviewRow; fit: Fit; placing: Placeable }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const edit = useRowEditor(row);
  const { diary } = useWholePreview();
  const slots = freeSlotsFor(diary, placing, useNow());
  const [first] = fit.kind === 'conflict' && isWholeSeries(placing) ? fit.with : [];
  const day = first ? ` on ${wording.date(dayOf(first.start, diary.zone))}` : '';
  const free = slots.length > 0 ? `. ${describeSlots(slots, placing, wording, diary)}` : '';
  return (
    <Note tone="danger" words={describeFit(fit) + day + free}>
      <View style={styles.answers}>
        {slots.map(({ start }) => {
          const slot = slotOf({ date: placing.date, start }, diary.zone);
          return (
            <Button
              key={start}
              kind="quiet"
              label={wording.time(start)}
              aria-label={`Move to ${wording.moment(start)}`}
              onPress={() => edit({ patch: retiming(row.item, slot) })}
            />
          );
        })}
      </View>
    </Note>
  );
}

function ChoiceNote({ row }: { row: PreviewRow }): ReactNode {
  const styles = useStyles();
  const [wording, zone] = [useWording(), useZone()];
  const edit = useRowEditor(row);
  const { choices } = row.match;
  const asking = choices.length > 1 ? 'Which one is meant?' : 'Is this one meant?';
  return (
    <Note tone="warning" words={row.effect.kind === 'ask' ? asking : 'New, unless it is this one of yours:'}>
      <View style={styles.choices}>
        {choices.map((item) => (
          <Chip
            key={item.id}
            label={describeTarget(item, wording, zone)}
            onPress={() => edit({ targetId: item.id })}
            style={styles.choice}
          />
        ))}
        {row.effect.kind === 'ask' && row.match.standing === 'item' && (
          <Chip label="A new item" onPress={() => edit({ targetId: null })} style={styles.choice} />
        )}
      </View>
    </Note>
  );
}

export function RowNotes({ row }: { row: PreviewRow }): ReactNode {
  const { item, effect, fit, placing } = row;
  return (
    <>
      {(effect.kind === 'ask' || mayBePlanned(row)) && <ChoiceNote row={row} />}
      {item.doubts
        .filter((doubt) => !asksIfWanted(doubt))
        .map((doubt, index) => (
          <DoubtNote key={index} row={row} doubt={doubt} />
        ))}
      {fit?.kind === 'conflict' && placing && <ClashNote row={row} fit={fit} placing={placing} />}
    </>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: SPACE.xs,
  },
  words: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    flexGrow: 1,
    flexBasis: MIN_WORDS_WIDTH * textScale,
    paddingVertical: SPACE.xs + SPACE.hair,
    paddingLeft: (SIZE.target - SIZE.smallIcon) / 2,
  },
  choices: {
    width: '100%',
    alignItems: 'flex-start',
    gap: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingBottom: SPACE.sm,
  },
  choice: { backgroundColor: colors.page },
  answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
}));
