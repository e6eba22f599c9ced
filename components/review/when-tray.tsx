import type { ReactNode } from 'react';
import type { RowPatch } from '@/core/capture/draft/row-edit';
import type { PreviewRow } from '@/core/capture/preview';
import { minutesUntil, otherTimesFor, retiming } from '@/core/capture/review/other-times';
import { DEFAULT_DURATION_MIN } from '@/core/model/limits';
import { describeRule } from '@/core/series/describe-rule';
import { clockAfter } from '@/core/time/clock';
import type { Day } from '@/core/time/day';
import { describeMinutes } from '@/core/time/time-wording';
import { useToday, useWording } from '@/hooks/use-clock';
import { useTextGrowth } from '@/hooks/use-theme';
import { Column, layout, Row } from '../ui/layout';
import { Picker, type PickerProps } from '../ui/picker';
import { Text } from '../ui/text';
import { useRowEditor, useWholePreview } from './contexts';
import { type Option, Options, TrayLinks } from './tray-parts';

const MIN_PICKER_WIDTH = { date: 150, time: 130 };

function AnyOther(props: PickerProps): ReactNode {
  const width = MIN_PICKER_WIDTH[props.mode] * useTextGrowth();
  return (
    <Column gap="xs" style={[layout.grow, { flexBasis: width }]}>
      <Text variant="caption" color="muted" aria-hidden>
        {props.label}
      </Text>
      <Picker {...props} />
    </Column>
  );
}

/** The other days and times in the text, each one tap away. */
export function WhenTray({ row }: { row: PreviewRow }): ReactNode {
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
  const until = (lastDay: Day): RowPatch => ({
    span: lastDay > item.date ? { arrival: null, leaving: null, ...item.span, lastDay } : null,
  });
  const { start } = item;
  const minutes = item.durationMin ?? (item.isDeadline ? 0 : DEFAULT_DURATION_MIN);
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
          options={[
            ...lengths.map((durationMin) =>
              option(describeMinutes(durationMin), durationMin === minutes, { durationMin }),
            ),
            option('Deadline', minutes === 0, { kind: 'task', durationMin: null, isDeadline: true }),
          ]}
        />
      )}
      {item.allDay && lastDays.length > 0 && (
        <Options
          label="Until"
          options={[
            option('One day', !item.span, { span: null }),
            ...lastDays.map((lastDay) => option(wording.date(lastDay), lastDay === item.span?.lastDay, until(lastDay))),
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
      <Row wrap>
        <AnyOther
          mode="date"
          label="Another day"
          value={item.date}
          onChange={(date) => correct(retiming(item, { date }))}
        />
        {item.allDay ? (
          <AnyOther
            mode="date"
            label="Another last day"
            value={item.span?.lastDay ?? item.date}
            onChange={(day) => correct(until(day))}
          />
        ) : (
          <AnyOther
            mode="time"
            label="Another time"
            value={start}
            onChange={(clock) => correct(retiming(item, { start: clock }))}
          />
        )}
        {start !== null && (
          <AnyOther
            mode="time"
            label="Another end"
            value={clockAfter(start, minutes)}
            onChange={(end) => correct({ durationMin: minutesUntil(start, end) })}
          />
        )}
      </Row>
      <TrayLinks row={row} />
    </>
  );
}
