import Constants from 'expo-constants';

interface PolicySection {
  heading?: string;
  text: string;
}

/** The text of docs/privacy.md, which build-settings.js puts in the build. */
export function privacyPolicy(): PolicySection[] {
  return Constants.expoConfig?.extra?.privacyPolicy;
}
