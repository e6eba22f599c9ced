import { type ComponentProps, createContext, type ReactNode, type Ref, use } from 'react';
import { View } from 'react-native';
import type { Item } from '@/core/model/records';
import type { DiaryEvent } from '@/core/schedule/diary';
import { EventLine } from '../item/event-line';
import { ItemLine } from '../item/item-line';
import { Section } from '../ui/section';

/** The line that Today scrolls to, wherever it is listed. */
export const SoughtLineContext = createContext<{ itemId?: string; attach?: Ref<View> }>({});

interface Props extends Pick<ComponentProps<typeof ItemLine>, 'note' | 'hasGutter'> {
  title: string;
  lines: (Item | DiaryEvent)[];
}

export function ItemSection({ title, lines, ...lineProps }: Props): ReactNode {
  const { itemId, attach } = use(SoughtLineContext);
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      {lines.map((line) =>
        'key' in line ? (
          <EventLine key={line.key} event={line} />
        ) : (
          <View key={line.id} ref={line.id === itemId ? attach : undefined}>
            <ItemLine item={line} {...lineProps} />
          </View>
        ),
      )}
    </Section>
  );
}
