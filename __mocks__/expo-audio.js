/* global jest */
const { askForMicrophone, recorder, speech } = require('../test/phone/support/speech');

module.exports = {
  ...jest.requireActual('../node_modules/expo-audio/src/RecordingConstants'),
  useAudioRecorder: () => recorder,
  requestRecordingPermissionsAsync: askForMicrophone,
  setAudioModeAsync: async (mode) => void (speech.allowsRecording = mode.allowsRecording && mode.playsInSilentMode),
  setIsAudioActiveAsync: async (isActive) => void (speech.holdsAudioSession = isActive),
};
