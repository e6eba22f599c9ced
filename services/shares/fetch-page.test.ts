import { fetchPage } from './fetch-page';

test('a phone asks for an http page over https, since its system would refuse it', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: false });
  await fetchPage('http://school.example/fair?from=http://mail.example', new AbortController().signal);
  expect(fetch.mock.lastCall[0]).toBe('https://school.example/fair?from=http://mail.example');
});
