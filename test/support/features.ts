import { currentProfileId } from '@/services/storage/profile';
import { eraseFromDevice } from '@/stores/cloud/leave-account';
import { restartFeatures, runFeatures } from '@/stores/features';

/** Empties the profile in view, and leaves whoever is signed in so. */
export const erasePlanHere = () => restartFeatures(() => eraseFromDevice(currentProfileId()));

/** Runs only these features, in place of any that run. */
export const runOnly = (...starts) => runFeatures({ beforeFirstScreen: starts });
