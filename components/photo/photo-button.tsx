import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { startPhoto, usePhotoStore } from '@/stores/photo/photo-store';
import { IconButton } from '../ui/button';

export function PhotoButton(): ReactNode {
  const hasUnreadPhoto = usePhotoStore(({ photo, stage }) => photo !== null && stage !== 'read');
  const start = (): Promise<void> => startPhoto().then(() => Keyboard.dismiss());
  return <IconButton kind="secondary" icon="camera" label="Add a photo" disabled={hasUnreadPhoto} onPress={start} />;
}
