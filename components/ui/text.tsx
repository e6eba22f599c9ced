import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { type ColorName, TYPE, type TypeName } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

interface Props extends TextProps {
  variant?: TypeName;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: Props): ReactNode {
  const variants = useTypeStyles();
  const inks = useInks();
  return <NativeText {...props} style={[variants[variant], inks[color], style]} />;
}

function stylesFrom<Name extends string, Token>(tokens: Record<Name, Token>, styleOf: (token: Token) => TextStyle) {
  const named = Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)]);
  return Object.fromEntries(named) as Record<Name, TextStyle>;
}

const useTypeStyles = themedStyles(({ textScale }) =>
  stylesFrom(TYPE, (type) => ({
    ...type,
    fontSize: type.fontSize * textScale,
    lineHeight: type.lineHeight * textScale,
  })),
);

const useInks = themedStyles(({ colors }) => stylesFrom(colors, (color) => ({ color })));
