import type { ReactNode } from 'react';
import { CaptureHistory } from '@/components/capture/capture-history';
import { CapturePage } from '@/components/capture/capture-page';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { usePhoneModel } from '@/hooks/use-phone-model';
import { usePreview } from '@/hooks/use-preview';
import { openTab } from '@/services/navigation';
import { addCapture } from '@/stores/capture/add-capture';
import { useFirstOpenStore } from '@/stores/first-open-store';

export default function CaptureScreen(): ReactNode {
  const isFirstOpen = useFirstOpenStore((state) => state.isFirstOpen);
  const preview = usePreview();
  usePhoneModel();
  const canAdd = preview.rows.some((row) => row.isIncluded);
  return (
    <Screen footer={<Button label="Add to plan" disabled={!canAdd} onPress={() => addCapture(preview)} />}>
      <CapturePage preview={preview} isFirstOpen={isFirstOpen} />
      {isFirstOpen ? <Button kind="quiet" label="Skip for now" onPress={() => openTab('Today')} /> : <CaptureHistory />}
    </Screen>
  );
}
