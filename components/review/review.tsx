import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import type { Refusal } from '@/core/capture/draft/read-draft';
import { CALENDAR_FAULT_WORDS, isCalendarFault, isCalendarText } from '@/core/ics/calendar-text';
import { LIMITS } from '@/core/model/limits';
import { countOf } from '@/core/model/text';
import type { ShownPreview } from '@/hooks/use-preview';
import { themedStyles } from '@/hooks/use-theme';
import { showMessage, showRows, useReviewStore } from '@/stores/capture/review-store';
import { Banner } from '../ui/banner';
import { Column, layout, Row } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { AllOrNone } from './all-or-none';
import { Leftovers } from './leftovers';
import { MessageView } from './message-view';
import { RowList } from './row-list';

const LIMIT_NAMES = {
  captureChars: countOf(LIMITS.captureChars, 'character'),
  captureItems: countOf(LIMITS.captureItems, 'item'),
};

function describeRefusal(refusal: Refusal): string {
  if (isCalendarFault(refusal)) return CALENDAR_FAULT_WORDS[refusal];
  return `One capture takes up to ${LIMIT_NAMES[refusal]}, and this has more. Your text is still in the box: add it in parts.`;
}

function Side({ label, isShown, onPress }: { label: string; isShown: boolean; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable role="radio" aria-checked={isShown} onPress={onPress} style={[styles.side, isShown && styles.shownSide]}>
      <Text variant="label" color={isShown ? 'text' : 'muted'}>
        {label}
      </Text>
    </Tappable>
  );
}

/** What was read from the capture box: its rows, or on the other side, the message with their words marked. */
export function Review({ preview }: { preview: ShownPreview }): ReactNode {
  const styles = useStyles();
  const { refusal, rows, questions, draft } = preview;
  const canFlip = !isCalendarText(draft.text);
  const showsMessage = useReviewStore((state) => state.showsMessage) && canFlip;
  if (refusal) return <Banner tone="warning" text={describeRefusal(refusal)} />;
  if (rows.length === 0 && questions.length > 0) return <Leftovers preview={preview} />;
  return (
    <Column gap="xs" role="group" aria-label="Preview">
      <Row wrap gap="xs" style={styles.bar}>
        <View role="radiogroup" aria-label="Show" style={[layout.row, layout.grow]}>
          <Side label="Items" isShown={!showsMessage} onPress={showRows} />
          {canFlip && <Side label="Message" isShown={showsMessage} onPress={showMessage} />}
        </View>
        {!showsMessage && <AllOrNone rows={rows} />}
      </Row>
      {showsMessage ? (
        <MessageView preview={preview} />
      ) : (
        <>
          {questions.length === 0 &&
            preview.asRead.every(({ effect, isIncluded }) => effect.kind === 'add' && !isIncluded) && (
              <Text variant="small" color="muted" role="status" style={styles.nothing}>
                {rows.length > 0
                  ? 'Nothing here is clearly for you to do. Tick anything that is.'
                  : 'Nothing to do was found yet. Keep typing, or tap a line to make it an item.'}
              </Text>
            )}
          <RowList preview={preview} />
          <Leftovers preview={preview} />
        </>
      )}
      {preview.parser === 'on_device_model' && (
        <Text variant="caption" color="muted" role="status">
          Organised by this phone’s own model. Nothing was sent.
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { borderBottomWidth: SIZE.line, borderBottomColor: colors.rule },
  side: {
    paddingHorizontal: SPACE.md,
    marginBottom: -SIZE.line,
    borderBottomWidth: SIZE.boldLine,
    borderBottomColor: 'transparent',
  },
  shownSide: { borderBottomColor: colors.tint },
  nothing: { paddingVertical: SPACE.sm },
}));
