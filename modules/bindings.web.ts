import type { Bindings } from '@/services/bindings';

export const bindings: Bindings = {};
