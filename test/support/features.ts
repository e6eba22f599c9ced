import { runFeatures } from '@/stores/features';

export { erasePlanHere } from '@/stores/sync/sync';

/** Runs only these features, in place of any that run. */
export const runOnly = (...starts) => runFeatures({ beforeFirstScreen: starts });
