import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import type { PreviewRow } from '@/core/capture/preview';
import { afterTap, titleOfWords, wordsToPick } from '@/core/capture/review/title-words';
import { touchesAny } from '@/core/capture/spans';
import type { TextSpan } from '@/core/model/reading';
import { themedStyles } from '@/hooks/use-theme';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { useRowEditor, useWholePreview } from './contexts';
import { Options, TrayLinks } from './tray-parts';

interface PickerProps {
  source: TextSpan[];
  picked: TextSpan[];
  onPick: (words: TextSpan[], title: string) => void;
}

function WordPicker({ source, picked, onPick }: PickerProps): ReactNode {
  const styles = useStyles();
  const { draft, reading } = useWholePreview();
  const { text } = draft;
  const [isWide, setIsWide] = useState(false);
  const { runs, hasMore } = wordsToPick(text, source, reading, isWide);
  if (runs.flat().length < 2) return null;
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted">
        From the message: tap the first and last word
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
                <Text variant="small" color={isPicked ? 'onTint' : touchesAny(source, word) ? 'text' : 'muted'}>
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

/** A title without the keyboard: one of the reader's others, or words of the message. */
export function TitleTray({ row }: { row: PreviewRow }): ReactNode {
  const edit = useRowEditor(row);
  const [picked, setPicked] = useState<TextSpan[]>([]);
  const { item, match } = row;
  const retitle = (words: TextSpan[], title: string): void => {
    setPicked(words);
    edit({ patch: { title }, included: true });
  };
  const titles = [...new Set([match.item.title, ...match.item.otherTitles])];
  const preps = [...new Set([...match.item.prep, ...item.prep])];
  return (
    <>
      {titles.length > 1 && (
        <Options
          label="Call it"
          options={titles.map((title) => ({
            label: title,
            isChosen: title === item.title,
            choose: () => retitle([], title),
          }))}
        />
      )}
      {item.uid === null && (
        <WordPicker
          source={item.source}
          picked={picked}
          onPick={(words, title) => retitle(words, words.length > 0 ? title : match.item.title)}
        />
      )}
      {preps.length > 0 && (
        <Options
          role="checkbox"
          label="Prep to keep"
          options={preps.map((task) => ({
            label: task,
            isChosen: item.prep.includes(task),
            choose: () =>
              edit({ patch: { prep: preps.filter((other) => item.prep.includes(other) !== (other === task)) } }),
          }))}
        />
      )}
      <TrayLinks row={row} />
    </>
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
