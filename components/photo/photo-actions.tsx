import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { navigationRef, openScreen } from '@/services/navigation';
import { cancelPhotoReading, choosePhoto, readPhoto, turnPhoto, usePhotoStore } from '@/stores/photo/photo-store';
import { Button } from '../ui/button';
import { layout, Row } from '../ui/layout';

const ANOTHER = {
  camera: { icon: 'camera', tool: 'Retake', step: 'Take another' },
  library: { icon: 'image', tool: 'Change', step: 'Choose another' },
} as const;

/** Sending the same photo again would end the same way. */
const FAULTS_OF_THE_PHOTO = ['unreadable', 'nothing-found', 'too-many-items'];

/** Someone who has gone elsewhere meanwhile is left there. */
const read = (): Promise<void> =>
  readPhoto((pageId) => navigationRef.getCurrentRoute()?.name === 'Capture' && openScreen('PhotoCheck', { pageId }));

/** The next step for the photo. */
export function PhotoActions(): ReactNode {
  const { stage, photo, problem, origin } = usePhotoStore();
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
  if (!photo) return null;
  if (problem && FAULTS_OF_THE_PHOTO.includes(problem.reason)) {
    return (
      <Row wrap>
        <Button label={ANOTHER[origin].step} onPress={() => choosePhoto(origin)} style={layout.grow} />
        <Button kind="secondary" label="Try again" onPress={read} style={layout.grow} />
      </Row>
    );
  }
  return <Button label="Read photo" disabled={stage !== 'ready'} onPress={read} />;
}

export function PhotoTools(): ReactNode {
  const { stage, origin } = usePhotoStore();
  const disabled = stage !== 'ready';
  const { icon, tool } = ANOTHER[origin];
  return (
    <Row wrap gap="hair" style={styles.tools}>
      <Button kind="quiet" icon="rotate-cw" label="Turn" disabled={disabled} onPress={turnPhoto} />
      <Button kind="quiet" icon={icon} label={tool} disabled={disabled} onPress={() => choosePhoto(origin)} />
    </Row>
  );
}

const styles = StyleSheet.create({ tools: { marginTop: SPACE.md, marginHorizontal: -SPACE.sm } });
