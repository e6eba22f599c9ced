import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OPACITY, SIZE, SPACE } from '@/constants/theme';
import { minutesToClock } from '@/core/time/clock';
import type { Panel } from '@/core/timeline/grid';
import { bandOf, heightAt, nightsOf } from '@/core/timeline/hour-axis';
import { shortClock } from '@/core/timeline/small-print';
import { useWording } from '@/hooks/use-clock';
import { useSettings } from '@/hooks/use-plan';
import { themedStyles } from '@/hooks/use-theme';
import { Text } from '../ui/text';
import { SmallPrint } from './small-print';

/** Midnight is the page's edge. */
const HOURS = Array.from({ length: 23 }, (_, index) => (index + 1) * 60);

interface Props {
  gutter: number;
  /** Among other days, where the nights are folded away. */
  isSmall?: boolean;
}

/** A panel's ruled and labelled hours, shaded outside the waking window. */
export function HourRules({ panel: { frame, axis }, gutter, isSmall }: Props & { panel: Panel }): ReactNode {
  const styles = useStyles();
  const nights = nightsOf(useSettings());
  const ruled = HOURS.filter((minute) => !isSmall || !nights.some(({ from, to }) => from < minute && minute < to));
  const isTight = frame.height / ruled.length < SPACE.lg;
  return (
    <View aria-hidden style={[styles.panel, frame]}>
      {nights.map((night) => (
        <View key={night.from} style={[styles.band, styles.night, bandOf(axis, night)]} />
      ))}
      {ruled.map((minute, index) => (
        <HourRule
          key={minute}
          minute={minute}
          top={heightAt(axis, minute)}
          gutter={gutter}
          isSmall={isSmall}
          isLabelled={!isTight || index % 2 === 0}
        />
      ))}
    </View>
  );
}

function HourRule({
  minute,
  top,
  gutter,
  isSmall,
  isLabelled,
}: Props & { minute: number; top: number; isLabelled: boolean }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const clock = minutesToClock(minute);
  return (
    <View style={[styles.band, { top }]}>
      <View style={[styles.label, { left: -gutter, width: gutter }]}>
        {isSmall ? (
          <SmallPrint color="muted">{isLabelled && shortClock(clock, wording).replace(':00', '')}</SmallPrint>
        ) : (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {wording.clock(clock).replace(':00 ', ' ')}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: { position: 'absolute', pointerEvents: 'none' },
  band: { position: 'absolute', left: 0, right: 0, height: SIZE.line, backgroundColor: colors.rule },
  night: { opacity: OPACITY.disabled },
  label: {
    position: 'absolute',
    top: -SIZE.target / 2,
    height: SIZE.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xs,
  },
}));
