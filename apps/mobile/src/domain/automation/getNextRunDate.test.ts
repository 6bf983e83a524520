import fc from 'fast-check';
import { runInThisContext } from 'node:vm';

import type { Schedule } from '@/domain/home/types';

import { getNextRunDate } from './getNextRunDate';
import { EVERY_DAY } from './schedule';

// Jest gives each test file a copy of `process`, and only the real one changes the time zone.
const { env } = runInThisContext('process');
const originalTimeZone = env.TZ;

const HOUR_MS = 3_600_000;
const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };

function getNextRun(timeZone: string, time: string, days: number[], now: string): string {
  env.TZ = timeZone;
  return getNextRunDate({ time, days }, new Date(now)).toISOString();
}

afterAll(() => {
  if (originalTimeZone === undefined) delete env.TZ;
  else env.TZ = originalTimeZone;
});

describe('getNextRunDate', () => {
  it('goes from a Sunday to the Monday of a Monday and Friday schedule', () => {
    expect(getNextRun('UTC', '22:30', [1, 5], '2027-01-10T12:00Z')).toBe(
      '2027-01-11T22:30:00.000Z',
    );
  });

  it('is later today when the time is still to come', () => {
    expect(getNextRun('UTC', '22:30', [7], '2027-01-10T22:29Z')).toBe('2027-01-10T22:30:00.000Z');
  });

  it('is a week later at the very moment of a weekly run', () => {
    expect(getNextRun('UTC', '22:30', [7], '2027-01-10T22:30Z')).toBe('2027-01-17T22:30:00.000Z');
  });

  it('keeps the local time when daylight saving starts', () => {
    expect(getNextRun('Europe/Berlin', '07:00', EVERY_DAY, '2027-03-27T08:00+01:00')).toBe(
      '2027-03-28T05:00:00.000Z',
    );
  });

  it('runs a skipped time an hour later on the same day', () => {
    expect(getNextRun('Europe/Berlin', '02:30', EVERY_DAY, '2027-03-28T00:00+01:00')).toBe(
      '2027-03-28T01:30:00.000Z',
    );
  });

  it('runs a repeated time at its first occurrence', () => {
    expect(getNextRun('Europe/Berlin', '02:30', EVERY_DAY, '2027-10-31T00:00+02:00')).toBe(
      '2027-10-31T00:30:00.000Z',
    );
  });

  it('does not run a repeated time again', () => {
    expect(getNextRun('Europe/Berlin', '02:30', EVERY_DAY, '2027-10-31T02:10+01:00')).toBe(
      '2027-11-01T01:30:00.000Z',
    );
  });

  it('throws for a schedule with no days', () => {
    expect(() => getNextRunDate({ time: '07:00', days: [] }, new Date())).toThrow(RangeError);
  });
});

describe.each([
  'UTC',
  'Asia/Kolkata',
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
])('getNextRunDate in %s', (timeZone) => {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const schedules = fc.record({
    time: fc
      .tuple(fc.oneof(fc.nat(3), fc.nat(23)), fc.nat(59))
      .map(([hour, minute]) => `${padNumber(hour)}:${padNumber(minute)}`),
    days: fc.subarray(EVERY_DAY, { minLength: 1 }),
  });
  const createDates = (min: string, max: string) =>
    fc.date({ min: new Date(min), max: new Date(max), noInvalidDate: true });
  // The clocks of these zones change within the last two ranges.
  const dates = fc.oneof(
    createDates('2026-01-01', '2030-01-01'),
    createDates('2027-03-07', '2027-04-05'),
    createDates('2027-08-30', '2027-11-08'),
  );
  const assertProperty = (predicate: (schedule: Schedule, now: Date) => boolean | void) =>
    fc.assert(fc.property(schedules, dates, predicate), PROPERTY_OPTIONS);

  beforeAll(() => {
    env.TZ = timeZone;
  });

  it('is after now', () => {
    assertProperty((schedule, now) => getNextRunDate(schedule, now) > now);
  });

  it('falls on a chosen day', () => {
    assertProperty((schedule, now) =>
      schedule.days.includes(getNextRunDate(schedule, now).getDay() || 7),
    );
  });

  it('has the chosen time unless the clocks have just gone forward', () => {
    assertProperty((schedule, now) => {
      const run = getNextRunDate(schedule, now);
      const offsetBefore = new Date(run.getTime() - HOUR_MS).getTimezoneOffset();
      const time = `${padNumber(run.getHours())}:${padNumber(run.getMinutes())}`;
      return time === schedule.time || run.getTimezoneOffset() < offsetBefore;
    });
  });

  it('runs once on every chosen day of a week', () => {
    assertProperty((schedule, now) => {
      const weekdays: number[] = [];
      for (let run = now; weekdays.length < schedule.days.length;) {
        run = getNextRunDate(schedule, run);
        weekdays.push(run.getDay() || 7);
      }
      expect(weekdays.sort()).toEqual(schedule.days);
    });
  });

  it('does not change until the run', () => {
    assertProperty((schedule, now) => {
      const run = getNextRunDate(schedule, now);
      expect(getNextRunDate(schedule, new Date(run.getTime() - 1))).toEqual(run);
    });
  });
});
