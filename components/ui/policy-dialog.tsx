import type { ReactNode } from 'react';
import { privacyPolicy } from '@/services/privacy-policy';
import { Button } from './button';
import { Dialog } from './dialog';
import { Column } from './layout';
import { Text } from './text';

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
