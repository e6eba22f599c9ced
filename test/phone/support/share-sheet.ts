/** What the system holds for the app. It outlasts the app's process, and a new share replaces the last. */
export const shareSheet = (globalThis.shareSheet ??= { payloads: [] });

export const nativeModule = {
  shareAsync: jest.fn(async () => undefined),
  getSharedPayloads: () => shareSheet.payloads.map((payload) => ({ ...payload })),
  clearSharedPayloads() {
    const { File } = require('expo-file-system');
    for (const { value } of shareSheet.payloads.splice(0)) {
      if (value.startsWith('file://') && new File(value).exists) new File(value).delete();
    }
  },
};
