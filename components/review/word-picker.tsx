import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { afterTap, titleOfWords, wordsToPick } from '@/core/capture/review/title-words';
import type { ReadItem, TextSpan } from '@/core/model/reading';
import { touchesAny } from '@/core/model/spans';
import { themedStyles } from '@/hooks/use-theme';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { useWholePreview } from './contexts';

interface Props {
  /** As it was read. */
  item: ReadItem;
  label: string;
  picked: TextSpan[];
  onPick: (words: TextSpan[], title: string) => void;
}

export function WordPicker({ item, label, picked, onPick }: Props): ReactNode {
  const styles = useStyles();
  const { draft, reading } = useWholePreview();
  const { text } = draft;
  const [isWide, setIsWide] = useState(false);
  const { runs, hasMore } = wordsToPick(text, item, reading, isWide);
  if (runs.flat().length < 2 && !hasMore) return null;
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted">
        {label}: tap the first and last word
      </Text>
      <View role="group" aria-label="Words of the message" style={styles.words}>
        {runs.flatMap((run) =>
          run.map((word, index) => {
            const isPicked = touchesAny(picked, word);
            const tap = (): void => {
              const words = afterTap(picked, run, word);
              onPick(words, titleOfWords(text, words));
            };
            return (
              <Tappable
                key={word.start}
                role="checkbox"
                aria-checked={isPicked}
                onPress={tap}
                style={[styles.word, index === run.length - 1 && styles.lastOfRun, isPicked && styles.picked]}
              >
                <Text variant="small" color={isPicked ? 'onTint' : 'text'}>
                  {text.slice(word.start, word.end)}
                </Text>
              </Tappable>
            );
          }),
        )}
        {hasMore && !isWide && <Button kind="quiet" label="More words" onPress={() => setIsWide(true)} />}
      </View>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  words: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  word: {
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    borderWidth: SIZE.line,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.page,
  },
  lastOfRun: { marginRight: SPACE.lg },
  picked: { borderColor: colors.tint, backgroundColor: colors.tint },
}));
