import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ON_PICTURE, RADIUS, SIZE } from '@/constants/theme';
import type { Frame } from '@/core/model/page';
import type { Mark } from '@/core/photo/marks';
import type { Size } from '@/core/photo/outlines';

const placedAt = ({ left, top, width, height }: Frame): ViewStyle => ({
  position: 'absolute',
  left: `${100 * left}%`,
  top: `${100 * top}%`,
  width: `${100 * width}%`,
  height: `${100 * height}%`,
});

export function Marks({ marks, picture }: { marks: Mark[]; picture: Size }): ReactNode {
  return marks.map(({ kind, x, y, turn, ...size }, index) => {
    const [width, height] = [size.width / picture.width, size.height / picture.height];
    const frame = { left: x / picture.width - width / 2, top: y / picture.height - height / 2, width, height };
    return (
      <View
        key={index}
        style={[placedAt(frame), styles.mark, styles[kind], { transform: [{ rotate: `${turn}deg` }] }]}
      />
    );
  });
}

/** Shades all of the picture but one part. */
export function Spotlight({ frame }: { frame: Frame }): ReactNode {
  const { left, top, width, height } = frame;
  const around = [
    { left: 0, top: 0, width: 1, height: top },
    { left: 0, top: top + height, width: 1, height: 1 - top - height },
    { left: 0, top, width: left, height },
    { left: left + width, top, width: 1 - left - width, height },
  ];
  return (
    <>
      {around.map((side, index) => (
        <View key={index} style={[placedAt(side), styles.shade]} />
      ))}
      <View style={[placedAt(frame), styles.edge]} />
    </>
  );
}

const styles = StyleSheet.create({
  mark: { borderWidth: SIZE.line, borderRadius: RADIUS.mark, boxShadow: ON_PICTURE.halo },
  item: ON_PICTURE.item,
  doubt: { ...ON_PICTURE.doubt, borderStyle: 'dashed' },
  chosen: { ...ON_PICTURE.chosen, borderWidth: SIZE.boldLine },
  shade: { backgroundColor: ON_PICTURE.shade },
  edge: { boxShadow: ON_PICTURE.halo },
});
