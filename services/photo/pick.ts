import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { logError, logged } from '../log';

export type PhotoOrigin = 'camera' | 'library';
export type PickProblem = 'camera-denied' | 'no-camera' | 'not-an-image';

/** A working copy of the picture, or null where the user backed out. */
export type Picked = { uri: string } | { problem: PickProblem } | null;

export async function pickPhoto(origin: PhotoOrigin): Promise<Picked> {
  try {
    // The system's own picker shows the library, so that needs no permission.
    if (origin === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { problem: 'camera-denied' };
    const launch = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return (await launch({ mediaTypes: ['images'] })).assets?.[0] ?? null;
  } catch (error) {
    logError('picking a photo', error);
    return { problem: origin === 'camera' ? 'no-camera' : 'not-an-image' };
  }
}

/** Android may close the app while the camera is open, and keeps the photo for its next start. */
export async function recoverPhoto(): Promise<Picked> {
  const result = await getPendingResultAsync().catch(logged('recovering a photo'));
  return (result && 'assets' in result && result.assets?.[0]) || null;
}
