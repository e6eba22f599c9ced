import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { describeParseFailure } from '@/core/cloud/describe-failure';
import { type LostRun, useLostRunsStore } from '@/stores/cloud/unanswered-attempts';
import type { PhotoProblem } from '@/stores/photo/photo-store';
import { Banner } from '../ui/banner';

const OPEN_SETTINGS = { label: 'Open settings', run: () => void Linking.openSettings() };

const COSTS: Record<LostRun, string> = {
  refunded: 'No run was used.',
  unknown: 'However often you try, this photo uses one run at most.',
  counted: 'It was read, so a run was used. Trying this photo again is free.',
};

function describe({ reason, ...hints }: PhotoProblem, run: LostRun): string {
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
      return `${describeParseFailure({ reason, ...hints })} ${COSTS[run]}`;
  }
}

export function PhotoProblemBanner({ problem }: { problem: PhotoProblem }): ReactNode {
  const run = useLostRunsStore((runs) => (problem.attemptId ? (runs[problem.attemptId] ?? 'unknown') : 'refunded'));
  const action = problem.reason === 'camera-denied' ? OPEN_SETTINGS : undefined;
  return <Banner tone="warning" text={describe(problem, run)} action={action} />;
}
