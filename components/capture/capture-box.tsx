import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef } from 'react';
import { type TextInput, useWindowDimensions, View } from 'react-native';
import { SPACE, TYPE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { clearDraft, setDraftText, useDraftStore } from '@/stores/capture/draft-store';
import { pasteIntoDraft } from '@/stores/capture/paste';
import { PhotoButton } from '../photo/photo-button';
import { MicButton } from '../speech/mic-button';
import { Button, IconButton } from '../ui/button';
import { Input } from '../ui/field';
import { Column, layout, Row } from '../ui/layout';

export const CAPTURE_PROMPT = 'What do you need to note this week?';

const EMPTY_LINES = 4;
/** Leaves room for the keyboard and the start of the preview. */
const MAX_SHARE_OF_WINDOW = 0.33;

export function CaptureBox(): ReactNode {
  const styles = useStyles();
  const text = useDraftStore((draft) => draft.text);
  const { height } = useWindowDimensions();
  const input = useRef<TextInput>(null);
  useFocusEffect(
    useCallback(() => {
      const box = input.current;
      const frame = requestAnimationFrame(() => box?.focus());
      return () => {
        cancelAnimationFrame(frame);
        box?.blur();
      };
    }, []),
  );
  return (
    <Column gap="sm">
      <Input
        ref={input}
        multiline
        aria-label={CAPTURE_PROMPT}
        placeholder="Paste a message, an e-mail or a list, or just type."
        value={text}
        onChangeText={setDraftText}
        style={[styles.box, { maxHeight: height * MAX_SHARE_OF_WINDOW }]}
      />
      <Row wrap>
        <MicButton />
        <PhotoButton />
        <Button kind="secondary" icon="clipboard" label="Paste" onPress={pasteIntoDraft} />
        <View style={layout.fill} />
        {text ? <IconButton icon="delete" color="muted" label="Clear" onPress={clearDraft} /> : null}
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
}));
