import type { ReactNode } from 'react';
import { UpgradePrompt } from '../cloud/upgrade-prompt';
import { PhotoCard } from './photo-card';

/** Always on the capture page, so it also holds the prompt that a spent quota opens. */
export function PhotoPanel(): ReactNode {
  return (
    <>
      <PhotoCard />
      <UpgradePrompt />
    </>
  );
}
