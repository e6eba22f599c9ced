import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef } from 'react';
import { Keyboard, type TextInput, useWindowDimensions, View } from 'react-native';
import { SIZE, SPACE, TYPE } from '@/constants/theme';
import { oneLine } from '@/core/model/text';
import type { Fold } from '@/hooks/use-fold';
import { themedStyles } from '@/hooks/use-theme';
import { pasteIntoDraft } from '@/stores/capture/clipboard';
import { clearDraft, setDraftText, useDraftStore } from '@/stores/capture/draft-store';
import { PhotoButton } from '../photo/photo-button';
import { MicButton } from '../speech/mic-button';
import { Button, IconButton } from '../ui/button';
import { Input, useFieldStyles } from '../ui/field';
import { Icon } from '../ui/icon';
import { Column, layout, Row } from '../ui/layout';
import { Text } from '../ui/text';

export const CAPTURE_PROMPT = 'What do you need to note this week?';

const EMPTY_LINES = 4;
/** Leaves room for the keyboard and the start of the preview. */
const MAX_SHARE_OF_WINDOW = 0.33;
const OPENING_CHARS = 300;

function paste(): void {
  Keyboard.dismiss();
  void pasteIntoDraft();
}

export function CaptureBox({ isLong, isFolded, setIsFolded }: Fold): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const text = useDraftStore((draft) => draft.text);
  const { height } = useWindowDimensions();
  const input = useRef<TextInput>(null);
  useFocusEffect(
    useCallback(() => {
      if (isFolded) return;
      const box = input.current;
      const frame = requestAnimationFrame(() => box?.focus());
      return () => {
        cancelAnimationFrame(frame);
        box?.blur();
      };
    }, [isFolded]),
  );
  const clearButton = <IconButton icon="delete" color="muted" label="Clear" onPress={clearDraft} />;
  return (
    <Column gap="sm">
      <Row gap="xs">
        <View style={layout.fill}>
          <Input
            ref={input}
            multiline
            aria-label={CAPTURE_PROMPT}
            placeholder="Paste a message, an e-mail or a list, or just type."
            value={text}
            onChangeText={setDraftText}
            onFocus={() => setIsFolded(false)}
            style={isFolded ? styles.folded : [styles.box, { maxHeight: height * MAX_SHARE_OF_WINDOW }]}
          />
          {/* The box itself would show wherever the paste left its cursor. */}
          {isFolded && (
            <Row aria-hidden style={[fieldStyles.box, styles.cover]}>
              <Text variant="small" color="muted" numberOfLines={1} style={layout.fill}>
                {oneLine(text.slice(0, OPENING_CHARS))}
              </Text>
              <Icon name="edit-3" size={SIZE.smallIcon} />
            </Row>
          )}
        </View>
        {isFolded && clearButton}
      </Row>
      {/* Hidden and not removed, so that dictation goes on. */}
      <Row wrap style={isFolded && styles.hidden}>
        <MicButton />
        <PhotoButton />
        <Button kind="secondary" icon="clipboard" label="Paste" onPress={paste} />
        <Row gap="hair" style={styles.trailing}>
          {isLong && <IconButton icon="chevron-up" label="Fold the text away" onPress={() => setIsFolded(true)} />}
          {text !== '' && !isFolded && clearButton}
        </Row>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  box: {
    minHeight: EMPTY_LINES * TYPE.body.lineHeight + 2 * SPACE.md,
    paddingVertical: SPACE.md,
    lineHeight: TYPE.body.lineHeight * textScale,
    verticalAlign: 'top',
  },
  folded: { height: SIZE.target * Math.max(1, textScale), overflow: 'hidden' },
  cover: { position: 'absolute', inset: 0, paddingVertical: 0, pointerEvents: 'none' },
  trailing: { marginLeft: 'auto' },
  hidden: { display: 'none' },
}));
