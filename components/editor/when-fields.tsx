import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE } from '@/constants/theme';
import { endingAt, endOf, lastingUntil, onDate } from '@/core/editor/form-times';
import { countOf } from '@/core/model/text';
import { daysBetween } from '@/core/time/day';
import { inSentence } from '@/core/time/wording';
import { useWording, useZone } from '@/hooks/use-clock';
import { themedStyles } from '@/hooks/use-theme';
import { Field, Input } from '../ui/field';
import { Column, Row } from '../ui/layout';
import { Picker } from '../ui/picker';
import { SwitchRow } from '../ui/rows';
import { Text } from '../ui/text';
import { errorProps, type FormProps } from './form-props';

export function WhenFields(props: FormProps): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const zone = useZone();
  const { form, onChange } = props;
  const { date, start, allDay, span } = form;
  const end = endOf(form, zone);
  const isUnscheduled = !allDay && !span && start === null;
  return (
    <Column gap="sm">
      <Field
        label={isUnscheduled ? `${wording.day(date)}, not yet scheduled` : `Starts ${inSentence(wording.day(date))}`}
      >
        <Row wrap>
          <View style={styles.date}>
            <Picker mode="date" label="Date" value={date} onChange={(day) => onChange(onDate(form, day))} />
          </View>
          {!allDay && (
            <View style={styles.time}>
              <Picker mode="time" label="Start time" value={start} onChange={(clock) => onChange({ start: clock })} />
            </View>
          )}
        </Row>
      </Field>
      <Field
        label={end.day === date ? 'Ends' : `Ends ${inSentence(wording.day(end.day))}`}
        {...errorProps(props, 'span')}
      >
        <Row wrap>
          <View style={styles.date}>
            <Picker
              mode="date"
              label="Last day"
              value={end.day}
              onChange={(day) => onChange(lastingUntil(form, day, zone))}
            />
          </View>
          {!allDay && (
            <View style={styles.time}>
              <Picker
                mode="time"
                label="End time"
                value={end.clock}
                onChange={(clock) => onChange(endingAt(form, clock, zone))}
              />
            </View>
          )}
        </Row>
      </Field>
      <Field {...errorProps(props, 'duration')}>
        <Row wrap style={styles.length}>
          <View style={styles.date}>
            <SwitchRow isBare label="All day" value={allDay} onChange={(value) => onChange({ allDay: value })} />
          </View>
          <Row style={[styles.time, styles.atEnd]}>
            {span && span.lastDay > date && (
              <Text color="muted">{countOf(daysBetween(date, span.lastDay) + 1, 'day')}</Text>
            )}
            {!span && !allDay && (
              <>
                <Text color="muted">Lasts</Text>
                <Input
                  aria-label="Duration (min)"
                  inputMode="numeric"
                  selectTextOnFocus
                  value={form.duration}
                  onChangeText={(duration) => onChange({ duration })}
                  style={styles.minutes}
                />
                <Text color="muted">min</Text>
              </>
            )}
          </Row>
        </Row>
      </Field>
    </Column>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  date: { flexGrow: 1, flexShrink: 1, flexBasis: 3.5 * SIZE.target * textScale },
  time: { flexGrow: 1, flexShrink: 1, flexBasis: 3.5 * SIZE.target * textScale },
  length: { rowGap: 0 },
  atEnd: { justifyContent: 'flex-end' },
  minutes: { width: 1.5 * SIZE.target * textScale, textAlign: 'center' },
}));
