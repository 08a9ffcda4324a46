import { startOfMinute } from 'date-fns/startOfMinute';
import { z } from 'zod';

import { SEVERITIES, SYMPTOM_CODES, type CheckInDetail, type Symptom } from './entities';
import { MAX_CHECK_IN_PHOTO_COUNT, MAX_RASH_DIAMETER_CM, MAX_SHORT_TEXT_LENGTH } from './limits';
import type { FormPhoto } from './photo';
import { addFieldIssues, noteSchema, type ValidationCode } from './validation';

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

const checkInFieldsSchema = z.object({
  /** Null stands for the time of saving. */
  at: z.date().nullable(),
  severities: z.partialRecord(z.enum(SYMPTOM_CODES), z.literal(SEVERITIES).nullish()),
  rashDiameter: z.string().trim(),
  otherText: z.string().trim(),
  photos: z.array(z.custom<FormPhoto>()).max(MAX_CHECK_IN_PHOTO_COUNT, 'tooManyPhotos'),
  note: noteSchema,
});

export type CheckInFormValues = z.input<typeof checkInFieldsSchema>;

interface ValidCheckInValues extends Pick<CheckInFormValues, 'photos' | 'note'> {
  at: Date;
  symptoms: Symptom[];
}

/** Returns null for empty `text` and NaN for text that is not one decimal number. */
function parseDiameter(text: string): number | null {
  if (text === '') {
    return null;
  }
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function validateDiameter(diameterCm: number | null): ValidationCode | null {
  if (diameterCm === null) {
    return null;
  }
  if (Number.isNaN(diameterCm)) {
    return 'diameterNotNumeric';
  }
  return diameterCm < 0 || diameterCm > MAX_RASH_DIAMETER_CM ? 'diameterOutOfRange' : null;
}

function validateOtherText(otherText: string): ValidationCode | null {
  if (otherText === '') {
    return 'otherTextRequired';
  }
  return otherText.length > MAX_SHORT_TEXT_LENGTH ? 'textTooLong' : null;
}

function validateCheckInTime(at: Date, bittenAt: string, now: Date): ValidationCode | null {
  if (at > now) {
    return 'timeInFuture';
  }
  return at < new Date(bittenAt) ? 'checkInBeforeBite' : null;
}

function listSymptoms({ severities, rashDiameter, otherText }: CheckInFormValues): Symptom[] {
  return SYMPTOM_CODES.flatMap((code) => {
    const severity = severities[code];
    if (!severity) {
      return [];
    }
    return {
      code,
      severity,
      rashDiameterCm: code === 'expanding_rash' ? parseDiameter(rashDiameter) : null,
      otherText: code === 'other' ? otherText : null,
    };
  });
}

/** The text of a symptom that is switched off is neither validated nor stored. */
export function createCheckInSchema(
  now: Date,
  bittenAt: string,
): z.ZodType<ValidCheckInValues, CheckInFormValues> {
  return checkInFieldsSchema.transform((values, context) => {
    const at = startOfMinute(values.at ?? now);
    addFieldIssues(context, {
      at: validateCheckInTime(at, bittenAt, now),
      rashDiameter: values.severities.expanding_rash
        ? validateDiameter(parseDiameter(values.rashDiameter))
        : null,
      otherText: values.severities.other ? validateOtherText(values.otherText) : null,
    });
    return { at, symptoms: listSymptoms(values), photos: values.photos, note: values.note };
  });
}

/** Returns the initial form values: those of `checkIn`, or empty ones. */
export function getCheckInValues(
  checkIn?: CheckInDetail,
  formatNumber: (value: number) => string = String,
): CheckInFormValues {
  const symptomsByCode = new Map(checkIn?.symptoms.map((symptom) => [symptom.code, symptom]));
  const diameterCm = symptomsByCode.get('expanding_rash')?.rashDiameterCm ?? null;
  return {
    at: checkIn ? new Date(checkIn.at) : null,
    severities: Object.fromEntries(
      SYMPTOM_CODES.map((code) => [code, symptomsByCode.get(code)?.severity ?? null]),
    ),
    rashDiameter: diameterCm === null ? '' : formatNumber(diameterCm),
    otherText: symptomsByCode.get('other')?.otherText ?? '',
    photos: checkIn?.photos ?? [],
    note: checkIn?.note ?? '',
  };
}
