import {
  AudioQuality,
  type AudioRecorder,
  IOSOutputFormat,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  useAudioRecorder,
} from 'expo-audio';
import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { isInBackground, onReturnToApp } from '../app-state';
import { logged } from '../log';
import { discardCopy } from '../photo/discard';
import { deviceLanguage } from '../region';
import { type Dictation, type Microphone, type SpeechProblem, whenFinished } from './dictation';
import { recognise } from './recognise';

/** 16 kHz, 16-bit mono WAV, which the recogniser lists as verified. */
const RECORDING: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  extension: '.wav',
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 256_000,
  ios: {
    outputFormat: IOSOutputFormat.LINEARPCM,
    audioQuality: AudioQuality.HIGH,
    linearPCMBitDepth: 16,
    linearPCMIsBigEndian: false,
    linearPCMIsFloat: false,
  },
};

async function record(recorder: AudioRecorder, dictation: Dictation): Promise<void> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
    dictation.onListening();
    await whenFinished(dictation);
    await recorder.stop();
  } finally {
    // Lets any music play on. Failing to is no reason to lose the words.
    await setIsAudioActiveAsync(false).catch(logged('releasing the microphone'));
  }
}

/** Recognition would be cut off in the background, and the words lost. */
function whenInFront(): Promise<void> {
  return new Promise((resolve) => {
    if (!isInBackground()) return resolve();
    const stopWaiting = onReturnToApp(() => {
      stopWaiting();
      resolve();
    });
  });
}

async function listen(recorder: AudioRecorder, dictation: Dictation): Promise<SpeechProblem | null> {
  // This answers for the phone's own language alone, so no other is ever asked for.
  if (!recogniser.supportsOnDeviceRecognition()) return 'unsupported';
  const lang = deviceLanguage();
  if (!lang.startsWith('en-') || !(await recogniser.getSupportedLocales({})).locales.includes(lang))
    return 'no-english';
  if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';
  if (dictation.finished.aborted) return null;
  try {
    await record(recorder, dictation);
    await whenInFront();
    return recorder.uri ? await recognise({ lang, audioSource: { uri: recorder.uri } }, dictation) : 'failed';
  } finally {
    if (recorder.uri) discardCopy(recorder.uri);
  }
}

/** On iOS speech is recorded, recognised from the recording, and then deleted. */
export function useMicrophone(): Microphone {
  const recorder = useAudioRecorder(RECORDING);
  return { listen: (dictation) => listen(recorder, dictation) };
}
