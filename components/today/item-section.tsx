import { type ComponentProps, createContext, memo, type ReactNode, type Ref, use } from 'react';
import type { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { isEvent, type Listed } from '@/core/schedule/outlook';
import { EventLine } from '../item/event-line';
import { ItemLine } from '../item/item-line';
import { Section } from '../ui/section';

/** The line that Today scrolls to, wherever it is listed. */
export const SoughtLineContext = createContext<{ itemId?: string; attach?: Ref<View> }>({});

interface Props extends Pick<ComponentProps<typeof ItemLine>, 'day' | 'note' | 'hasGutter'> {
  title: string;
  lines: Listed[];
}

function Lines({ title, lines, ...lineProps }: Props): ReactNode {
  const { itemId, attach } = use(SoughtLineContext);
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      {lines.map((line) =>
        isEvent(line) ? (
          <EventLine key={line.key} event={line} day={lineProps.day} />
        ) : (
          <ItemLine key={line.id} ref={line.id === itemId ? attach : undefined} item={line} {...lineProps} />
        ),
      )}
    </Section>
  );
}

/** Each save lists every day anew, and nearly all come out the same. */
export const ItemSection = memo(
  Lines,
  ({ lines, ...rest }, { lines: nextLines, ...nextRest }) => shallow(lines, nextLines) && shallow(rest, nextRest),
);
