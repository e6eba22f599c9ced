import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RowPatch } from '@/core/capture/draft/row-edit';
import type { PreviewRow } from '@/core/capture/preview';
import { otherTimesFor, retiming } from '@/core/capture/review/other-times';
import { DEFAULT_DURATION_MIN } from '@/core/model/limits';
import { describeRule } from '@/core/series/describe-rule';
import { describeMinutes } from '@/core/time/wording';
import { useToday, useWording } from '@/hooks/use-clock';
import { themedStyles } from '@/hooks/use-theme';
import { Column, Row } from '../ui/layout';
import { Picker } from '../ui/picker';
import { Text } from '../ui/text';
import { useRowEditor, useWholePreview } from './contexts';
import { type Option, Options, TrayLinks } from './tray-parts';

const MIN_PICKER_WIDTH = 140;

/** The other days and times in the text, each one tap away. */
export function WhenTray({ row }: { row: PreviewRow }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const edit = useRowEditor(row);
  const { item, match } = row;
  const { days, starts, lengths, lastDays } = otherTimesFor(row, useWholePreview().reading, useToday());
  const correct = (patch: RowPatch): void => edit({ patch, included: true });
  const option = (label: string, isChosen: boolean, patch: RowPatch): Option => ({
    label,
    isChosen,
    choose: () => correct(patch),
  });
  const repeat = row.effect.kind === 'add' && (item.repeat ?? match.item.repeat);
  return (
    <>
      <Options
        label="Day"
        options={days.map((date) => option(wording.date(date), date === item.date, retiming(item, { date })))}
      />
      <Options
        label="Time"
        options={[
          ...starts.map((to) => option(wording.clock(to.start), to.start === item.start, retiming(item, to))),
          option('No time', !item.start && !item.allDay, retiming(item, { start: null, durationMin: null })),
          option('All day', item.allDay, retiming(item, { start: null, durationMin: null, allDay: true })),
        ]}
      />
      {item.start !== null && (
        <Options
          label="Length"
          options={lengths.map((durationMin) =>
            option(describeMinutes(durationMin), durationMin === (item.durationMin ?? DEFAULT_DURATION_MIN), {
              durationMin,
            }),
          )}
        />
      )}
      {item.allDay && lastDays.length > 0 && (
        <Options
          label="Until"
          options={[
            option('One day', !item.span, { span: null }),
            ...lastDays.map((lastDay) =>
              option(wording.date(lastDay), lastDay === item.span?.lastDay, {
                span: { arrival: null, leaving: null, ...item.span, lastDay },
              }),
            ),
          ]}
        />
      )}
      {repeat ? (
        <Options
          label="Repeat"
          options={[
            option(describeRule(repeat.rule, item.date, wording), item.repeat !== null, { repeat }),
            option('Just once', item.repeat === null, { repeat: null }),
          ]}
        />
      ) : null}
      <Column gap="xs">
        <Text variant="caption" color="muted">
          Or any other
        </Text>
        <Row wrap>
          <View style={styles.picker}>
            <Picker
              mode="date"
              label="Another day"
              value={item.date}
              onChange={(date) => correct(retiming(item, { date }))}
            />
          </View>
          <View style={styles.picker}>
            <Picker
              mode="time"
              label="Another time"
              value={item.start}
              onChange={(start) => correct(retiming(item, { start }))}
            />
          </View>
        </Row>
      </Column>
      <TrayLinks row={row} />
    </>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  picker: { flexGrow: 1, flexBasis: MIN_PICKER_WIDTH * textScale },
}));
