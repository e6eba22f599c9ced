import { create } from 'zustand';
import type { CommonFailure, RefusalHints } from '@/core/cloud/endpoint';
import { type ParseFailure, warmParserEndpoint } from '@/core/cloud/parse';
import { onReturnToApp } from '@/services/app-state';
import { callFunction } from '@/services/cloud/call-function';
import { newId } from '@/services/ids';
import { logged } from '@/services/log';
import { discardCopy } from '@/services/photo/discard';
import { type PhotoOrigin, pickPhoto, type Picked, type PickProblem, recoverPhoto } from '@/services/photo/pick';
import { type Photo, photoUri, preparePhoto } from '@/services/photo/prepare';
import { untilSwitch } from '@/services/storage/profile';
import { putPage } from '../capture/draft-store';
import { onRunsAvailable, refreshEntitlement } from '../cloud/entitlement-store';
import { noteIfOutputFailed } from '../cloud/failed-capture';
import { readInCloud } from '../cloud/read-in-cloud';
import { signInFor } from '../cloud/sign-in-gate';
import { forgetting, inOrder, type Stop } from '../features';
import { keepPictures, usePicturesStore } from './pictures-store';

const SIGN_IN_REASON = 'Photos are read in the cloud, so they need you to sign in.';

export type PhotoProblem = { reason: PickProblem | ParseFailure | CommonFailure; attemptId?: string } & RefusalHints;

interface PhotoState {
  stage: 'closed' | 'choosing' | 'preparing' | 'ready' | 'reading';
  photo: Photo | null;
  origin: PhotoOrigin;
  problem: PhotoProblem | null;
  /** The share of it that has been uploaded. */
  sent: number;
  /** It was taken while the system had closed the app. */
  isRecovered: boolean;
  step: AbortController | null;
}

/** A photo on its way to being read. */
export const usePhotoStore = create<PhotoState>(() => ({
  stage: 'closed',
  photo: null,
  origin: 'camera',
  problem: null,
  sent: 0,
  isRecovered: false,
  step: null,
}));

const { getState, setState } = usePhotoStore;

/** Each step ends the one before it, so a late result never lands on another photo. */
function beginStep(): AbortSignal {
  getState().step?.abort();
  const step = new AbortController();
  setState({ step });
  return step.signal;
}

export function closePhoto(): void {
  getState().step?.abort();
  setState(usePhotoStore.getInitialState());
}

export function startPhotos(): Stop {
  const recover = (): void => void takePicked(recoverPhoto(), { isRecovered: true });
  recover();
  const dropRefusal = (): unknown => getState().problem?.reason === 'quota-spent' && setState({ problem: null });
  // Android may destroy the activity and keep the process, so that nothing starts afresh.
  return inOrder(onReturnToApp(recover), onRunsAvailable(dropRefusal), closePhoto, forgetting(usePicturesStore));
}

export async function offerPhotoSources(): Promise<void> {
  if (!(await signInFor(SIGN_IN_REASON))) return;
  closePhoto();
  setState({ stage: 'choosing' });
  void refreshEntitlement();
  void callFunction(warmParserEndpoint, { warm: true });
}

async function showPrepared(preparing: Promise<Photo>): Promise<void> {
  const signal = beginStep();
  setState({ stage: 'preparing', problem: null });
  const prepared = await preparing.catch(logged('preparing a photo'));
  if (signal.aborted) return;
  const photo = prepared ?? getState().photo;
  setState({ stage: photo ? 'ready' : 'choosing', photo, problem: prepared ? null : { reason: 'not-an-image' } });
}

async function takePicked(picking: Promise<Picked>, facts: Partial<PhotoState>): Promise<void> {
  const switched = untilSwitch();
  const picked = await picking;
  if (!picked || switched.aborted) return;
  if ('problem' in picked) return setState({ problem: { reason: picked.problem } });
  setState(facts);
  await showPrepared(preparePhoto(picked.uri).finally(() => discardCopy(picked.uri)));
}

/** Backing out of a retake keeps the photo that was there. */
export function choosePhoto(origin: PhotoOrigin): Promise<void> {
  return takePicked(pickPhoto(origin), { origin });
}

export async function turnPhoto(): Promise<void> {
  const { photo } = getState();
  if (photo) await showPrepared(preparePhoto(photoUri(photo), 90));
}

/** `onRead` gets the id of its page in the draft. After any failure the photo stays, for another try. */
export async function readPhoto(onRead?: (pageId: string) => void): Promise<void> {
  const { photo } = getState();
  if (!photo || !(await signInFor(SIGN_IN_REASON))) return;
  const signal = beginStep();
  const onSend = (sent: number): void => setState({ stage: 'reading', problem: null, sent });
  const result = await readInCloud({ kind: 'photo', base64: photo.base64 }, { signal, onSend });
  if (signal.aborted) return;
  if (!result.ok) {
    noteIfOutputFailed(result, true);
    return setState({ stage: 'ready', problem: result.reason === 'no-consent' ? null : result });
  }
  const id = newId();
  keepPictures({ id, noun: 'photo', pictures: [{ ...photo, sheet: 0 }], cut: null });
  putPage(id, result.value, result.value.isByModel ? result.value.reading : null);
  closePhoto();
  onRead?.(id);
}

export function cancelPhotoReading(): void {
  beginStep();
  setState({ stage: 'ready' });
}
