import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { describeParseFailure } from '@/core/cloud/wording';
import type { PhotoProblem } from '@/stores/photo/photo-store';
import { Banner } from '../ui/banner';

const OPEN_SETTINGS = { label: 'Open settings', run: () => void Linking.openSettings() };

function describe({ reason, ...hints }: PhotoProblem): string {
  switch (reason) {
    case 'camera-denied':
      return 'Dayleaf isn’t allowed to use the camera. Allow it in settings, or choose from your library.';
    case 'no-camera':
      return 'The camera couldn’t be opened. Choose from your library instead.';
    case 'nothing-found':
      return 'The writing was clear, but there’s nothing to schedule in it. No run was used.';
    case 'not-an-image':
    case 'quota-spent':
      return describeParseFailure({ reason });
    default:
      return `${describeParseFailure({ reason, ...hints })} No run was used.`;
  }
}

export function PhotoProblemBanner({ problem }: { problem: PhotoProblem }): ReactNode {
  const action = problem.reason === 'camera-denied' ? OPEN_SETTINGS : undefined;
  return <Banner tone="warning" text={describe(problem)} action={action} />;
}
