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

/** Whether the operator's server passes text to a language model. */
export function hasCloudModel(): boolean {
  return Constants.expoConfig?.extra?.hasCloudModel === true;
}

export function isCloudSetUp(): boolean {
  return cloudSettings() !== undefined;
}
