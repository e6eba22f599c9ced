import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  font,
  foregroundStyle,
  frame,
  lineLimit,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, type LiveActivityEnvironment, type LiveActivityLayout } from 'expo-widgets';
import type { Countdown } from '@/core/alerts/countdowns';

interface Props extends Pick<Countdown, 'from' | 'title' | 'hours' | 'period' | 'countsTo'> {
  tint: Record<'light' | 'dark', string>;
}

// This runs in the widget's own process, where only its arguments and @expo/ui exist.
function CountdownActivity(props: Props, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  // It goes stale when its count runs out: from the start it moves on to the end, and from there it is over.
  const countsTo = environment.isStale ? 'end' : props.countsTo;
  const isOver = environment.isStale && props.countsTo === 'end';
  const caption = countsTo === 'start' ? 'Starts in' : isOver ? 'Ended' : 'Time left';
  const muted = [font({ textStyle: 'subheadline' }), foregroundStyle('secondary')];

  // A timer text takes all the width that it is offered.
  const timer = (size: number, color: string) => (
    <Text
      timerInterval={{ lower: new Date(props.from), upper: new Date(props.period[countsTo]) }}
      modifiers={[
        font({ size, weight: 'bold' }),
        monospacedDigit(),
        foregroundStyle(color),
        multilineTextAlignment('trailing'),
        frame({ maxWidth: size * 4.6, alignment: 'trailing' }),
      ]}
    />
  );
  const summary = (color: string, inset: number) => (
    <HStack spacing={12} modifiers={[padding({ all: inset })]}>
      <VStack alignment="leading" spacing={2}>
        <Text modifiers={[font({ textStyle: 'headline' }), lineLimit(2)]}>{props.title}</Text>
        <Text modifiers={muted}>{props.hours}</Text>
      </VStack>
      <Spacer />
      <VStack alignment="trailing" spacing={0}>
        <Text modifiers={muted}>{caption}</Text>
        {timer(26, color)}
      </VStack>
    </HStack>
  );
  // The Dynamic Island is black in either scheme.
  const mark = <Image systemName={countsTo === 'start' ? 'leaf' : 'leaf.fill'} size={16} color={props.tint.dark} />;
  return {
    banner: summary(props.tint[environment.colorScheme], 16),
    compactLeading: mark,
    compactTrailing: timer(14, props.tint.dark),
    minimal: mark,
    expandedBottom: summary(props.tint.dark, 8),
  };
}

export const countdownActivity = createLiveActivity('CountdownActivity', CountdownActivity);
