import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE } from '@/constants/theme';
import { endingAt, endOf, lastingUntil, onDate } from '@/core/editor/form-times';
import { canBeDeadline, isDueOnly } from '@/core/editor/item-form';
import { countOf } from '@/core/model/text';
import { daysBetween } from '@/core/time/day';
import { inSentence } from '@/core/time/time-wording';
import { useWording, useZone } from '@/hooks/use-clock';
import { themedStyles } from '@/hooks/use-theme';
import { Field } from '../ui/field';
import { Column, Row } from '../ui/layout';
import { NumberInWords } from '../ui/number-in-words';
import { Picker, type PickerProps } from '../ui/picker';
import { SwitchRow } from '../ui/rows';
import { Text } from '../ui/text';
import { errorProps, type FormProps } from './form-props';

export function WhenFields(props: FormProps): ReactNode {
  const wording = useWording();
  const { form, onChange } = props;
  const { date, start, allDay, span } = form;
  const isUnscheduled = !allDay && !span && start === null;
  return (
    <Column gap="sm">
      <Field
        label={
          isUnscheduled
            ? `${wording.day(date)}, not yet scheduled`
            : `${isDueOnly(form) ? 'Due' : 'Starts'} ${inSentence(wording.day(date))}`
        }
      >
        <Row wrap>
          <HalfPicker mode="date" label="Date" value={date} onChange={(day) => onChange(onDate(form, day))} />
          {!allDay && (
            <HalfPicker mode="time" label="Start time" value={start} onChange={(clock) => onChange({ start: clock })} />
          )}
        </Row>
      </Field>
      {canBeDeadline(form) && (
        <SwitchRow
          isBare
          label="Deadline"
          detail="Due by then, and takes no time"
          value={form.isDeadline}
          onChange={(isDeadline) => onChange({ isDeadline })}
        />
      )}
      {!isDueOnly(form) && <EndFields {...props} />}
    </Column>
  );
}

function EndFields(props: FormProps): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const zone = useZone();
  const { form, onChange } = props;
  const { date, allDay, span } = form;
  const end = endOf(form, zone);
  return (
    <>
      <Field
        label={end.day === date ? 'Ends' : `Ends ${inSentence(wording.day(end.day))}`}
        {...errorProps(props, 'span')}
      >
        <Row wrap>
          <HalfPicker
            mode="date"
            label="Last day"
            value={end.day}
            onChange={(day) => onChange(lastingUntil(form, day, zone))}
          />
          {!allDay && (
            <HalfPicker
              mode="time"
              label="End time"
              value={end.clock}
              onChange={(clock) => onChange(endingAt(form, clock, zone))}
            />
          )}
        </Row>
      </Field>
      <Field {...errorProps(props, 'duration')}>
        <View style={styles.length}>
          <View style={styles.allDay}>
            <SwitchRow isBare label="All day" value={allDay} onChange={(value) => onChange({ allDay: value })} />
          </View>
          {span && span.lastDay > date && <Text>Lasts {countOf(daysBetween(date, span.lastDay) + 1, 'day')}</Text>}
          {!span && !allDay && (
            <NumberInWords
              label="Duration (min)"
              before="Lasts"
              after="min"
              value={form.duration}
              onChange={(duration) => onChange({ duration })}
            />
          )}
        </View>
      </Field>
    </>
  );
}

/** Two lie side by side where the text leaves room. */
function HalfPicker(props: PickerProps): ReactNode {
  return (
    <View style={useStyles().picker}>
      <Picker {...props} />
    </View>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  picker: { flexGrow: 1, flexShrink: 1, flexBasis: 3.25 * SIZE.target * textScale },
  length: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  allDay: { minWidth: 2.75 * SIZE.target * textScale },
}));
