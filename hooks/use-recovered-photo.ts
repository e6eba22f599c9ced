import { useEffect } from 'react';
import { openTab } from '@/services/navigation';
import { usePhotoStore } from '@/stores/photo/photo-store';

/** Leads back to a photo that was taken while the system had closed the app. */
export function useCaptureForRecoveredPhoto(): void {
  const isRecovered = usePhotoStore((state) => state.isRecovered);
  useEffect(() => {
    if (isRecovered) openTab('Capture');
  }, [isRecovered]);
}
