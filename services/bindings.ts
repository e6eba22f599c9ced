import type { Billing } from './billing';
import type { AlertBindings } from './notifier';

/** What the app knows only as interfaces. The entry file hands them in, and any may be missing. */
export interface Bindings extends AlertBindings {
  billing?: Billing;
}

let bound: Bindings = {};

export function bind(bindings: Bindings): void {
  bound = bindings;
}

export function boundServices(): Bindings {
  return bound;
}
