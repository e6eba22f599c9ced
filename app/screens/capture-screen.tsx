import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { AddBar } from '@/components/capture/add-bar';
import { CaptureHistory } from '@/components/capture/capture-history';
import { CapturePage } from '@/components/capture/capture-page';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useFold } from '@/hooks/use-fold';
import { usePhoneModel } from '@/hooks/use-phone-model';
import { useDraftAtPauses, usePreview } from '@/hooks/use-preview';
import { openTab } from '@/services/navigation';
import { useFirstOpenStore } from '@/stores/first-open-store';

export default function CaptureScreen(): ReactNode {
  const isFirstOpen = useFirstOpenStore((state) => state.isFirstOpen);
  const preview = usePreview(useDraftAtPauses());
  const fold = useFold();
  const scroll = useRef<ScrollView>(null);
  const toTop = (): void => scroll.current?.scrollTo({ y: 0 });
  const showChecks = (): void => {
    fold.setIsFolded(fold.isLong);
    toTop();
  };
  usePhoneModel();
  return (
    <Screen scrollRef={scroll} footer={<AddBar preview={preview} onShowChecks={showChecks} />}>
      <CapturePage preview={preview} fold={fold} isFirstOpen={isFirstOpen} />
      {isFirstOpen ? (
        <Button kind="quiet" label="Skip for now" onPress={() => openTab('Today')} />
      ) : (
        <CaptureHistory onRestored={toTop} />
      )}
    </Screen>
  );
}
