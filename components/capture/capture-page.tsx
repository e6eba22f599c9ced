import { type ReactNode, Suspense } from 'react';
import { Image, StyleSheet } from 'react-native';
import { SIZE } from '@/constants/theme';
import type { Fold } from '@/hooks/use-fold';
import { setDraftText, useDraftStore } from '@/stores/capture/draft-store';
import { InboxLink } from '../inbox/inbox-link';
import { Button } from '../ui/button';
import { Column, layout, Row } from '../ui/layout';
import { Page, PageHeader } from '../ui/page';
import { Text } from '../ui/text';
import { CAPTURE_PROMPT, CaptureBox } from './capture-box';

const EXAMPLE =
  'Swimming Tuesday 4:30pm, bring goggles and a towel\nDentist Thursday 9:15am\nPay for the school trip by Friday';

interface Props {
  fold: Fold;
  isFirstOpen: boolean;
  /** What goes over and under the box. They may load after it. */
  above: ReactNode;
  children: ReactNode;
}

export function CapturePage({ fold, isFirstOpen, above, children }: Props): ReactNode {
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
        <Suspense>{above}</Suspense>
        <CaptureBox {...fold} />
        <Suspense>{children}</Suspense>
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
