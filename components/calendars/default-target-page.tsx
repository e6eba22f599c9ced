import type { ReactNode } from 'react';
import { defaultTargetCalendarId, targetsOf } from '@/stores/calendars/default-target';
import { changeLinks, useLinksStore } from '@/stores/calendars/links-store';
import { Column } from '../ui/layout';
import { Page, PageHeader } from '../ui/page';
import { Text } from '../ui/text';
import { TargetCalendarField } from './target-calendar-field';

export function DefaultTargetPage(): ReactNode {
  const links = useLinksStore();
  return (
    <Page>
      <Column>
        <PageHeader title="New items" />
        <TargetCalendarField
          label="Add new items to"
          hint="Each item can have its own calendar. Shared things go there only after you tap Add."
          value={defaultTargetCalendarId(links)}
          onChange={(defaultTargetId) => changeLinks({ defaultTargetId })}
        />
        {targetsOf(links).length === 0 && (
          <Text variant="small" color="muted">
            They stay in Dayleaf. Link a calendar that you can edit, and they can go there too.
          </Text>
        )}
      </Column>
    </Page>
  );
}
