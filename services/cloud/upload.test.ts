import { callWithUpload } from './upload';

jest.useFakeTimers();

let request, outcome, cancelling;

const pass = (seconds) => jest.advanceTimersByTimeAsync(1000 * seconds);

beforeEach(() => {
  request = { upload: {}, open() {}, setRequestHeader() {}, send() {}, abort: jest.fn() };
  globalThis.XMLHttpRequest = jest.fn(() => request);
  [outcome, cancelling] = [undefined, new AbortController()];
  callWithUpload('url', 'token', {}, { signal: cancelling.signal, onProgress() {} }).then(
    (result) => (outcome = result),
  );
});

test('an upload may take as long as it keeps moving, and the server then has its own time', async () => {
  for (let loaded = 1; loaded <= 10; loaded++) {
    await pass(10);
    request.upload.onprogress({ loaded, total: 10 });
  }
  await pass(15);
  expect(outcome).toBeUndefined();
  await pass(5);
  expect(outcome).toEqual({ ok: false, reason: 'timeout' });
});

test('one that never starts ends after 15 seconds', async () => {
  await pass(15);
  expect([outcome.reason, request.abort.mock.calls.length]).toEqual(['timeout', 1]);
});

test('cancelling stops the sending', () => {
  cancelling.abort();
  expect(request.abort).toHaveBeenCalled();
});

test.each([
  [
    429,
    { error: { details: { reason: 'rate-limited', retryAfterSec: 9 } } },
    { reason: 'rate-limited', retryAfterSec: 9 },
  ],
  [401, { error: {} }, { reason: 'sign-in-needed' }],
  [502, null, { reason: 'server-error' }],
])('a reply of %d fails by name', async (status, response, failure) => {
  Object.assign(request, { status, response }).onload();
  await pass(0);
  expect(outcome).toEqual({ ok: false, ...failure });
});
