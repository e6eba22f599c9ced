import type { ReactNode } from 'react';
import type { Preview } from '@/core/capture/preview';
import { countOf } from '@/core/model/text';
import { addCapture } from '@/stores/capture/add-capture';
import { Button } from '../ui/button';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';

/** The preview may run off the screen or under the keyboard, so its doubts are counted where the thumb is. */
export function AddBar({ preview }: { preview: Preview }): ReactNode {
  const rows = preview.rows.filter((row) => row.isIncluded);
  const doubtful = rows.filter(({ item }) => item.doubts.length > 0).length;
  return (
    <>
      {rows.length > 0 && (
        <Text
          variant="caption"
          color={doubtful > 0 ? 'warning' : 'muted'}
          aria-live="polite"
          style={layout.centredText}
        >
          Found {countOf(rows.length, 'item')}
          {doubtful > 0 && ` · ${doubtful} to check`}
        </Text>
      )}
      <Button label="Add to plan" disabled={rows.length === 0} onPress={() => addCapture(preview)} />
    </>
  );
}
