import type { ReactNode } from 'react';
import { privacyPolicy } from '@/services/privacy-policy';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';

export const POLICY_TITLE = 'Privacy policy';

export function PolicyDialog({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Dialog title={POLICY_TITLE} onClose={onClose} actions={<Button kind="secondary" label="Done" onPress={onClose} />}>
      <Column gap="lg" tabIndex={0}>
        {privacyPolicy().map(({ heading, text }) => (
          <Column key={text} gap="hair">
            {heading ? (
              <Text variant="label" color="tint" role="heading" aria-level={3}>
                {heading}
              </Text>
            ) : null}
            <Text variant="small" selectable>
              {text}
            </Text>
          </Column>
        ))}
      </Column>
    </Dialog>
  );
}
