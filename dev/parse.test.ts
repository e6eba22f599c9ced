import { spawnSync } from 'node:child_process';

function parse(input, options, hostZone = 'UTC') {
  const command = ['--import', 'tsx', `${__dirname}/parse.ts`, ...options];
  return spawnSync(process.execPath, command, { input, encoding: 'utf8', env: { ...process.env, TZ: hostZone } });
}

test('it prints items, prep and leftovers', () => {
  const { stdout } = parse('Hi Jo!\nDentist Tue 3pm, bring card', [
    '--now',
    '2027-01-07T10:00',
    '--zone',
    'Europe/London',
  ]);
  expect(stdout).toBe('2027-01-12  15:00    Dentist\n    prep: Bring card\nleft over: Hi Jo!\n');
});

test('it names a bad option', () => {
  expect(parse('Dentist', ['--now', 'soon'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('"soon" is not a time'),
  });
});

test("the host's own zone changes nothing", () => {
  const texts = [
    'Run 14 March 2:30am',
    'Run in 36 hours',
    'Run every Sunday 1:30am',
    'Run 5 Sep',
    'Run tomorrow 9pm ET',
    'Away 27-29 March',
  ];
  const cases = texts.map((text, id) =>
    JSON.stringify({ id, text, now: '2027-03-13T23:30', tz: 'Europe/London', locale: 'en-GB' }),
  );
  const [east, west] = ['Pacific/Kiritimati', 'America/Los_Angeles'].map(
    (zone) => parse(cases.join('\n'), ['--jsonl'], zone).stdout,
  );
  expect(JSON.parse(east.split('\n')[0])).toMatchObject({ id: 0, items: [{ date: '2027-03-14', start: '02:30' }] });
  expect(west).toBe(east);
});
