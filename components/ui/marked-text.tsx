import { Fragment, type ReactNode } from 'react';
import type { TextSpan } from '@/core/model/reading';
import { themedStyles } from '@/hooks/use-theme';
import { Text } from './text';

export interface Mark extends TextSpan {
  /** Makes it a link. Otherwise it is highlighted. */
  onPress?: () => void;
  label?: string;
}

/** A user's text, with parts of it marked. Where marks overlap, the earlier one has the shared part. */
export function MarkedText({ text, marks }: { text: string; marks: readonly Mark[] }): ReactNode {
  const styles = useStyles();
  const apart: Mark[] = [];
  for (const mark of [...marks].sort((left, right) => left.start - right.start)) {
    const start = Math.max(mark.start, apart.at(-1)?.end ?? 0);
    if (start < mark.end) apart.push({ ...mark, start });
  }
  return (
    <Text selectable>
      {apart.map(({ start, end, onPress, label }, index) => (
        <Fragment key={start}>
          {text.slice(apart[index - 1]?.end, start)}
          <Text
            {...(onPress && { role: 'link', color: 'tint', onPress, 'aria-label': label })}
            style={onPress ? styles.link : styles.highlight}
          >
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(apart.at(-1)?.end)}
    </Text>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  link: { textDecorationLine: 'underline' },
  highlight: { backgroundColor: colors.highlight, fontWeight: '600' },
}));
