import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { OPACITY, RADIUS, SHADOW, SIZE } from '@/constants/theme';
import { destinationOf } from '@/core/timeline/drag';
import type { Grid } from '@/core/timeline/grid';
import { useWording, useZone } from '@/hooks/use-clock';
import { themedStyles } from '@/hooks/use-theme';
import { layout } from '../ui/layout';
import { DropLabel } from './drop-label';
import { swipeable } from './page-turner';
import { type Lifted, useDrag } from './use-drag';
import { useGestureGuard } from './use-gesture-guard';
import type { Scroller } from './use-scroller';

interface Props {
  grid: Grid;
  scroller: Scroller;
  onMeasure?: () => void;
  children: ReactNode;
}

/** The sheet that a grid is drawn on. One gesture serves every block, so a full fortnight costs no more than a blank day. */
export function Hours({ grid, scroller, onMeasure, children }: Props): ReactNode {
  const styles = useStyles();
  const { guardRef, claimTouch } = useGestureGuard();
  const { gesture, lifted } = useDrag(grid, scroller, claimTouch);
  const height = Math.floor(Math.max(...grid.panels.map(({ frame }) => frame.top + frame.height)));
  return (
    <View ref={guardRef} style={layout.fill}>
      <Animated.ScrollView {...scroller.props} style={swipeable} onContentSizeChange={onMeasure}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} style={[styles.sheet, { height }]}>
            {children}
            {lifted && <View style={[styles.vacated, lifted.handle.frame]} />}
            {lifted && <View style={[styles.lifted, lifted.spot.frame]} />}
          </View>
        </GestureDetector>
      </Animated.ScrollView>
      {lifted && <LiftedLabel {...lifted} />}
    </View>
  );
}

/** It keeps clear of the finger that hides the block. */
function LiftedLabel({ handle, spot, fingerY }: Lifted): ReactNode {
  const wording = useWording();
  const to = destinationOf(spot, useZone());
  return (
    <DropLabel top={fingerY > 2 * SIZE.target ? fingerY - 2 * SIZE.target : Math.max(0, fingerY) + SIZE.target}>
      {typeof to === 'string' ? wording.date(to) : wording.moment(to)} {handle.title}
    </DropLabel>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // A browser can still scroll what is only hidden, which would put the blocks out of step with their handles.
  sheet: { overflow: (Platform.OS === 'web' ? 'clip' : 'hidden') as 'hidden' },
  vacated: { position: 'absolute', backgroundColor: colors.page, opacity: OPACITY.pressed, pointerEvents: 'none' },
  lifted: {
    position: 'absolute',
    borderRadius: RADIUS.mark,
    backgroundColor: colors.tint,
    boxShadow: SHADOW.floating,
    pointerEvents: 'none',
  },
}));
