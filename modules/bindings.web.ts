import type { Bindings } from '@/services/bindings';

/** A closed browser tab can ring nothing without a push service. */
export const bindings: Bindings = {};
