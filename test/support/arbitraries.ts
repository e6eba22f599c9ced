import fc from 'fast-check';
import { minutesToClock } from '@/core/time/clock';

export const SEEDED = { seed: 20270107, numRuns: 150 };

/** Ordinary days, and days when the clocks change: by an hour, by half an hour, and at midnight. */
export const zonedDays = fc.constantFrom(
  { zone: 'UTC', day: '2027-01-07' },
  { zone: 'Europe/London', day: '2027-03-28' },
  { zone: 'Europe/London', day: '2027-10-31' },
  { zone: 'America/New_York', day: '2027-03-14' },
  { zone: 'America/Los_Angeles', day: '2027-11-07' },
  { zone: 'America/Santiago', day: '2027-09-05' },
  { zone: 'Australia/Lord_Howe', day: '2027-04-04' },
  { zone: 'Asia/Kathmandu', day: '2027-12-31' },
  { zone: 'Pacific/Kiritimati', day: '2027-01-11' },
  { zone: 'Pacific/Pago_Pago', day: '2027-01-10' },
);

export const clocks = fc.nat(287).map((step) => minutesToClock(step * 5));
export const durations = fc.oneof(
  fc.constantFrom(15, 30, 60),
  fc.integer({ min: 1, max: 288 }).map((step) => step * 5),
);
