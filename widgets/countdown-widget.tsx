import { Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  monospacedDigit,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { Instant } from '@/core/time/zone';

/** All optional, since the widget gallery passes none. Never null: they are stored in a property list. */
export interface CountdownWidgetProps {
  item?: { title: string; hours: string; url: string };
  caption?: string;
  timer?: { from: Instant; to: Instant };
  tint?: Record<'light' | 'dark', string>;
  page?: Record<'light' | 'dark', string>;
}

// This runs in the widget's own process, where only its arguments and @expo/ui exist.
function CountdownWidget(props: CountdownWidgetProps, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const { item, timer } = props;
  const isOnLockScreen = environment.widgetFamily === 'accessoryRectangular';
  const scheme = environment.colorScheme ?? 'light';
  const tint = foregroundStyle(isOnLockScreen ? 'primary' : (props.tint?.[scheme] ?? 'primary'));
  const muted = [font({ textStyle: 'caption' }), foregroundStyle('secondary'), lineLimit(1)];
  const large = font({ textStyle: isOnLockScreen ? 'headline' : 'title', weight: 'bold' });
  return (
    <VStack
      alignment="leading"
      spacing={isOnLockScreen ? 0 : 2}
      modifiers={[
        frame({ maxWidth: Infinity, alignment: 'leading' }),
        containerBackground(isOnLockScreen ? 'clear' : (props.page?.[scheme] ?? 'clear'), 'widget'),
        widgetURL(item?.url ?? 'dayleaf://'),
      ]}
    >
      <Text modifiers={[font({ textStyle: 'headline' }), lineLimit(isOnLockScreen ? 1 : 3)]}>
        {item?.title ?? 'Dayleaf'}
      </Text>
      <Spacer minLength={0} />
      <Text modifiers={muted}>{props.caption ?? 'No countdown now'}</Text>
      {timer ? (
        <Text
          timerInterval={{ lower: new Date(timer.from), upper: new Date(timer.to) }}
          modifiers={[large, monospacedDigit(), tint]}
        />
      ) : (
        <Text modifiers={[font({ textStyle: 'subheadline', weight: 'semibold' }), tint]}>{item?.hours ?? ''}</Text>
      )}
    </VStack>
  );
}

export const countdownWidget = createWidget('Countdown', CountdownWidget);
