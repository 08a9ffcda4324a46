import { z } from 'zod';

import {
  BODY_SIDES,
  BODY_SITES,
  REMOVAL_METHODS,
  TIME_BASES,
  type BiteLocation,
  type BodyPin,
} from './entities';
import { MAX_ATTACHMENT_DAYS, MAX_BITE_PHOTO_COUNT } from './limits';
import type { DraftAnalysis, FormPhoto } from './photo';
import { getEpochDay, type RecordedTime } from './recordedTime';
import {
  addFieldIssues,
  noteSchema,
  personNameSchema,
  shortTextSchema,
  timeSchema,
  type ValidationCode,
} from './validation';

const biteFieldsSchema = z.object({
  personName: personNameSchema,
  bittenAt: timeSchema,
  timeBasis: z.enum(TIME_BASES),
  removedAt: timeSchema.nullable(),
  bodySite: z.enum(BODY_SITES).nullable().pipe(z.enum(BODY_SITES, 'bodySiteRequired')),
  bodySide: z.enum(BODY_SIDES).nullable(),
  bodyPin: z.custom<BodyPin>().nullable(),
  bodySiteText: shortTextSchema,
  removalMethod: z.enum(REMOVAL_METHODS),
  tickIntact: z.boolean().nullable(),
  location: z.custom<BiteLocation>(),
  placeText: shortTextSchema,
  photos: z.array(z.custom<FormPhoto>()).max(MAX_BITE_PHOTO_COUNT, 'tooManyPhotos'),
  analysis: z.custom<DraftAnalysis>().nullable(),
  note: noteSchema,
});

export type BiteFormValues = z.input<typeof biteFieldsSchema>;
export type ValidBiteValues = z.output<typeof biteFieldsSchema>;

function validateBittenAt(
  { at }: RecordedTime,
  now: Date,
  firstCheckInAt?: string,
): ValidationCode | null {
  if (new Date(at) > now) {
    return 'timeInFuture';
  }
  return firstCheckInAt !== undefined && at > firstCheckInAt ? 'biteAfterCheckIn' : null;
}

function validateRemovedAt(
  removedAt: RecordedTime,
  bittenAt: RecordedTime,
  now: Date,
): ValidationCode | null {
  if (removedAt.at < bittenAt.at) {
    return 'removalBeforeBite';
  }
  if (getEpochDay(removedAt) - getEpochDay(bittenAt) > MAX_ATTACHMENT_DAYS) {
    return 'removalTooLate';
  }
  return new Date(removedAt.at) > now ? 'timeInFuture' : null;
}

/** The form hides the removal fields when no tick was seen. */
function omitHiddenRemoval(values: ValidBiteValues): ValidBiteValues {
  return values.timeBasis === 'noticed'
    ? { ...values, removedAt: null, removalMethod: 'unknown', tickIntact: null }
    : values;
}

export function createBiteSchema(
  now: Date,
  firstCheckInAt?: string,
): z.ZodType<ValidBiteValues, BiteFormValues> {
  return biteFieldsSchema
    .overwrite(omitHiddenRemoval)
    .superRefine(({ bittenAt, removedAt }, context) => {
      addFieldIssues(context, {
        bittenAt: validateBittenAt(bittenAt, now, firstCheckInAt),
        removedAt: removedAt && validateRemovedAt(removedAt, bittenAt, now),
      });
    });
}
