import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { cancelPhotoReading, choosePhoto, readPhoto, turnPhoto, usePhotoStore } from '@/stores/photo/photo-store';
import { Button } from '../ui/button';
import { layout, Row } from '../ui/layout';

/** The next step for the photo. */
export function PhotoActions(): ReactNode {
  const { stage, photo, problem } = usePhotoStore();
  if (stage === 'choosing') {
    return (
      <Row wrap>
        <Button
          kind="secondary"
          icon="camera"
          label="Camera"
          onPress={() => choosePhoto('camera')}
          style={layout.grow}
        />
        <Button
          kind="secondary"
          icon="image"
          label="Library"
          onPress={() => choosePhoto('library')}
          style={layout.grow}
        />
      </Row>
    );
  }
  if (stage === 'reading') return <Button kind="secondary" label="Cancel" onPress={cancelPhotoReading} />;
  if (!photo || stage === 'read') return null;
  return <Button label={problem ? 'Try again' : 'Read photo'} disabled={stage !== 'ready'} onPress={readPhoto} />;
}

export function PhotoTools(): ReactNode {
  const { stage, origin } = usePhotoStore();
  const disabled = stage !== 'ready';
  const again =
    origin === 'camera'
      ? ({ icon: 'camera', label: 'Retake' } as const)
      : ({ icon: 'image', label: 'Change' } as const);
  return (
    <Row wrap gap="hair" style={styles.tools}>
      <Button kind="quiet" icon="rotate-cw" label="Turn" disabled={disabled} onPress={turnPhoto} />
      <Button kind="quiet" {...again} disabled={disabled} onPress={() => choosePhoto(origin)} />
    </Row>
  );
}

const styles = StyleSheet.create({ tools: { marginTop: SPACE.md, marginHorizontal: -SPACE.sm } });
