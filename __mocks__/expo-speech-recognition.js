module.exports = { ExpoSpeechRecognitionModule: require('../test/phone/support/speech').recogniser };
