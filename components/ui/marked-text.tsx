import type { ReactNode } from 'react';
import { SPACE, TYPE } from '@/constants/theme';
import type { TextSpan } from '@/core/model/reading';
import { themedStyles } from '@/hooks/use-theme';
import { admitTap } from '@/stores/second-tap';
import { Text } from './text';

interface Mark extends TextSpan {
  /** Makes it a link. Otherwise it is highlighted. */
  onPress?: () => void;
  label?: string;
}

interface Props {
  text: string;
  marks: readonly Mark[];
  /** For a text that is there to be tapped: its lines are spaced for a thumb, and its links stand out. */
  isRoomy?: boolean;
}

/** A user's text, with parts of it marked. Where marks overlap, a link stays whole. */
export function MarkedText({ text, marks, isRoomy }: Props): ReactNode {
  const styles = useStyles();
  const spacing = isRoomy && styles.roomy;
  const links = marks.filter(({ onPress }) => onPress);
  const cuts = [...new Set([0, ...marks.flatMap(({ start, end }) => [start, end])])]
    .filter((cut) => cut >= 0 && cut < text.length && !links.some(({ start, end }) => start < cut && cut < end))
    .sort((left, right) => left - right);
  return (
    <Text selectable style={spacing}>
      {cuts.map((cut, index) => {
        const words = text.slice(cut, cuts[index + 1]);
        const holdsCut = ({ start, end }: Mark): boolean => start <= cut && cut < end;
        const mark = links.find(holdsCut) ?? marks.find(holdsCut);
        if (!mark) return words;
        const { onPress, label } = mark;
        return (
          <Text
            key={cut}
            {...(onPress && { role: 'link', color: 'tint', 'aria-label': label })}
            onPress={onPress && ((event) => admitTap(event?.nativeEvent) && onPress())}
            style={[onPress ? styles.link : styles.highlight, spacing, isRoomy && onPress && styles.inviting]}
          >
            {words}
          </Text>
        );
      })}
    </Text>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  roomy: { lineHeight: TYPE.body.lineHeight * textScale + SPACE.sm, fontWeight: '400' },
  inviting: { backgroundColor: colors.tintWash, fontWeight: '600' },
  link: { textDecorationLine: 'underline' },
  highlight: { backgroundColor: colors.highlight, fontWeight: '600' },
}));
