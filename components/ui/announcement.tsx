import { NavigationContext } from '@react-navigation/native';
import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
} from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function wordsIn(node: ReactNode): string {
  return Children.toArray(node)
    .map((child) => (isValidElement<PropsWithChildren>(child) ? wordsIn(child.props.children) : child))
    .join('');
}

interface Props {
  /** A new one has the same words said again. */
  occasion?: unknown;
  children: ReactNode;
}

/** Has VoiceOver or TalkBack say its words when they appear or change. A browser does that for a live region. */
export function Announcement({ occasion, children }: Props): ReactNode {
  const words = wordsIn(children);
  const screen = use(NavigationContext);
  const isInFront = useEffectEvent(() => screen?.isFocused() ?? true);
  useEffect(() => {
    if (Platform.OS === 'web' || !words || !isInFront()) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }, [words, occasion]);
  return null;
}
