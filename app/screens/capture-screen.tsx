import { type ReactNode, Suspense, useState } from 'react';
import { CapturePage } from '@/components/capture/capture-page';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { useFold } from '@/hooks/use-fold';
import { usePhoneModel } from '@/hooks/use-phone-model';
import type { ShownPreview } from '@/hooks/use-preview';
import { RevealContext, useReveal } from '@/hooks/use-reveal';
import { openTab } from '@/services/navigation';
import { useFirstOpenStore } from '@/stores/first-open-store';
import { AddBar, CaptureHistory, CaptureResults, PhotoPanel } from '../later-screens';

export default function CaptureScreen(): ReactNode {
  const isFirstOpen = useFirstOpenStore((state) => state.isFirstOpen);
  const [preview, setPreview] = useState<ShownPreview | null>(null);
  const fold = useFold();
  const { scrollRef, contentRef, reveal } = useReveal();
  const toTop = (): void => scrollRef.current?.scrollTo({ y: 0 });
  const showChecks = (): void => {
    fold.setIsFolded(fold.isLong);
    toTop();
  };
  usePhoneModel();
  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <Suspense fallback={<Button label="Add to plan" disabled />}>
          <AddBar preview={preview} onShowChecks={showChecks} />
        </Suspense>
      }
    >
      <RevealContext value={reveal}>
        <Column ref={contentRef} gap="pageGap">
          <CapturePage fold={fold} isFirstOpen={isFirstOpen} above={<PhotoPanel />}>
            <CaptureResults onPreview={setPreview} />
          </CapturePage>
          {isFirstOpen ? (
            <Button kind="quiet" label="Skip for now" onPress={() => openTab('Today')} />
          ) : (
            <Suspense>
              <CaptureHistory onRestored={toTop} />
            </Suspense>
          )}
        </Column>
      </RevealContext>
    </Screen>
  );
}
