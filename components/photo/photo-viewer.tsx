import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import type { Photo } from '@/services/photo/prepare';
import { IconButton } from '../ui/button';
import { layout, Row } from '../ui/layout';
import { Overlay } from '../ui/overlay';
import { Text } from '../ui/text';
import { PictureStage } from './picture-stage';

const TITLE = 'Your photo';

/** Large enough to see that the small print is sharp. */
export function PhotoViewer({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactNode {
  return (
    <Overlay label={TITLE} ground="desk" onClose={onClose}>
      <Row style={styles.bar}>
        <Text variant="subtitle" role="heading" style={layout.fill}>
          {TITLE}
        </Text>
        <IconButton icon="x" label="Close" onPress={onClose} />
      </Row>
      <PictureStage picture={photo} label={TITLE} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACE.sm, paddingLeft: SPACE.lg, paddingRight: SPACE.md },
});
