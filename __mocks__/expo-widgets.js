/* global jest */
// The library's own JavaScript runs, over a stand-in for its native side.
globalThis.expo.modules.ExpoWidgets = require('../test/phone/support/widget-kit').nativeModule;
module.exports = jest.requireActual('expo-widgets');
