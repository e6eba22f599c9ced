import type { ReactNode } from 'react';
import { describeCommonFailure } from '@/core/cloud/describe-failure';
import { isCloudSetUp } from '@/services/cloud/settings';
import { closeScreen } from '@/services/navigation';
import { useSignInStore } from '@/stores/cloud/sign-in-store';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Column } from '../ui/layout';
import { Page, PageHeader } from '../ui/page';
import { Text } from '../ui/text';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

const USUAL_REASON = 'Sign in to read photos and to have your plan on all your devices.';

export function SignInPage({ reason = USUAL_REASON }: { reason?: string }): ReactNode {
  const awaited = useSignInStore((state) => state.awaited);
  if (!isCloudSetUp()) {
    return (
      <Page>
        <EmptyState
          icon="cloud-off"
          title="There’s no sign-in here"
          detail={`${describeCommonFailure({ reason: 'not-set-up' })} Typed and pasted text is still read on this device.`}
        >
          <Button label="Go back" onPress={closeScreen} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page>
      <Column gap="lg">
        <PageHeader title={awaited ? 'Check your mail' : 'Your e-mail'}>
          <Text variant="capitals" color="muted">
            {awaited ? 2 : 1}&nbsp;of&nbsp;2
          </Text>
        </PageHeader>
        {awaited ? <CodeStep awaited={awaited} /> : <EmailStep reason={reason} />}
      </Column>
    </Page>
  );
}
