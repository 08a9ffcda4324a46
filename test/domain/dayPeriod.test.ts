import { getDayPeriod } from '@/lib/domain/dayPeriod';

describe('getDayPeriod', () => {
  it.each([
    ['00:00', 'night'],
    ['04:59', 'night'],
    ['05:00', 'morning'],
    ['10:59', 'morning'],
    ['11:00', 'midday'],
    ['16:59', 'midday'],
    ['17:00', 'evening'],
    ['20:59', 'evening'],
    ['21:00', 'night'],
  ])('maps %s local time to %s', (localTime, expectedPeriod) => {
    expect(getDayPeriod(new Date(`2027-06-10T${localTime}:00+02:00`))).toBe(expectedPeriod);
  });
});
