import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type ColorName, TYPE, type TypeName } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { Announcement } from './announcement';
import { stylesFrom } from './styles-from';

interface Props extends TextProps {
  variant?: TypeName;
  color?: ColorName;
}

/** One that is an alert, a status or `aria-live` is announced on phones too, where those props say nothing. */
export function Text({ variant = 'body', color = 'text', style, ...props }: Props): ReactNode {
  const variants = useTypeStyles();
  const inks = useInks();
  const isLive = props.role === 'alert' || props.role === 'status' || Boolean(props['aria-live']);
  return (
    <>
      <NativeText {...props} style={[variants[variant], inks[color], style]} />
      {isLive && <Announcement>{props.children}</Announcement>}
    </>
  );
}

const useTypeStyles = themedStyles(({ textScale }) =>
  stylesFrom(TYPE, (type) => ({
    ...type,
    fontSize: type.fontSize * textScale,
    lineHeight: type.lineHeight * textScale,
  })),
);

const useInks = themedStyles(({ colors }) => stylesFrom(colors, (color) => ({ color })));
