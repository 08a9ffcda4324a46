import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import fc from 'fast-check';

import { recordTime } from '@/lib/domain/recordedTime';
import { planReminders } from '@/lib/domain/reminders';

const PROPERTY_OPTIONS = { seed: 20271020, numRuns: 500 };
const ALL_OFFSETS = [3, 7, 14, 21, 28, 42];
const BITTEN_AT = new Date('2027-10-20T15:00');

function buildParameters(now, bittenAt = BITTEN_AT) {
  return {
    bite: { bittenAt: bittenAt.toISOString(), bittenAtOffset: -bittenAt.getTimezoneOffset() },
    now: new Date(now),
    reminderTime: { reminderHour: 19, reminderMinute: 0 },
  };
}

function getStatuses(now, checkInDays = []) {
  const checkInTimes = checkInDays.map((day) => recordTime(addDays(BITTEN_AT, day)));
  const reminders = planReminders(buildParameters(now), checkInTimes, ALL_OFFSETS);
  return Object.fromEntries(reminders.map(({ dayOffset, status }) => [dayOffset, status]));
}

describe('planReminders', () => {
  it('keeps 19:00 local time across the end of daylight saving time', () => {
    const [, day7, day14] = planReminders(buildParameters(BITTEN_AT), [], []);

    expect([day7.dueAt, day14.dueAt]).toEqual([
      '2027-10-27T17:00:00.000Z',
      '2027-11-03T18:00:00.000Z',
    ]);
  });

  it.each([
    ['2027-10-23T18:59', 3],
    ['2027-10-23T19:00', 7],
  ])('at %s starts with day %i', (now, expectedOffset) => {
    expect(planReminders(buildParameters(now), [], [])[0].dayOffset).toBe(expectedOffset);
  });

  it('completes day 3 and leaves day 7 open for a check-in on day 5', () => {
    expect(getStatuses('2027-10-25T16:00', [5])).toMatchObject({ 3: 'done', 7: 'scheduled' });
  });

  it('leaves day 7 open after two check-ins on day 5', () => {
    expect(getStatuses('2027-10-25T16:00', [5, 5])[7]).toBe('scheduled');
  });

  it('ignores a check-in in the future', () => {
    expect(getStatuses('2027-10-21T12:00', [60])[3]).toBe('scheduled');
  });

  it.each([
    [11, 'scheduled'],
    [12, 'done'],
    [16, 'done'],
    [17, 'skipped'],
  ])('after a check-in on day %i, day 14 is %s', (checkInDay, expectedStatus) => {
    expect(getStatuses(addDays(BITTEN_AT, checkInDay), [checkInDay])[14]).toBe(expectedStatus);
  });

  it.each([
    [3, '2027-10-26T23:59', 'scheduled'],
    [3, '2027-10-27T00:00', 'skipped'],
    [42, '2027-12-14T23:59', 'scheduled'],
    [42, '2027-12-15T00:00', 'skipped'],
  ])('an unanswered day %i at %s is %s', (dayOffset, now, expectedStatus) => {
    expect(getStatuses(now)[dayOffset]).toBe(expectedStatus);
  });

  it('is due at 19:00 on the six calendar offsets for any bite time', () => {
    const dateArbitrary = fc.date({
      min: new Date('2026-01-01'),
      max: new Date('2032-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(dateArbitrary, (bittenAt) => {
        const dueTimes = planReminders(buildParameters(bittenAt, bittenAt), [], []).map(
          ({ dueAt }) => [differenceInCalendarDays(dueAt, bittenAt), format(dueAt, 'HH:mm:ss')],
        );
        expect(dueTimes).toEqual(ALL_OFFSETS.map((dayOffset) => [dayOffset, '19:00:00']));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('completes at most one reminder per day with a check-in', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(45), { maxLength: 5 }), (checkInDays) => {
        const statuses = Object.values(getStatuses('2027-12-10T12:00', checkInDays));
        expect(statuses.filter((status) => status === 'done').length).toBeLessThanOrEqual(
          new Set(checkInDays).size,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('does not depend on the order in which check-ins were entered', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(16)), (checkInDays) => {
        expect(getStatuses('2027-11-06T12:00', checkInDays)).toEqual(
          getStatuses('2027-11-06T12:00', checkInDays.toReversed()),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
