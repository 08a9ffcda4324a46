import { z } from 'zod';

import { VACCINATION_STATUSES, type Person } from './entities';
import { formatLocalIsoDate } from './localDate';
import { addFieldIssues, personNameSchema, type ValidationCode } from './validation';

/** Stand for a person id in a route. */
export const UNNAMED_PERSON_KEY = 'unnamed';
export const NEW_PERSON_KEY = 'new';

const YEAR_PATTERN = /^(19|20)\d\d$/;

const personFieldsSchema = z.object({
  personName: personNameSchema.min(1, 'nameRequired'),
  birthDate: z.iso.date().nullable(),
  tbeVaccination: z.enum(VACCINATION_STATUSES).nullable(),
  lastDoseYear: z.string().trim(),
  isDefault: z.boolean(),
});

export type PersonFormValues = z.input<typeof personFieldsSchema>;

interface ValidPersonValues extends Omit<Person, 'id' | 'createdAt' | 'updatedAt'> {
  isDefault: boolean;
}

export function hasVaccineDose(tbeVaccination: Person['tbeVaccination']): boolean {
  return tbeVaccination === 'incomplete' || tbeVaccination === 'complete';
}

function validateYear(
  yearText: string,
  birthDate: string | null,
  now: Date,
): ValidationCode | null {
  if (yearText === '') {
    return null;
  }
  if (!YEAR_PATTERN.test(yearText)) {
    return 'yearInvalid';
  }
  if (Number(yearText) > now.getFullYear()) {
    return 'timeInFuture';
  }
  return birthDate !== null && yearText < birthDate.slice(0, 4) ? 'doseBeforeBirth' : null;
}

/** Without a dose, the hidden year is neither validated nor stored. */
export function createPersonSchema(now: Date): z.ZodType<ValidPersonValues, PersonFormValues> {
  return personFieldsSchema.transform(({ personName, lastDoseYear, ...values }, context) => {
    const { birthDate, tbeVaccination } = values;
    const yearText = hasVaccineDose(tbeVaccination) ? lastDoseYear : '';
    addFieldIssues(context, {
      birthDate: birthDate !== null && birthDate > formatLocalIsoDate(now) ? 'timeInFuture' : null,
      lastDoseYear: validateYear(yearText, birthDate, now),
    });
    return { ...values, name: personName, lastDoseYear: yearText === '' ? null : Number(yearText) };
  });
}

export function getPersonValues(person: Person | null, isDefault: boolean): PersonFormValues {
  return {
    personName: person?.name ?? '',
    birthDate: person?.birthDate ?? null,
    tbeVaccination: person?.tbeVaccination ?? null,
    lastDoseYear: person?.lastDoseYear?.toString() ?? '',
    isDefault,
  };
}
