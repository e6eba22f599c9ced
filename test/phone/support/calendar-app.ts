import { put } from '@/core/model/change';
import { removeItem } from '@/core/series/edit-item';
import { phone } from './phone-calendar';

export const settle = (ms = 100) => jest.advanceTimersByTimeAsync(ms);

const storage = () => require('@react-native-async-storage/async-storage');
export const storedRows = async () => storage().multiGet(await storage().getAllKeys());

/** A new process with the plan and the calendars running, on these storage rows. Questions get `answers`, or their first. */
export async function startApp(rows = []) {
  jest.useFakeTimers({ now: Date.now() });
  jest.resetModules();
  jest.doMock('@/services/region', () => ({
    deviceRegion: () => ({ zone: phone.zone, locale: 'en-GB', uses24Hours: true, monthFirst: false }),
  }));
  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
  await storage().multiSet(rows);

  const { currentPlan, mergeEntries, startPlan } = require('@/stores/plan/plan-store');
  const { saveWithUndo } = require('@/stores/plan/save');
  const { currentDiary } = require('@/stores/schedule/diary');
  const { withSyncing } = require('@/stores/calendars/with-syncing');
  const { defaultTargetCalendarId } = require('@/stores/calendars/default-target');
  const [asked, answers] = [[], []];
  require('@/stores/question-store').useQuestionStore.subscribe(({ questions: [open] }) => {
    if (open && asked.push(open)) open.settle(answers.shift() ?? open.answers[0]);
  });
  const notices = () => require('@/stores/notice-store').useNoticeStore.getState().notices;
  const { erasePlanHere, runOnly } = require('@/test/support/features');
  await runOnly(
    startPlan,
    require('@/stores/notice-store').startNotices,
    require('@/stores/clock-store').startClock,
    require('@/stores/plan/save').startUndo,
    require('@/stores/calendars/start').startCalendars,
  );
  await settle(0);

  const item = ({ id }) => currentPlan().find('items', id);
  /** These return once the plan is saved, while the calendar is still being written. */
  const hasty = {
    add: (record) => saveWithUndo('', () => [put('items', { ...record, targetCalendarId: defaultTargetCalendarId() })]),
    edit: (record, patch) => saveWithUndo('', () => [put('items', { ...(item(record) ?? record), ...patch })]),
    remove: ({ id }) => saveWithUndo('', (plan) => removeItem(plan, id)),
    save: (edit) => saveWithUndo('', edit),
    review: (answer) => answers.push(answer) && void notices()[0].action.run(),
    undo: require('@/stores/undo-store').takeUndo,
    merge: (record) => mergeEntries([{ collection: 'items', record }]),
    wipe: erasePlanHere,
    run: (action, ...values) => void withSyncing((syncing) => syncing[action](...values)),
  };
  const patient = Object.entries(hasty).map(([name, act]) => [
    name,
    async (...values) => {
      await act(...values);
      await settle();
    },
  ]);
  return {
    ...Object.fromEntries(patient),
    hasty,
    asked,
    answers,
    plan: currentPlan,
    item,
    diary: currentDiary,
    titlesOn: (day) =>
      currentDiary()
        .eventsOn(day)
        .map(({ title }) => title),
    calendars: () => require('@/stores/calendars/links-store').linkOf('device')?.calendars,
    notices: () => notices().map(({ text }) => text),
  };
}

export const restartApp = async () => startApp(await storedRows());
