import { put } from '@/core/model/change';
import { storedRows } from '@/dev/sample-plan';
import { entriesOf, NOW } from '@/test/support/records';
import { shade } from './android-shade';
import { notificationCentre } from './notification-centre';
import { widgetKit } from './widget-kit';

export const settle = () => jest.advanceTimersByTimeAsync(500);

export function unboxPhone() {
  jest.useFakeTimers({ now: NOW });
  for (const part of [notificationCentre, shade, widgetKit]) part.reset();
}

/** Starts a new process through the release entry file, with these records stored. Nothing is rendered. */
export async function launchRelease(stored = {}) {
  jest.useFakeTimers({ now: Date.now() });
  jest.resetModules();
  jest.doMock('expo-localization', () => require('./localization'));
  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
  jest.doMock('@/app/root', () => ({ Root: () => null }));
  const { AppRegistry, AppState } = require('react-native');
  const headlessTasks = {};
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, task) => (headlessTasks[name] = task));
  const { navigationRef } = require('@/services/navigation');
  const opened = [];
  navigationRef.current = {
    isReady: () => true,
    getRootState: () => ({ routes: [{ name: 'Tabs' }] }),
    dispatch: ({ payload }) => opened.push([payload.name, payload.params]),
  };
  await require('@react-native-async-storage/async-storage').multiSet(storedRows(entriesOf(stored)));

  require('@/index');
  await settle();

  const settled = async (action) => {
    await action;
    await settle();
  };
  const { saveSettings, saveWithUndo } = require('@/stores/plan/save');
  return {
    opened,
    headlessTasks,
    edit: (edit) => settled(saveWithUndo('Saved', edit)),
    saveItem: (item) => settled(saveWithUndo('Saved', () => [put('items', item)])),
    saveSettings: (patch) => settled(saveSettings(patch)),
    tick: (item, isDone) => settled(require('@/stores/plan/ticks').tickItem(item.id, isDone)),
    undo: () => settled(require('@/stores/undo-store').takeUndo()),
    notices: () => require('@/stores/notice-store').useNoticeStore.getState().notices,
    returnAt(instant) {
      jest.setSystemTime(instant);
      for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
      return settle();
    },
  };
}
