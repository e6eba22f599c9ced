import AsyncStorage from '@react-native-async-storage/async-storage';
import { jobFor } from '@/core/calendars/copy-jobs';
import { installFaultyStorage } from '@/test/support/faulty-storage';
import { anItem, TODAY } from '@/test/support/records';
import { savedJobs } from './stored-outbox';

const jobs = Array.from({ length: 5000 }, () => jobFor(anItem('Dentist '.repeat(25).trim(), TODAY), 'web:sam'));
const rowSizes = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, row]) => row.length);

beforeEach(() => void installFaultyStorage());

test('a backlog of 5,000 changes is kept in rows that Android can read, which go as it is sent', async () => {
  await savedJobs.write(jobs);
  expect(Math.max(...(await rowSizes()))).toBeLessThan(500_000);
  expect(await savedJobs.read()).toEqual(jobs);
  await savedJobs.write(jobs.slice(-2));
  expect(await savedJobs.read()).toEqual(jobs.slice(-2));
  expect(await rowSizes()).toHaveLength(1);
});

test('the one row that version 1.0 wrote opens whole', async () => {
  const value = jobs.slice(0, 700);
  await AsyncStorage.setItem('dayleaf/value/calendar-outbox', JSON.stringify({ version: 1, value }));
  expect(await savedJobs.read()).toEqual(value);
});
