import type { ReactNode } from 'react';
import { CODE } from '@/core/cloud/sign-in';
import { changeAddress, checkCode, type SentCode, typeCode, useSignInStore } from '@/stores/cloud/sign-in-store';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { CodeField } from './code-field';
import { ResendButton } from './resend-button';

export function CodeStep({ sent }: { sent: SentCode }): ReactNode {
  const { code, error, busyWith } = useSignInStore();
  return (
    <>
      <Text aria-live="polite">
        We sent a {sent.isResend ? 'new code' : 'code'} to{'\n'}
        <Text variant="strong">{sent.to}</Text>
      </Text>
      <CodeField
        code={code}
        error={error}
        hint={`It lasts ${CODE.lifeMin} minutes. Not there? Look in your spam folder.`}
        onChange={typeCode}
      />
      <Column gap="xs">
        <Button label="Sign in" isBusy={busyWith === 'checking'} onPress={checkCode} />
        <ResendButton key={sent.resendAt} resendAt={sent.resendAt} isBusy={busyWith === 'sending'} />
        <Button kind="quiet" label="Use another address" disabled={busyWith !== null} onPress={changeAddress} />
      </Column>
    </>
  );
}
