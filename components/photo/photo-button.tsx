import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { offerPhotoSources, usePhotoStore } from '@/stores/photo/photo-store';
import { IconButton } from '../ui/button';

export function PhotoButton({ label = 'Add a photo' }: { label?: string }): ReactNode {
  const hasUnreadPhoto = usePhotoStore(({ photo }) => photo !== null);
  const start = (): Promise<void> => offerPhotoSources().then(() => Keyboard.dismiss());
  return <IconButton kind="secondary" icon="camera" label={label} disabled={hasUnreadPhoto} onPress={start} />;
}
