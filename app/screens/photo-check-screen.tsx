import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { AddBar } from '@/components/capture/add-bar';
import { PictureCheck } from '@/components/photo/check/picture-check';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { usePreview } from '@/hooks/use-preview';
import type { StackRoutes } from '@/services/navigation';
import { useDraftStore } from '@/stores/capture/draft-store';
import { picturedAs, usePicturesStore } from '@/stores/photo/pictures-store';

export default function PhotoCheckScreen({ route }: NativeStackScreenProps<StackRoutes, 'PhotoCheck'>): ReactNode {
  const { pageId } = route.params;
  const pictured = usePicturesStore(picturedAs(pageId));
  const draft = useDraftStore();
  const preview = usePreview(draft);
  const page = preview?.draft.pages.find(({ id }) => id === pageId);
  const isGone = !pictured || !draft.pages.some(({ id }) => id === pageId);
  const scroll = useRef<ScrollView>(null);
  return (
    <Screen
      title={`Check the ${pictured?.noun ?? 'photo'}`}
      scrolls={false}
      isWide
      hidesUndo
      footer={!isGone && <AddBar preview={preview} onShowChecks={() => scroll.current?.scrollTo({ y: 0 })} />}
    >
      {isGone ? (
        <EmptyState icon="image" title="Nothing is left to check" detail="Close this to go back to the box." />
      ) : (
        preview && page && <PictureCheck preview={preview} page={page} pictured={pictured} scrollRef={scroll} />
      )}
    </Screen>
  );
}
