import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import type { Photo } from '@/services/photo/prepare';
import { IconButton } from '../ui/button';
import { layout, Row } from '../ui/layout';
import { SecondTapShield } from '../ui/second-tap-shield';
import { Text } from '../ui/text';
import { PictureStage } from './picture-stage';

const TITLE = 'Your photo';

/** Large enough to see that the small print is sharp. */
export function PhotoViewer({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={TITLE}
      onRequestClose={onClose}
    >
      <View style={[styles.desk, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={styles.bar}>
          <Text variant="subtitle" role="heading" style={layout.fill}>
            {TITLE}
          </Text>
          <IconButton icon="x" label="Close" onPress={onClose} />
        </Row>
        <PictureStage picture={photo} label={TITLE} />
      </View>
      <SecondTapShield />
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  desk: { flex: 1, backgroundColor: colors.desk },
  bar: { paddingVertical: SPACE.sm, paddingLeft: SPACE.lg, paddingRight: SPACE.md },
}));
