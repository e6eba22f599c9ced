/* global jest */
const { View } = require('react-native');

// A test picks a value by calling the `onValueChange` that the view, or the Android dialog, was given.
module.exports = { __esModule: true, default: View, DateTimePickerAndroid: { open: jest.fn() } };
