import type { RouteProp } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ItemEditor } from '@/components/editor/item-editor';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { Screen } from '@/components/ui/screen';
import type { StackRoutes } from '@/services/navigation';
import { openEditing } from '@/stores/schedule/editing';

export default function EditorScreen({ route }: { route: RouteProp<StackRoutes, 'Editor'> }): ReactNode {
  const [editing] = useState(() => openEditing(route.params));
  if (editing) return <ItemEditor initial={editing} />;
  return (
    <Screen title="Edit item">
      <Page>
        <EmptyState
          icon="trash-2"
          title="This item is gone"
          detail="It was deleted. Close this page to return to your plan."
        />
      </Page>
    </Screen>
  );
}
