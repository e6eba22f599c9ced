import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { SIZE } from '@/constants/theme';
import type { Preview } from '@/core/capture/preview';
import { setDraftText } from '@/stores/capture/draft-store';
import { CloudChoice } from '../cloud/cloud-choice';
import { InboxLink } from '../inbox/inbox-link';
import { PhotoPanel } from '../photo/photo-panel';
import { Button } from '../ui/button';
import { Column, layout, Row } from '../ui/layout';
import { Page, PageHeader } from '../ui/page';
import { Text } from '../ui/text';
import { CAPTURE_PROMPT, CaptureBox } from './capture-box';
import { Leftovers } from './leftovers';
import { PreviewList } from './preview-list';

const EXAMPLE =
  'Swimming Tuesday 4:30pm, bring goggles and a towel\nDentist Thursday 9:15am\nPay for the school trip by Friday';

export function CapturePage({ preview, isFirstOpen }: { preview: Preview; isFirstOpen: boolean }): ReactNode {
  const hasText = preview.draft.text.trim() !== '';
  return (
    <Page>
      <Column>
        {isFirstOpen && (
          <Row>
            <Image source={require('@/assets/favicon.png')} aria-hidden style={styles.mark} />
            <Text variant="capitals" color="tint">
              Dayleaf
            </Text>
          </Row>
        )}
        <PageHeader title={CAPTURE_PROMPT} />
        <PhotoPanel />
        <CaptureBox />
        {hasText && (
          <>
            <PreviewList preview={preview} />
            <Leftovers leftovers={preview.leftovers} />
            {!preview.pastLimit && <CloudChoice />}
          </>
        )}
        {!hasText && isFirstOpen && (
          <Column gap="xs">
            <Text variant="small" color="muted">
              Dayleaf finds what there is to do, and when. What you type or paste is read on this device.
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
