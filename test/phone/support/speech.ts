const fresh = () => ({
  worksOnDevice: true,
  locales: ['de-DE', 'en-GB', 'en-US'],
  installedLocales: ['en-GB'],
  grantsMicrophone: true,
  /** The permissions that were asked for. */
  prompts: [],
  /** The options of each recognition that was started. */
  started: [],
  downloads: [],
  isRecognising: false,
  wasStopped: false,
  allowsRecording: false,
  isRecording: false,
  holdsAudioSession: false,
  listeners: new Set(),
});

/** Stands in for the phone's microphone and recogniser. */
export const speech = (globalThis.speech ??= {
  ...fresh(),
  reset: () => Object.assign(speech, fresh()),
  emit(name, event = null) {
    if (name === 'end') speech.isRecognising = false;
    for (const entry of [...speech.listeners]) if (entry.name === name) entry.listener(event);
  },
  hear: (transcript, isFinal = true) =>
    speech.emit('result', { isFinal, results: [{ transcript, confidence: 0.9, segments: [] }] }),
  fail(error) {
    speech.emit('error', { error, message: error });
    speech.emit('end');
  },
});

export async function askForMicrophone() {
  speech.prompts.push('microphone');
  return { granted: speech.grantsMicrophone };
}

export const recogniser = {
  supportsOnDeviceRecognition: () => speech.worksOnDevice,
  getSupportedLocales: async () => ({ locales: speech.locales, installedLocales: speech.installedLocales }),
  requestMicrophonePermissionsAsync: askForMicrophone,
  androidTriggerOfflineModelDownload: async ({ locale }) => speech.downloads.push(locale),
  addListener(name, listener) {
    const entry = { name, listener };
    speech.listeners.add(entry);
    return { remove: () => speech.listeners.delete(entry) };
  },
  start(options) {
    speech.started.push(options);
    speech.isRecognising = true;
  },
  stop: () => void (speech.wasStopped = true),
  abort: () => speech.fail('aborted'),
};

export const recorder = {
  uri: 'file:///mock/cache/recording.wav',
  async prepareToRecordAsync() {
    const { File } = require('expo-file-system');
    new File(recorder.uri).create({ overwrite: true });
    speech.holdsAudioSession = true;
  },
  record() {
    if (!speech.allowsRecording) throw new Error('Recording not allowed on iOS.');
    speech.isRecording = true;
  },
  stop: async () => void (speech.isRecording = false),
};
