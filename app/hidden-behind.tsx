import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** A phone's own navigators hide the screens behind. */
export { Fragment as HiddenBehind } from 'react';

export const OVER_THE_TABS: NativeStackNavigationOptions = {};
