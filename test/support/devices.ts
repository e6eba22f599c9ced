// Several copies of the app's stores in one test, each with its own storage and clock, around one server in memory.
// A test mocks '@/services/sync/account-remote' and '@/services/backup-files', and uses fake timers.
import { storedRows } from '@/dev/sample-plan';
import { entriesOf, NOW, TODAY, ZONE } from './records';
import { MemoryServer } from './sync';

function loadApp() {
  let app;
  // Or mocks that are already loaded, storage among them, would be shared.
  jest.resetModules();
  jest.isolateModules(() => {
    // No timer ever fires here.
    jest.spyOn(require('@/services/queue'), 'forEachWithPauses').mockImplementation(async (values, step) => {
      for (const value of values) await step(value);
    });
    app = {
      ...require('./faulty-storage'),
      ...require('@/core/series/edit-item'),
      ...require('@/core/series/edit-series'),
      ...require('@/core/sync/ports'),
      ...require('@/services/backup-files'),
      ...require('@/services/ids'),
      ...require('@/services/sync/account-remote'),
      ...require('@/services/sync/stored-lost-edits'),
      ...require('@/stores/backup'),
      ...require('@/stores/clock-store'),
      ...require('@/stores/notice-store'),
      ...require('@/stores/schedule/editing'),
      ...require('@/stores/schedule/move-item'),
      ...require('@/stores/plan/plan-store'),
      ...require('@/stores/plan/save'),
      ...require('@/stores/plan/ticks'),
      ...require('@/stores/schedule/weekly-plans'),
      ...require('@/stores/question-store'),
      ...require('@/stores/sync/sync-session'),
      ...require('@/stores/sync/taken-along'),
      ...require('@/stores/undo-store'),
    };
  });
  return app;
}

class Device {
  app = loadApp();
  /** How far its clock is ahead. */
  skewMs = 0;
  /** Stands between the device and the server. */
  wire;
  /** The answer to a question that offers it. Any other gets its first. */
  private answer;
  disk;
  private session;

  constructor(private world) {
    const { app } = this;
    app.useQuestionStore.subscribe(({ questions: [question] }) =>
      question?.settle(question.answers.includes(this.answer) ? this.answer : question.answers[0]),
    );
    app.onPlanChange(({ entries }) => this.session.noteChanges(entries));
    app.onPlanChange(app.keepTakenAlong);
    const through =
      (call) =>
      (...inputs) =>
        this.wire(() => world.server[call](...inputs), call).catch((error) => {
          throw error.reason ? new app.RemoteFailure(error.reason) : error;
        });
    app.accountRemote.mockReturnValue({ pull: through('pull'), fetch: through('fetch'), push: through('push') });
  }

  async install(rows = []) {
    Object.assign(this, { skewMs: 0, wire: (request) => request() });
    this.disk = this.app.installFaultyStorage(rows);
    await this.restart();
  }

  /** Runs something on this device, a second later and by its own clock. */
  async act(action, answer) {
    this.answer = answer;
    const { world } = this;
    const interrupted = world.acting;
    world.acting = this;
    world.server.time += 1000;
    try {
      return await action(this.app);
    } finally {
      world.acting = interrupted;
    }
  }

  restart = () =>
    this.act(async (app) => {
      this.session?.stop();
      app.withdrawUndo();
      app.dismissNotices(() => true);
      app.useClockStore.setState({ zone: ZONE, now: NOW, today: TODAY });
      await app.openPlan();
      this.session = new app.SyncSession('ada', () => {});
    });

  sync = () => this.act(() => this.session.sync());
  countUnsent = () => this.session.countUnsent();

  get plan() {
    return this.app.currentPlan();
  }

  get notices() {
    return this.app.useNoticeStore.getState().notices;
  }

  get offer() {
    return this.notices.find(({ id }) => id === 'lost-edit');
  }

  item = ({ id }) => this.plan.find('items', id);
  prepOf = ({ id }) => this.plan.prepsOf(id).map(({ text, done }) => (done ? `${text} ✓` : text));

  /** Opens the editor, types and saves. `typed` is fields of the form, or a function of the form that gives them. */
  edit = ({ id }, typed, answer) =>
    this.act((app) => {
      const editing = app.openEditing({ itemId: id });
      const fields = typeof typed === 'function' ? typed(editing.form) : typed;
      return app.saveEditing({ ...editing, form: { ...editing.form, ...fields } });
    }, answer);

  move = ({ id }, start) => this.act((app) => app.moveItem(id, start));
  tick = ({ id }, isDone = true) => this.act((app) => app.tickItem(id, isDone));
  tickPrep = (prep, isDone = true) => this.act((app) => app.tickPrep(prep, isDone));
  delete = (item, answer) => this.act((app) => app.deleteItem(this.item(item)), answer);
  undo = () => this.act((app) => app.takeUndo());
  set = (settings) => this.act((app) => app.saveSettings(settings));
  takeOffer = () => this.act(() => this.offer.action.run());
}

export class World {
  server = new MemoryServer();
  acting;
  devices;

  constructor(deviceCount) {
    Date.now = () => this.server.time + (this.acting?.skewMs ?? 0);
    this.devices = Array.from({ length: deviceCount }, () => new Device(this));
  }

  /** Begins afresh, with the records made on the first device and synced to all. */
  async begin(records = {}) {
    jest.clearAllTimers();
    jest.clearAllMocks();
    this.server = new MemoryServer();
    for (const device of this.devices)
      await device.install(device === this.devices[0] ? storedRows(entriesOf(records)) : []);
    for (const device of this.devices) await device.sync();
    this.server.time += 60_000;
  }

  /** Syncs the devices in turn, until all have heard everything. */
  async settle(devices = this.devices) {
    for (let quietPasses = 0; quietPasses < 2; this.server.time += 60_000) {
      const { pushes } = this.server.counts;
      for (const device of devices) await device.sync();
      quietPasses = pushes === this.server.counts.pushes ? quietPasses + 1 : 0;
      if (pushes > 2000) throw new Error('The devices never settle');
    }
  }
}
