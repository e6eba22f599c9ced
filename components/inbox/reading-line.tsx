import type { ReactNode } from 'react';
import { cancelAttempt, useProgressStore } from '@/stores/shares/progress-store';
import { UploadBar } from '../cloud/upload-bar';
import { Button } from '../ui/button';
import { layout, Row } from '../ui/layout';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';

export function ReadingLine({ shareId, noun }: { shareId: string; noun: string }): ReactNode {
  const sent = useProgressStore((all) => all[shareId]?.sent) ?? 1;
  return (
    <>
      <Row>
        <Spinner />
        <Text variant="label" role="status" aria-live="polite" style={layout.fill}>
          {sent < 1 ? 'Sending' : 'Reading'} the {noun}…
        </Text>
        <Button kind="quiet" label="Cancel" onPress={() => cancelAttempt(shareId)} />
      </Row>
      {sent < 1 && <UploadBar sent={sent} />}
    </>
  );
}
