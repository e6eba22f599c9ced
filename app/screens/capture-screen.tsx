import type { ReactNode } from 'react';
import { AddBar } from '@/components/capture/add-bar';
import { CaptureHistory } from '@/components/capture/capture-history';
import { CapturePage } from '@/components/capture/capture-page';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { usePhoneModel } from '@/hooks/use-phone-model';
import { usePreview } from '@/hooks/use-preview';
import { openTab } from '@/services/navigation';
import { useFirstOpenStore } from '@/stores/first-open-store';

export default function CaptureScreen(): ReactNode {
  const isFirstOpen = useFirstOpenStore((state) => state.isFirstOpen);
  const preview = usePreview();
  usePhoneModel();
  return (
    <Screen footer={<AddBar preview={preview} />}>
      <CapturePage preview={preview} isFirstOpen={isFirstOpen} />
      {isFirstOpen ? <Button kind="quiet" label="Skip for now" onPress={() => openTab('Today')} /> : <CaptureHistory />}
    </Screen>
  );
}
