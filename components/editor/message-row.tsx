import { type ReactNode, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { SIZE } from '@/constants/theme';
import { messageOf } from '@/core/editor/message';
import type { Item } from '@/core/model/records';
import { usePlan } from '@/hooks/use-plan';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { MarkedText } from '../ui/marked-text';
import { LinkRow } from '../ui/rows';
import { Text } from '../ui/text';

export function MessageRow({ item }: { item: Item }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!item.sourceText && !item.captureId) return null;
  return (
    <>
      <LinkRow icon="message-square" label="Show the message" onPress={() => setIsOpen(true)} />
      {isOpen && <MessageDialog item={item} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function MessageDialog({ item, onClose }: { item: Item; onClose: () => void }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const { text, spans, isWhole } = messageOf(item, usePlan());
  // Text can't be measured within a paragraph, so the item's first line begins one of its own.
  const cut = text.slice(0, spans[0]?.start ?? 0).lastIndexOf('\n') + 1;
  return (
    <Dialog
      title="The message"
      scrollRef={scrollRef}
      onClose={onClose}
      actions={<Button kind="secondary" label="Done" onPress={onClose} />}
    >
      {!isWhole && (
        <Text variant="small" color="muted">
          The whole message isn’t on this device.{text ? ' These are this item’s words.' : ''}
        </Text>
      )}
      <View tabIndex={0}>
        {cut > 0 && <Text selectable>{text.slice(0, cut - 1)} </Text>}
        <View
          onLayout={({ nativeEvent }) =>
            scrollRef.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - SIZE.target), animated: false })
          }
        >
          <MarkedText
            text={text.slice(cut)}
            marks={spans.map(({ start, end }) => ({ start: start - cut, end: end - cut }))}
          />
        </View>
      </View>
    </Dialog>
  );
}
