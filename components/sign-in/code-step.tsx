import type { ReactNode } from 'react';
import { CODE } from '@/core/cloud/sign-in';
import { changeAddress, checkCode, typeCode } from '@/stores/account/sign-in';
import { type AwaitedCode, useSignInStore } from '@/stores/cloud/sign-in-store';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { CodeField } from './code-field';
import { ResendButton } from './resend-button';

const OPENINGS: Record<AwaitedCode['mail'], string> = {
  first: 'We sent a code to',
  again: 'We sent a new code to',
  earlier: 'No new code was sent. Use the latest one that went to',
};

export function CodeStep({ awaited }: { awaited: AwaitedCode }): ReactNode {
  const { code, error, busyWith } = useSignInStore();
  return (
    <>
      <Text aria-live="polite">
        {`${OPENINGS[awaited.mail]}\n`}
        <Text variant="strong">{awaited.to}</Text>
      </Text>
      <CodeField
        code={code}
        error={error}
        hint={`It lasts ${CODE.lifeMin} minutes. Not there? Look in your spam folder.`}
        onChange={typeCode}
      />
      <Column gap="xs">
        <Button label="Sign in" isBusy={busyWith === 'checking'} onPress={checkCode} />
        <ResendButton key={awaited.resendAt} resendAt={awaited.resendAt} isBusy={busyWith === 'sending'} />
        <Button kind="quiet" label="Use another address" disabled={busyWith !== null} onPress={changeAddress} />
      </Column>
    </>
  );
}
