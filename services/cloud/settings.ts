import Constants from 'expo-constants';

export interface CloudSettings {
  apiKey: string;
  projectId: string;
  appId: string;
  region: string;
  emulatorHost?: string;
}

/** A build without them works on the device alone. */
export function cloudSettings(): CloudSettings | undefined {
  return Constants.expoConfig?.extra?.firebase;
}

export function isCloudSetUp(): boolean {
  return cloudSettings() !== undefined;
}
