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
}

const IDLE: CloudTextState = { isReading: false, failure: null };

export const useCloudTextStore = create<CloudTextState>(() => IDLE);

let attempt: AbortController | undefined;

export function cancelCloudText(): void {
  attempt?.abort();
  useCloudTextStore.setState(IDLE);
}

export function startCloudText(): Stop {
  const unsubscribe = useDraftStore.subscribe(({ text }, previous) => {
    if (attempt && text !== previous.text) cancelCloudText();
  });
  const dropRefusal = (): unknown =>
    useCloudTextStore.getState().failure?.reason === 'quota-spent' && cancelCloudText();
  return inOrder(unsubscribe, onRunsAvailable(dropRefusal), cancelCloudText);
}

/** Has the cloud read what is in the box. Whatever goes wrong, the device's own preview stays. */
export async function readDraftInCloud(): Promise<void> {
  cancelCloudText();
  attempt = new AbortController();
  const { signal } = attempt;
  const onSend = (): void => useCloudTextStore.setState({ isReading: true });
  const result = await readInCloud({ kind: 'text', text: useDraftStore.getState().text }, { signal, onSend });
  if (signal.aborted) return;
  if (result.ok) {
    attempt = undefined;
    setDraftText(result.value.text);
    supplyReading({ ...result.value, parser: 'cloud' });
  } else noteIfOutputFailed(result, false);
  useCloudTextStore.setState({ ...IDLE, failure: result.ok || result.reason === 'no-consent' ? null : result });
}
