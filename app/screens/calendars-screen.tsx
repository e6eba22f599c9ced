import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { DefaultTargetPage } from '@/components/calendars/default-target-page';
import { LinkPage } from '@/components/calendars/link-page';
import { Screen } from '@/components/ui/screen';
import { describeCommonFailure } from '@/core/cloud/describe-failure';
import { isCloudSetUp } from '@/services/cloud/settings';

export default function CalendarsScreen(): ReactNode {
  return (
    <Screen title="Calendars">
      <LinkPage
        kind="device"
        obstacle={
          Platform.OS === 'web' ? 'A browser can’t open it. Link it in the Dayleaf app on your phone.' : undefined
        }
      />
      <LinkPage kind="web" obstacle={isCloudSetUp() ? undefined : describeCommonFailure({ reason: 'not-set-up' })} />
      <DefaultTargetPage />
    </Screen>
  );
}
