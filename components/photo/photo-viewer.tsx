import { type ReactNode, useState } from 'react';
import { Image, Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { type Photo, photoUri } from '@/services/photo/prepare';
import { IconButton } from '../ui/button';
import { layout, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { SecondTapShield } from '../ui/second-tap-shield';

const TITLE = 'Your photo';
const ZOOM = 2.5;

/** Large enough to check a digit against the text that was read. */
export function PhotoViewer({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [isZoomed, setIsZoomed] = useState(false);
  const width = Math.min(useWindowDimensions().width, SIZE.column) * (isZoomed ? ZOOM : 1);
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
          <IconButton
            icon={isZoomed ? 'zoom-out' : 'zoom-in'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setIsZoomed(!isZoomed)}
          />
          <IconButton icon="x" label="Close" onPress={onClose} />
        </Row>
        <ScrollView contentContainerStyle={layout.grow}>
          <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.centre}>
            <Image
              aria-label={TITLE}
              source={{ uri: photoUri(photo) }}
              style={{ width, height: (width * photo.height) / photo.width }}
            />
          </ScrollView>
        </ScrollView>
      </View>
      <SecondTapShield />
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  desk: { flex: 1, backgroundColor: colors.desk },
  bar: { paddingVertical: SPACE.sm, paddingLeft: SPACE.lg, paddingRight: SPACE.md },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
}));
