import { createStore } from 'zustand';
import { FIRST_PROFILE } from './keys';

const inView = createStore(() => ({ id: FIRST_PROFILE, opening: new AbortController() }));

/** Names the storage, and the Firebase session, of the person in view. */
export function currentProfileId(): string {
  return inView.getState().id;
}

/**
 * Aborts when the person in view changes, or their plan is erased. Take it before a wait that no stop can end, such as
 * for a picker, and drop the result if it has aborted by then.
 */
export function untilSwitch(): AbortSignal {
  return inView.getState().opening.signal;
}

export function closeProfile(): void {
  inView.getState().opening.abort();
}

export function openProfile(id: string): void {
  inView.setState({ id, opening: new AbortController() });
}
