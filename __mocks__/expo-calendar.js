/* global jest */
// The library's own JavaScript runs; only its native module is stood in for.
globalThis.expo.modules.CalendarNext = require('../test/phone/support/phone-calendar').nativeModule;

module.exports = jest.requireActual('expo-calendar');
