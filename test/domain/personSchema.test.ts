import { createPersonSchema } from '@/lib/domain/personSchema';
import { listIssues } from '@/test/support/listIssues';

const schema = createPersonSchema(new Date('2027-06-10T12:00'));
const VALID_VALUES = {
  personName: 'Mia',
  birthDate: '2020-03-03',
  tbeVaccination: 'complete',
  lastDoseYear: ' 2024 ',
  isDefault: false,
};

describe('createPersonSchema', () => {
  it.each([
    ['personName: nameRequired', { personName: ' \u200b' }],
    ['birthDate: timeInFuture', { birthDate: '2027-06-11', lastDoseYear: '' }],
    ['lastDoseYear: yearInvalid', { lastDoseYear: '24' }],
    ['lastDoseYear: timeInFuture', { lastDoseYear: '2028' }],
    ['lastDoseYear: doseBeforeBirth', { lastDoseYear: '2019' }],
  ])('reports %s', (expectedIssue, values) => {
    expect(listIssues(schema, { ...VALID_VALUES, ...values })).toEqual([expectedIssue]);
  });

  it.each([
    ['complete', 2024],
    ['none', null],
    [null, null],
  ])('with tbeVaccination %s gives lastDoseYear %s', (tbeVaccination, expectedYear) => {
    expect(schema.parse({ ...VALID_VALUES, tbeVaccination }).lastDoseYear).toBe(expectedYear);
  });
});
