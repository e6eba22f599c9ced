import { create } from 'zustand';
import type { CommonFailure, RefusalHints } from '@/core/cloud/endpoint';
import type { ParseFailure } from '@/core/cloud/parse';
import { newId } from '@/services/ids';
import { discardCopy } from '@/services/photo/discard';
import { type PhotoOrigin, pickPhoto, type PickProblem } from '@/services/photo/pick';
import { type Photo, photoUri, preparePhoto } from '@/services/photo/prepare';
import { untilSwitch } from '@/services/storage/profile';
import { putPage } from '../capture/draft-store';
import { onRunsAvailable, refreshEntitlement } from '../cloud/entitlement-store';
import { noteIfOutputFailed } from '../cloud/failed-capture';
import { readInCloud } from '../cloud/read-in-cloud';
import { signInFor } from '../cloud/sign-in-gate';
import { inOrder, type Stop } from '../features';

const SIGN_IN_REASON = 'Photos are read in the cloud, so they need you to sign in.';

export type PhotoProblem = { reason: PickProblem | ParseFailure | CommonFailure; attemptId?: string } & RefusalHints;

interface PhotoState {
  stage: 'closed' | 'choosing' | 'preparing' | 'ready' | 'reading' | 'read';
  photo: Photo | null;
  origin: PhotoOrigin;
  problem: PhotoProblem | null;
  /** What was read from it. */
  text: string | null;
}

const CLOSED: PhotoState = { stage: 'closed', photo: null, origin: 'camera', problem: null, text: null };

export const usePhotoStore = create<PhotoState>(() => CLOSED);

const { getState, setState } = usePhotoStore;
let step: AbortController | undefined;

/** Each step ends the one before it, so a late result never lands on another photo. */
function beginStep(): AbortSignal {
  step?.abort();
  step = new AbortController();
  return step.signal;
}

export function closePhoto(): void {
  beginStep();
  setState(CLOSED);
}

export function startPhotos(): Stop {
  const dropRefusal = (): unknown => getState().problem?.reason === 'quota-spent' && setState({ problem: null });
  return inOrder(onRunsAvailable(dropRefusal), closePhoto);
}

export async function startPhoto(): Promise<void> {
  if (!(await signInFor(SIGN_IN_REASON))) return;
  beginStep();
  setState({ ...CLOSED, stage: 'choosing' });
  void refreshEntitlement();
}

async function showPrepared(preparing: Promise<Photo>): Promise<void> {
  const signal = beginStep();
  setState({ stage: 'preparing', problem: null });
  const prepared = await preparing.catch(() => null);
  if (signal.aborted) return;
  const photo = prepared ?? getState().photo;
  setState({ stage: photo ? 'ready' : 'choosing', photo, problem: prepared ? null : { reason: 'not-an-image' } });
}

/** Backing out of a retake keeps the photo that was there. */
export async function choosePhoto(origin: PhotoOrigin): Promise<void> {
  const switched = untilSwitch();
  const picked = await pickPhoto(origin);
  if (!picked || switched.aborted) return;
  if ('problem' in picked) return setState({ problem: { reason: picked.problem } });
  setState({ origin });
  await showPrepared(preparePhoto(picked.uri).finally(() => discardCopy(picked.uri)));
}

export async function turnPhoto(): Promise<void> {
  const { photo } = getState();
  if (photo) await showPrepared(preparePhoto(photoUri(photo), 90));
}

/** After any failure the photo stays, for another try. */
export async function readPhoto(): Promise<void> {
  const { photo } = getState();
  if (!photo || !(await signInFor(SIGN_IN_REASON))) return;
  const signal = beginStep();
  const onSend = (): void => setState({ stage: 'reading', problem: null });
  const result = await readInCloud({ kind: 'photo', base64: photo.base64 }, { signal, onSend });
  if (signal.aborted) return;
  if (result.ok) {
    putPage(newId(), result.value, result.value.reading);
    return setState({ stage: 'read', text: result.value.text });
  }
  noteIfOutputFailed(result, true);
  setState({ stage: 'ready', problem: result.reason === 'no-consent' ? null : result });
}

export function cancelPhotoReading(): void {
  beginStep();
  setState({ stage: 'ready' });
}
