import { getNewBiteValues } from '@/lib/domain/biteFormValues';
import { createBiteSchema } from '@/lib/domain/biteSchema';
import { listIssues } from '@/test/support/listIssues';

const NOW = new Date('2027-11-10T12:00:30');
const VALID_VALUES = { ...getNewBiteValues(new Date('2027-10-20T12:00'), ''), bodySite: 'leg' };
const schema = createBiteSchema(NOW);

describe('createBiteSchema', () => {
  it.each([
    [
      'removedAt at the end of the 14th calendar day, across a DST change',
      { removedAt: new Date('2027-11-03T23:59') },
    ],
    ['removedAt equal to bittenAt', { removedAt: VALID_VALUES.bittenAt }],
    ['bittenAt later in the current minute', { bittenAt: new Date('2027-11-10T12:00:59') }],
    ['a note of 2000 characters', { note: 'x'.repeat(2000) }],
  ])('accepts %s', (_, values) => {
    expect(listIssues(schema, { ...VALID_VALUES, ...values })).toEqual([]);
  });

  it.each([
    ['removedAt: removalTooLate', { removedAt: new Date('2027-11-04T00:00') }],
    ['removedAt: removalBeforeBite', { removedAt: new Date('2027-10-20T11:59') }],
    ['removedAt: timeInFuture', { bittenAt: NOW, removedAt: new Date('2027-11-10T12:01') }],
    ['bittenAt: timeInFuture', { bittenAt: new Date('2027-11-10T12:01') }],
    ['bodySite: bodySiteRequired', { bodySite: null }],
    ['personName: nameTooLong', { personName: 'x'.repeat(41) }],
    ['placeText: textTooLong', { placeText: 'x'.repeat(121) }],
    ['note: noteTooLong', { note: 'x'.repeat(2001) }],
    ['photos: tooManyPhotos', { photos: Array(7).fill({ uri: 'photo.jpg' }) }],
  ])('reports %s', (expectedIssue, values) => {
    expect(listIssues(schema, { ...VALID_VALUES, ...values })).toEqual([expectedIssue]);
  });

  it('drops the removal fields when timeBasis is noticed', () => {
    const values = {
      ...VALID_VALUES,
      timeBasis: 'noticed',
      removedAt: new Date(0),
      removalMethod: 'card',
      tickIntact: true,
    };

    expect(schema.parse(values)).toMatchObject({
      removedAt: null,
      removalMethod: 'unknown',
      tickIntact: null,
    });
  });

  it('rejects a bittenAt after the first check-in', () => {
    const editSchema = createBiteSchema(NOW, '2027-10-19T10:00:00.000Z');

    expect(listIssues(editSchema, VALID_VALUES)).toEqual(['bittenAt: biteAfterCheckIn']);
  });
});
