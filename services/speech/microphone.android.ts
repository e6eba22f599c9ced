import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { deviceLanguage } from '../region';
import type { Microphone } from './dictation';
import { recognise } from './recognise';

/** Before this the library uses the default recogniser, which may be a server. */
const ANDROID_13 = 33;
const COMMONEST_ENGLISH = 'en-US';

function bestEnglishOf(locales: string[]): string | undefined {
  return [deviceLanguage(), COMMONEST_ENGLISH, ...locales].find(
    (locale) => locale.startsWith('en-') && locales.includes(locale),
  );
}

const microphone: Microphone = {
  async listen(dictation) {
    if (Number(Platform.Version) < ANDROID_13 || !recogniser.supportsOnDeviceRecognition()) return 'unsupported';
    const lang = bestEnglishOf((await recogniser.getSupportedLocales({})).installedLocales);
    if (!lang) return 'needs-download';
    if (!(await recogniser.requestMicrophonePermissionsAsync()).granted) return 'denied';
    if (dictation.finished.aborted) return null;
    dictation.onListening();
    return recognise({ lang }, dictation);
  },
  async downloadEnglish() {
    const locale = bestEnglishOf((await recogniser.getSupportedLocales({})).locales) ?? COMMONEST_ENGLISH;
    return recogniser.androidTriggerOfflineModelDownload({ locale });
  },
};

/** Android listens live, because expo-audio records none of the formats that its recogniser is known to take. */
export function useMicrophone(): Microphone {
  return microphone;
}
