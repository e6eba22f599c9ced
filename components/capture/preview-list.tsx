import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { Preview, PreviewRow } from '@/core/capture/preview';
import { CALENDAR_FAULT_WORDS, isCalendarFault } from '@/core/ics/calendar-text';
import { groupBy } from '@/core/model/collections';
import { LIMITS } from '@/core/model/limits';
import { countOf } from '@/core/model/text';
import { useWording } from '@/hooks/use-clock';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { PencilRow } from './pencil-row';
import { RowDialog } from './row-dialog';

const ROWS_AT_A_TIME = 30;

const LIMIT_NAMES = {
  captureChars: countOf(LIMITS.captureChars, 'character'),
  captureItems: countOf(LIMITS.captureItems, 'item'),
};

export function PreviewList({ preview: { rows, pastLimit, parser } }: { preview: Preview }): ReactNode {
  const wording = useWording();
  const [count, setCount] = useState(ROWS_AT_A_TIME);
  const [changing, setChanging] = useState<PreviewRow | null>(null);
  if (pastLimit && isCalendarFault(pastLimit)) return <Banner tone="warning" text={CALENDAR_FAULT_WORDS[pastLimit]} />;
  if (pastLimit) {
    return (
      <Banner
        tone="warning"
        text={`One capture takes up to ${LIMIT_NAMES[pastLimit]}, and this has more. Your text is still in the box: add it in parts.`}
      />
    );
  }
  if (rows.length === 0)
    return (
      <Banner tone="info" text="Nothing to do was found yet. Keep typing, or tap a line below to make it an item." />
    );
  return (
    <View role="group" aria-label="Preview">
      {[...groupBy(rows.slice(0, count), ({ item }) => item.date)].map(([day, ofDay]) => (
        <Section key={day} title={wording.day(day)}>
          <Column gap="sm">
            {ofDay.map((row) => (
              <PencilRow key={row.key} row={row} onChange={setChanging} />
            ))}
          </Column>
        </Section>
      ))}
      {rows.length > count && (
        <Button
          kind="quiet"
          label={`Show more of the ${rows.length} items`}
          onPress={() => setCount(count + ROWS_AT_A_TIME)}
        />
      )}
      {parser === 'on_device_model' && (
        <Text variant="caption" color="muted" role="status">
          Organised by this phone’s own model. Nothing was sent.
        </Text>
      )}
      {changing && <RowDialog row={changing} onClose={() => setChanging(null)} />}
    </View>
  );
}
