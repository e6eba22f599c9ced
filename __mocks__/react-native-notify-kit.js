/* global jest */
// The library's own JavaScript and validators run, over a stand-in for its native side.
require('react-native').NativeModules.NotifeeApiModule = require('../test/phone/support/android-shade').nativeModule;
module.exports = jest.requireActual('react-native-notify-kit');
