/* global jest */
// The library's own JavaScript runs, over a stand-in for its native side.
Object.assign(globalThis.expo.modules, require('../test/phone/support/notification-centre').nativeModules);
module.exports = jest.requireActual('expo-notifications');
