import { create } from 'zustand';
import type { CloudFailure } from '@/core/cloud/endpoint';
import type { ParseFailure } from '@/core/cloud/parse';
import { onRunsAvailable } from '../cloud/entitlement-store';
import { noteIfOutputFailed } from '../cloud/failed-capture';
import { readInCloud } from '../cloud/read-in-cloud';
import { inOrder, type Stop } from '../features';
import { setDraftText, supplyReading, useDraftStore } from './draft-store';

interface CloudTextState {
  isReading: boolean;
  /** Why the device's own reading stands. It goes when the text changes. */
  failure: CloudFailure<ParseFailure> | null;
  attempt: AbortController | null;
}

const IDLE: CloudTextState = { isReading: false, failure: null, attempt: null };

export const useCloudTextStore = create<CloudTextState>(() => IDLE);

const { getState, setState } = useCloudTextStore;

export function cancelCloudText(): void {
  getState().attempt?.abort();
  setState(IDLE);
}

export function startCloudText(): Stop {
  const unsubscribe = useDraftStore.subscribe(({ text }, previous) => {
    const { attempt, failure } = getState();
    if ((attempt ?? failure) && text !== previous.text) cancelCloudText();
  });
  const dropRefusal = (): unknown => getState().failure?.reason === 'quota-spent' && cancelCloudText();
  return inOrder(unsubscribe, onRunsAvailable(dropRefusal), cancelCloudText);
}

/** Has the cloud read what is in the box. Whatever goes wrong, the device's own preview stays. */
export async function readDraftInCloud(): Promise<void> {
  cancelCloudText();
  const attempt = new AbortController();
  setState({ attempt });
  const { signal } = attempt;
  const onSend = (): void => setState({ isReading: true });
  const result = await readInCloud({ kind: 'text', text: useDraftStore.getState().text }, { signal, onSend });
  if (signal.aborted) return;
  setState({ ...IDLE, failure: result.ok || result.reason === 'no-consent' ? null : result });
  if (!result.ok) return noteIfOutputFailed(result, false);
  setDraftText(result.value.text);
  supplyReading({ ...result.value, parser: 'cloud' });
}
