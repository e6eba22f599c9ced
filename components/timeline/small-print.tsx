import type { ComponentProps, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { titleLines } from '@/core/timeline/small-print';
import { Text } from '../ui/text';

/** The width of an average letter, as a share of the font's size. */
const LETTER_WIDTH = 0.5;

/** Text for a seventh of the page. The page sets its size, since the system's would not fit. */
export function SmallPrint(props: ComponentProps<typeof Text>): ReactNode {
  return <Text variant="tiny" allowFontScaling={false} {...props} />;
}

/** Props for a title in a narrow block, which clips what doesn't fit. */
export function fitted(
  title: string,
  type: { fontSize: number; lineHeight: number },
  width: number,
  height: number,
  style: TextProps['style'],
): TextProps {
  const lines = titleLines(title, width / (type.fontSize * LETTER_WIDTH), Math.floor(height / type.lineHeight));
  // Wider than any of those lines, so that the system breaks none of its own.
  return { children: lines.join('\n'), style: [style, { width: 5 * width }] };
}
