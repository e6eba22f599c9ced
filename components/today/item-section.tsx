import { type ComponentProps, createContext, type ReactNode, type Ref, use } from 'react';
import { View } from 'react-native';
import type { Item } from '@/core/model/records';
import { ItemLine } from '../item/item-line';
import { Section } from '../ui/section';

/** The line that Today scrolls to, wherever it is listed. */
export const SoughtLineContext = createContext<{ itemId?: string; attach?: Ref<View> }>({});

interface Props extends Pick<ComponentProps<typeof ItemLine>, 'note' | 'hasGutter'> {
  title: string;
  items: Item[];
}

export function ItemSection({ title, items, ...lineProps }: Props): ReactNode {
  const { itemId, attach } = use(SoughtLineContext);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.map((item) => (
        <View key={item.id} ref={item.id === itemId ? attach : undefined}>
          <ItemLine item={item} {...lineProps} />
        </View>
      ))}
    </Section>
  );
}
