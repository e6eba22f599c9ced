import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { type ColorName, SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof Feather.glyphMap;

/** An icon that is drawn before its font has loaded is drawn blank, and then again. */
export const loadIcons = (): Promise<void> => Feather.loadFont();

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'tint', size = SIZE.icon }: Props): ReactNode {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
