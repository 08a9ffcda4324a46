import { getAttachmentMinutes, getWatchPeriodStart } from '@/lib/domain/biteTimes';

const BITE = {
  bittenAt: '2027-06-01T10:00:00.000Z',
  removedAt: '2027-06-01T13:00:00.000Z',
  isBiteTimeUnknown: false,
};

describe('getAttachmentMinutes', () => {
  it.each([
    [180, {}],
    [null, { isBiteTimeUnknown: true }],
    [null, { removedAt: null }],
    [null, { removedAt: '2027-06-01T10:14:00.000Z' }],
    [15, { removedAt: '2027-06-01T10:15:00.000Z' }],
  ])('returns %s with %j', (expectedMinutes, fields) => {
    expect(getAttachmentMinutes({ ...BITE, ...fields })).toBe(expectedMinutes);
  });
});

describe('getWatchPeriodStart', () => {
  it('includes the whole local day 42 days ago', () => {
    expect(getWatchPeriodStart(new Date('2027-12-01T23:59'))).toBe('2027-10-19T22:00:00.000Z');
  });
});
