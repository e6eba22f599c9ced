import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Animated, Image, Platform, StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { type Frame, frameAround } from '@/core/model/page';
import type { Point, Size } from '@/core/photo/outlines';
import { inPicture, moved, showing } from '@/core/photo/viewpoint';
import { themedStyles } from '@/hooks/use-theme';
import { type Photo, photoUri } from '@/services/photo/prepare';
import { IconButton } from '../ui/button';
import { useTouches } from './use-touches';
import { useViewpoint } from './use-viewpoint';

const WHOLE: Frame = { left: 0, top: 0, width: 1, height: 1 };
const ZOOM_STEP = 2.5;

interface Props {
  picture: Photo;
  label: string;
  /** The part to bring into view, whenever it changes. */
  focus?: Frame | null;
  /** In the picture's pixels, with a thumb's reach in the same. */
  onTap?: (at: Point, reach: number) => void;
  /** While this is given, one finger draws a frame, and it takes two to move the picture. */
  onFrame?: (frame: Frame) => void;
  /** They lie on the picture, and are placed in percentages of it. */
  children?: ReactNode;
}

/** A picture to pinch, drag and tap. */
export function PictureStage({ picture, label, focus, onTap, onFrame, children }: Props): ReactNode {
  const styles = useStyles();
  const [stage, setStage] = useState<Size>({ width: 0, height: 0 });
  const scene = { picture, stage };
  const view = useViewpoint(picture);

  const refocus = useEffectEvent(() => stage.height > 0 && view.glideTo(showing(focus ?? WHOLE, scene)));
  const subject = JSON.stringify([focus, stage]);
  useEffect(() => void refocus(), [subject]);
  const [zoomedOn, setZoomedOn] = useState<string>();
  const isZoomed = zoomedOn === subject;

  const cornerAt = (point: Point): Frame => {
    const { x, y } = inPicture(view.now(), point);
    const share = (value: number): number => Math.min(1, Math.max(0, value));
    return { left: share(x / picture.width), top: share(y / picture.height), width: 0, height: 0 };
  };
  const touches = useTouches({
    onTap: (at) => onTap?.(inPicture(view.now(), at), SIZE.target / 2 / view.now().scale),
    onDrag: ({ start, from, to, pinch }) =>
      onFrame && !pinch
        ? onFrame(frameAround([start, to].map(cornerAt)))
        : view.jumpTo(moved(view.now(), scene, from, to, pinch ?? 1)),
  });
  const middle = { x: stage.width / 2, y: stage.height / 2 };
  const toggleZoom = (): void => {
    view.glideTo(isZoomed ? showing(focus ?? WHOLE, scene) : moved(view.now(), scene, middle, middle, ZOOM_STEP));
    setZoomedOn(isZoomed ? undefined : subject);
  };

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
      <Animated.View aria-hidden style={[styles.picture, view.style]}>
        <Image source={{ uri: photoUri(picture) }} resizeMethod="scale" style={StyleSheet.absoluteFill} />
        {children}
      </Animated.View>
      <View accessible role="img" aria-label={label} {...touches} style={[StyleSheet.absoluteFill, styles.glass]} />
      <IconButton
        repeats
        icon={isZoomed ? 'zoom-out' : 'zoom-in'}
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        onPress={toggleZoom}
        style={styles.zoom}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1, borderRadius: RADIUS.page, backgroundColor: colors.border, overflow: 'hidden' },
  picture: { position: 'absolute', overflow: 'hidden' },
  // A browser would pinch and scroll its own page instead.
  glass: Platform.select({ web: { touchAction: 'none', userSelect: 'none', cursor: 'pointer' }, default: {} }),
  zoom: {
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.page,
    boxShadow: SHADOW.floating,
  },
}));
