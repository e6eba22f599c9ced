import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/services/navigation';
import { useDraftStore } from '@/stores/capture/draft-store';
import { usePicturesStore } from '@/stores/photo/pictures-store';
import { UpgradePrompt } from '../cloud/upgrade-prompt';
import { layout, Row } from '../ui/layout';
import { CheckLink } from './check-link';
import { PhotoButton } from './photo-button';
import { PhotoCard } from './photo-card';

/** Always on the capture page, so it also holds the prompt that a spent quota opens. */
export function PhotoPanel(): ReactNode {
  const pages = useDraftStore((draft) => draft.pages);
  const all = usePicturesStore((state) => state.all);
  const pictured = pages.filter((page) => all.some(({ id }) => id === page.id));
  return (
    <>
      {pictured.map(({ id }, index) => (
        <Row key={id} gap="xs">
          <View style={layout.fill}>
            <CheckLink pageId={id} onPress={() => openScreen('PhotoCheck', { pageId: id })} />
          </View>
          {index === pictured.length - 1 && <PhotoButton label="Add another page" />}
        </Row>
      ))}
      <PhotoCard />
      <UpgradePrompt />
    </>
  );
}
