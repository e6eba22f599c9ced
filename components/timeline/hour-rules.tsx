import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OPACITY, SIZE, SPACE, TYPE } from '@/constants/theme';
import type { Strip } from '@/core/timeline/grid';
import { heightAt, type HourAxis } from '@/core/timeline/hour-axis';
import { clockToMinutes, DAY_MINUTES, minutesToClock } from '@/core/time/clock';
import { useWording } from '@/hooks/use-clock';
import { useSettings } from '@/hooks/use-plan';
import { themedStyles } from '@/hooks/use-theme';
import { Text } from '../ui/text';

/** The lines between the hours: midnight is the page's edge. */
const innerTops = (axis: HourAxis): number[] => axis.slice(1, -1);

export function HourLabels({ axis, width }: { axis: HourAxis; width: number }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  return (
    <View aria-hidden style={{ width }}>
      {innerTops(axis).map((top, index) => (
        <Text key={index} variant="caption" color="muted" numberOfLines={1} style={[styles.label, { top }]}>
          {wording.clock(minutesToClock((index + 1) * 60)).replace(':00 ', ' ')}
        </Text>
      ))}
    </View>
  );
}

/** One page's ruled hours, shaded outside the waking window. With a `gutter`, it brings its own labels. */
export function HourRules({ axis, page, gutter }: { axis: HourAxis; page: Strip; gutter: number }): ReactNode {
  const styles = useStyles();
  const { wakeStart, wakeEnd } = useSettings();
  const rise = heightAt(axis, clockToMinutes(wakeStart));
  const bed = heightAt(axis, clockToMinutes(wakeEnd));
  const nights =
    bed > rise
      ? [
          { top: 0, height: rise },
          { top: bed, height: heightAt(axis, DAY_MINUTES) - bed },
        ]
      : [{ top: bed, height: rise - bed }];
  return (
    <View style={[styles.page, { left: page.left - gutter }]}>
      {gutter > 0 && <HourLabels axis={axis} width={gutter} />}
      <View style={{ width: page.width }}>
        {nights.map((night, index) => (
          <View key={index} style={[styles.band, styles.night, night]} />
        ))}
        {innerTops(axis).map((top, index) => (
          <View key={index} style={[styles.band, { top }]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  label: { position: 'absolute', right: SPACE.xs, marginTop: (-TYPE.caption.lineHeight * textScale) / 2 },
  page: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row', pointerEvents: 'none' },
  band: { position: 'absolute', left: 0, right: 0, height: SIZE.line, backgroundColor: colors.rule },
  night: { opacity: OPACITY.disabled },
}));
