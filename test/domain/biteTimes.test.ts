import { getAttachmentMinutes, isWatched } from '@/lib/domain/biteTimes';

const BITE = {
  bittenAt: '2027-06-01T10:00:00.000Z',
  removedAt: '2027-06-01T13:00:00.000Z',
  bittenAtOffset: 120,
  timeBasis: 'bitten',
};

describe('getAttachmentMinutes', () => {
  it.each([
    [180, {}],
    [null, { timeBasis: 'found' }],
    [null, { removedAt: null }],
    [null, { removedAt: '2027-06-01T10:14:00.000Z' }],
    [15, { removedAt: '2027-06-01T10:15:00.000Z' }],
  ])('returns %s with %j', (expectedMinutes, fields) => {
    expect(getAttachmentMinutes({ ...BITE, ...fields })).toBe(expectedMinutes);
  });
});

describe('isWatched', () => {
  it.each([
    ['2027-06-01T11:59', false],
    ['2027-06-01T12:00', true],
    ['2027-07-13T23:59', true],
    ['2027-07-14T00:00', false],
  ])('at %s returns %s', (localTime, expectedResult) => {
    expect(isWatched(BITE, new Date(localTime))).toBe(expectedResult);
  });
});
