import type { Draft } from '@/core/capture/draft/draft';
import { type Preview, previewOf } from '@/core/capture/preview';
import type { Surroundings } from '@/core/capture/surroundings';
import { inSlices } from '@/services/queue';
import { useClockStore } from '../clock-store';
import { currentPlan } from '../plan/plan-store';
import { currentDiary } from '../schedule/diary';
import { readOnDevice } from './reader-store';

export function currentSurroundings(): Surroundings {
  return { plan: currentPlan(), diary: currentDiary(), now: Date.now(), today: useClockStore.getState().today };
}

export async function previewDraft(draft: Draft): Promise<Preview> {
  const read = await readOnDevice(draft);
  const surroundings = currentSurroundings();
  return previewOf(draft, read, await inSlices(read.matchInSteps(read, surroundings)), surroundings);
}
