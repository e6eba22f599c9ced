/* global jest */
// The library's own JavaScript runs, over a stand-in for its native side.
globalThis.expo.modules.ExpoSharing = require('../test/phone/support/share-sheet').nativeModule;
module.exports = jest.requireActual('expo-sharing');
