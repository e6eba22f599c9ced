import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { CSSProperties, ReactNode } from 'react';

const SHOWN: CSSProperties = { display: 'flex', flex: 1, flexDirection: 'column', contain: 'strict' };

// Both keep the scroll position. The first also keeps the styles and layout, so coming back costs little.
const HIDDEN: CSSProperties = CSS.supports('content-visibility', 'hidden')
  ? { ...SHOWN, contentVisibility: 'hidden' }
  : { ...SHOWN, visibility: 'hidden' };

/** A browser would otherwise let the Tab key wander into the screens behind. */
export function HiddenBehind({ children }: { children: ReactNode }): ReactNode {
  return <div style={useIsFocused() ? SHOWN : HIDDEN}>{children}</div>;
}

/** Leaves the hiding to the above: the navigator's own way throws the layout away. */
export const OVER_THE_TABS: NativeStackNavigationOptions = { presentation: 'transparentModal' };
