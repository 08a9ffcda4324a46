import {
  applyPickerDate,
  convertToPickerDate,
  getUpdateTime,
  recordTime,
} from '@/lib/domain/recordedTime';

/** 23:30 on 9 June in London. */
const LONDON_TIME = { at: '2027-06-09T22:30:00.000Z', atOffset: 60 };

describe('convertToPickerDate', () => {
  it('shows a time from another zone as it was entered', () => {
    expect(convertToPickerDate(LONDON_TIME)).toEqual(new Date('2027-06-09T23:30'));
  });
});

describe('applyPickerDate', () => {
  it('keeps the offset of a time from another zone', () => {
    expect(applyPickerDate(LONDON_TIME, new Date('2027-06-09T23:45'))).toEqual({
      at: '2027-06-09T22:45:00.000Z',
      atOffset: 60,
    });
  });

  it('takes the winter offset when a local summer time moves into the winter', () => {
    const summerTime = recordTime(new Date('2027-06-09T12:00'));

    expect(recordTime(applyPickerDate(summerTime, new Date('2027-01-09T12:00'))).atOffset).toBe(60);
  });
});

describe('getUpdateTime', () => {
  it('exceeds previousUpdatedAt after the clock went back', () => {
    expect(getUpdateTime(new Date(0), '2027-06-09T22:30:00.000Z')).toBe('2027-06-09T22:30:00.001Z');
  });
});
