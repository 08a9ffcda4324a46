// Field rules that several forms share. An issue's `message` is a ValidationCode, not display text.
import { z } from 'zod';

import { MAX_NOTE_LENGTH, MAX_PERSON_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH } from './limits';
import { normalizePersonName } from './personName';
import { recordTime, type Time } from './recordedTime';

export const VALIDATION_CODES = [
  'bodySiteRequired',
  'nameRequired',
  'nameTooLong',
  'textTooLong',
  'noteTooLong',
  'timeInFuture',
  'biteAfterCheckIn',
  'removalBeforeBite',
  'removalTooLate',
  'checkInBeforeBite',
  'tooManyPhotos',
  'diameterNotNumeric',
  'diameterOutOfRange',
  'temperatureNotNumeric',
  'temperatureOutOfRange',
  'severityRequired',
  'otherTextRequired',
  'noBiteIncluded',
  'yearInvalid',
  'doseBeforeBirth',
] as const;

export type ValidationCode = (typeof VALIDATION_CODES)[number];

export const timeSchema = z.custom<Time>().transform(recordTime);

export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, 'noteTooLong');

export const shortTextSchema = z.string().trim().max(MAX_SHORT_TEXT_LENGTH, 'textTooLong');

export const personNameSchema = z
  .string()
  .overwrite(normalizePersonName)
  .max(MAX_PERSON_NAME_LENGTH, 'nameTooLong');

/** Adds one issue for each dotted field path of `codesByField` that has a code. */
export function addFieldIssues(
  context: z.RefinementCtx,
  codesByField: Record<string, ValidationCode | null>,
): void {
  for (const [field, code] of Object.entries(codesByField)) {
    if (code !== null) {
      context.addIssue({ code: 'custom', path: field.split('.'), message: code });
    }
  }
}
