import { type ReactNode, useState } from 'react';
import { Image, View } from 'react-native';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { type Photo, photoUri } from '@/services/photo/prepare';
import { Tappable } from '../ui/tappable';
import { PhotoViewer } from './photo-viewer';

/** A print tucked into the page. */
export function Print({ photo, longSide }: { photo: Photo; longSide: number }): ReactNode {
  const styles = useStyles();
  const side = (pixels: number): number =>
    Math.max(SIZE.target, (pixels * longSide) / Math.max(photo.width, photo.height));
  return (
    <View aria-hidden style={styles.print}>
      <Image source={{ uri: photoUri(photo) }} style={{ width: side(photo.width), height: side(photo.height) }} />
    </View>
  );
}

/** A tap shows it large. */
export function Thumbnail({ photo }: { photo: Photo }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable aria-label="View photo" onPress={() => setIsOpen(true)}>
        <Print photo={photo} longSide={2 * SIZE.target} />
      </Tappable>
      {isOpen && <PhotoViewer photo={photo} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  print: {
    padding: SPACE.xs,
    borderRadius: RADIUS.mark,
    backgroundColor: colors.page,
    boxShadow: SHADOW.page,
    transform: [{ rotate: '-2deg' }],
  },
}));
