import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE } from '@/constants/theme';
import { errorsIn, type ItemForm, timingOf } from '@/core/editor/item-form';
import { resolveTiming } from '@/core/model/item';
import { periodOf } from '@/core/schedule/period';
import { useWording, useZone } from '@/hooks/use-clock';
import { themedStyles } from '@/hooks/use-theme';
import { IconButton } from '../ui/button';
import { Field, TextField } from '../ui/field';
import { Column, layout, Row } from '../ui/layout';
import { Picker } from '../ui/picker';
import { SwitchRow } from '../ui/rows';
import { PrepField } from './prep-field';

interface Props {
  form: ItemForm;
  onChange: (patch: Partial<ItemForm>) => void;
  showsErrors: boolean;
  canTickPrep?: boolean;
}

export function ItemFields({ form, onChange, showsErrors, canTickPrep = false }: Props): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const zone = useZone();
  const faults = errorsIn(form);
  const errors = showsErrors ? faults : {};
  const period = faults.duration ? null : periodOf(resolveTiming(timingOf(form), zone));
  return (
    <Column>
      <TextField
        label="Title"
        value={form.title}
        error={errors.title}
        autoFocus={!form.title}
        returnKeyType="done"
        onChangeText={(title) => onChange({ title })}
      />
      <Field label="Date" hint={wording.day(form.date)}>
        <Picker mode="date" label="Date" value={form.date} onChange={(date) => onChange({ date })} />
      </Field>
      <SwitchRow label="All day" value={form.allDay} onChange={(allDay) => onChange({ allDay })} />
      {!form.allDay && (
        <Row wrap style={styles.times}>
          <Field label="Start time" hint={form.start === null ? 'Not yet scheduled' : undefined} style={styles.start}>
            <View style={layout.row}>
              <View style={layout.fill}>
                <Picker mode="time" label="Start time" value={form.start} onChange={(start) => onChange({ start })} />
              </View>
              {form.start !== null && (
                <IconButton
                  icon="x"
                  color="muted"
                  label="Leave unscheduled"
                  onPress={() => onChange({ start: null })}
                />
              )}
            </View>
          </Field>
          <TextField
            label="Duration (min)"
            inputMode="numeric"
            selectTextOnFocus
            value={form.duration}
            hint={period ? `Ends ${wording.time(period.end)}` : undefined}
            error={errors.duration}
            onChangeText={(duration) => onChange({ duration })}
            style={styles.duration}
          />
        </Row>
      )}
      <PrepField form={form} error={errors.preps} canTick={canTickPrep} onChange={onChange} />
    </Column>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  times: { alignItems: 'flex-start' },
  start: { flexGrow: 1, flexShrink: 1, flexBasis: 4 * SIZE.target * textScale },
  duration: { flexGrow: 1, flexShrink: 1, flexBasis: 2.5 * SIZE.target * textScale },
}));
