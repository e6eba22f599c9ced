import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import type { Photo } from '@/services/photo/prepare';
import { Overlay } from '../ui/overlay';
import { TitleBar } from '../ui/title-bar';
import { PictureStage } from './picture-stage';

const TITLE = 'Your photo';

/** Large enough to see that the small print is sharp. */
export function PhotoViewer({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactNode {
  return (
    <Overlay label={TITLE} ground="desk" onClose={onClose}>
      <TitleBar title={TITLE} onClose={onClose} style={styles.bar} />
      <PictureStage picture={photo} label={TITLE} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACE.sm, paddingLeft: SPACE.lg, paddingRight: SPACE.md },
});
