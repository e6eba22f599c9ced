import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

export type PhotoOrigin = 'camera' | 'library';
export type PickProblem = 'camera-denied' | 'no-camera' | 'not-an-image';

/** Resolves to a working copy of the picture, or to null where the user backed out. */
export async function pickPhoto(origin: PhotoOrigin): Promise<{ uri: string } | { problem: PickProblem } | null> {
  try {
    // The system's own picker shows the library, so that needs no permission.
    if (origin === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { problem: 'camera-denied' };
    const launch = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return (await launch({ mediaTypes: ['images'] })).assets?.[0] ?? null;
  } catch {
    return { problem: origin === 'camera' ? 'no-camera' : 'not-an-image' };
  }
}
