import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { SIZE } from '@/constants/theme';
import { isCalendarText } from '@/core/ics/calendar-text';
import type { Fold } from '@/hooks/use-fold';
import type { ShownPreview } from '@/hooks/use-preview';
import { bookSlot } from '@/stores/capture/add-capture';
import { setDraftText, useDraftStore } from '@/stores/capture/draft-store';
import { CloudChoice } from '../cloud/cloud-choice';
import { InboxLink } from '../inbox/inbox-link';
import { PhotoPanel } from '../photo/photo-panel';
import { QuestionCard } from '../review/question-card';
import { Review } from '../review/review';
import { Button } from '../ui/button';
import { Column, layout, Row } from '../ui/layout';
import { Page, PageHeader } from '../ui/page';
import { Text } from '../ui/text';
import { SEQUELS } from './add-bar';
import { CAPTURE_PROMPT, CaptureBox } from './capture-box';

const EXAMPLE =
  'Swimming Tuesday 4:30pm, bring goggles and a towel\nDentist Thursday 9:15am\nPay for the school trip by Friday';

interface Props {
  preview: ShownPreview | null;
  fold: Fold;
  isFirstOpen: boolean;
}

export function CapturePage({ preview, fold, isFirstOpen }: Props): ReactNode {
  const hasText = useDraftStore(({ text }) => text.trim() !== '');
  return (
    <Page>
      <Column gap={fold.isFolded ? 'xs' : 'md'}>
        {isFirstOpen && !fold.isFolded && (
          <Row>
            <Image source={require('@/assets/favicon.png')} aria-hidden style={styles.mark} />
            <Text variant="capitals" color="tint">
              Dayleaf
            </Text>
          </Row>
        )}
        {!fold.isFolded && <PageHeader title={CAPTURE_PROMPT} />}
        <PhotoPanel />
        <CaptureBox {...fold} />
        {hasText && preview && (
          <>
            {preview.questions.map((row) => (
              <QuestionCard
                key={row.key}
                row={row}
                diary={preview.diary}
                onBook={(start) => bookSlot(preview, row, start, SEQUELS)}
              />
            ))}
            <Review preview={preview} />
            {!preview.refusal && !isCalendarText(preview.draft.text) && <CloudChoice />}
          </>
        )}
        {!hasText && isFirstOpen && (
          <Column gap="xs">
            <Text variant="small" color="muted">
              Dayleaf finds what there is to do, and when. What you type or paste is read on this device. The camera
              reads letters too, once you have an account.
            </Text>
            <Button
              kind="quiet"
              icon="play"
              label="Try an example"
              onPress={() => setDraftText(EXAMPLE)}
              style={layout.start}
            />
          </Column>
        )}
        {!hasText && <InboxLink onlyWhenWaiting={isFirstOpen} />}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ mark: { width: SIZE.largeIcon, height: SIZE.largeIcon } });
