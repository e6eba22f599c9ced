import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { describeAllowance } from '@/core/cloud/describe-allowance';
import { QUOTA } from '@/core/cloud/quota';
import { dayOf } from '@/core/time/zone';
import { useFreshAllowance } from '@/hooks/use-allowance';
import { useWording, useZone } from '@/hooks/use-clock';
import { closeUpgradePrompt, useUpgradePromptStore } from '@/stores/cloud/upgrade-prompt-store';
import { useQuestionStore } from '@/stores/question-store';
import { SubscribeButtons } from '../account/subscribe-buttons';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';

/** For any screen that reads in the cloud. It steps aside for sign-in or a question, and comes back after. */
export function UpgradePrompt(): ReactNode {
  const isOpen = useUpgradePromptStore((state) => state.isOpen);
  const isAsking = useQuestionStore((state) => state.questions.length > 0);
  return useIsFocused() && isOpen && !isAsking ? <OpenPrompt /> : null;
}

function OpenPrompt(): ReactNode {
  const allowance = useFreshAllowance();
  const wording = useWording();
  const zone = useZone();
  const isSubscriber = allowance.kind === 'subscription';
  return (
    <Dialog
      title={allowance.kind === 'ended' ? describeAllowance(allowance) : 'No cloud runs left'}
      onClose={closeUpgradePrompt}
      actions={<Button kind="secondary" label={isSubscriber ? 'OK' : 'Not now'} onPress={closeUpgradePrompt} />}
    >
      <Text>
        {isSubscriber
          ? `Your next ${QUOTA.monthlyRuns} runs start on ${wording.date(dayOf(allowance.resetsAt, zone))}.`
          : `Subscribe to have ${QUOTA.monthlyRuns} photos or texts a month read in the cloud.`}
      </Text>
      <Text variant="small" color="muted">
        Typed and pasted text is still parsed on this device, and that is always free.
      </Text>
      {!isSubscriber && <SubscribeButtons />}
    </Dialog>
  );
}
