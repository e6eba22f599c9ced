import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { closePhoto, usePhotoStore } from '@/stores/photo/photo-store';
import { RunsLine } from '../cloud/runs-line';
import { UploadBar } from '../cloud/upload-bar';
import { IconButton } from '../ui/button';
import { Column, layout, Row } from '../ui/layout';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';
import { PhotoActions, PhotoTools } from './photo-actions';
import { PhotoProblemBanner } from './photo-problem-banner';
import { Thumbnail } from './thumbnail';

const WORDS = {
  choosing: { title: 'Read a photo', detail: 'A school letter, an invitation, a timetable or a screenshot.' },
  preparing: { title: 'Getting it ready…', detail: null },
  ready: { title: 'Is it all in view?', detail: null },
  sending: { title: 'Sending your photo…', detail: 'A slow connection is fine.' },
  reading: { title: 'Reading your photo…', detail: 'This takes a few seconds.' },
};

/** A photo on its way to the box: chosen, looked over, sent and read. */
export function PhotoCard(): ReactNode {
  const styles = useStyles();
  const { stage, photo, problem, sent } = usePhotoStore();
  if (stage === 'closed') return null;
  const { title, detail } = WORDS[stage === 'reading' && sent < 1 ? 'sending' : stage];
  return (
    <Column role="group" aria-label="Photo" style={styles.panel}>
      <Row gap="md" style={styles.top}>
        {photo && <Thumbnail photo={photo} />}
        <View style={layout.fill}>
          <Row>
            {(stage === 'preparing' || stage === 'reading') && <Spinner />}
            <Text variant="strong" aria-live="polite" style={layout.fill}>
              {title}
            </Text>
            {stage !== 'reading' && (
              <IconButton
                icon="x"
                color="muted"
                label={photo ? 'Remove photo' : 'No photo after all'}
                onPress={closePhoto}
                style={styles.close}
              />
            )}
          </Row>
          {detail ? (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          ) : (
            photo && <PhotoTools />
          )}
        </View>
      </Row>
      {stage === 'reading' && <UploadBar sent={sent} />}
      {problem && <PhotoProblemBanner problem={problem} />}
      <PhotoActions />
      <RunsLine namesCost />
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: { padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.desk },
  top: { alignItems: 'flex-start' },
  close: { margin: -SPACE.md + SPACE.hair },
}));
