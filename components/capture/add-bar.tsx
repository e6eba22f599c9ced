import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import type { Preview } from '@/core/capture/preview';
import { needsCheck } from '@/core/capture/review/sections';
import { deedOf, describeTally, mainActionOf } from '@/core/capture/review/tally';
import { openTab } from '@/services/navigation';
import { addCapture, type Sequels } from '@/stores/capture/add-capture';
import { clearDraft, emptyDraft } from '@/stores/capture/draft-store';
import { showRows } from '@/stores/capture/review-store';
import { Button } from '../ui/button';
import { layout, Row } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';

export const SEQUELS = { onAdded: () => openTab('Today'), onUndone: () => openTab('Capture') } satisfies Sequels;

interface Props {
  preview: Preview | null;
  /** Brings the top of the rows into view. */
  onShowChecks?: () => void;
}

/** The rows may run off the screen or under the keyboard, so they are summed up where the thumb is. */
export function AddBar({ preview, onShowChecks }: Props): ReactNode {
  const rows = preview?.rows.filter((row) => row.isIncluded) ?? [];
  const toCheck = rows.filter(needsCheck).length;
  const action = mainActionOf(preview);
  const tally = (
    <Text variant="small" aria-live="polite">
      {describeTally(rows.map(deedOf), 'coming')}
    </Text>
  );
  const showChecks = (): void => {
    Keyboard.dismiss();
    showRows();
    onShowChecks?.();
  };
  const finish = (): void => {
    // A booking has its own Undo, which brings the text back too.
    if (preview?.questions.length) emptyDraft();
    else clearDraft();
    SEQUELS.onAdded();
  };
  return (
    <Row wrap gap="xs">
      {toCheck > 0 ? (
        <Tappable onPress={showChecks} style={styles.tally}>
          {tally}
          <Text variant="label" color="warning">
            {toCheck} to check
          </Text>
        </Tappable>
      ) : (
        rows.length > 0 && <View style={styles.tally}>{tally}</View>
      )}
      <Button
        label={action}
        disabled={rows.length === 0 && action !== 'Done'}
        onPress={action === 'Done' ? finish : () => preview && addCapture(preview, SEQUELS)}
        style={layout.grow}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ tally: { maxWidth: '100%', paddingLeft: SPACE.xs, paddingRight: SPACE.md } });
