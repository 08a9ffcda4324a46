import { addDays } from 'date-fns/addDays';
import { z } from 'zod';

import { BODY_SITES, REMOVAL_METHODS, type BiteLocation } from './entities';
import { MAX_ATTACHMENT_DAYS, MAX_BITE_PHOTO_COUNT } from './limits';
import type { DraftAnalysis, FormPhoto } from './photo';
import {
  addFieldIssues,
  minuteSchema,
  noteSchema,
  personNameSchema,
  shortTextSchema,
  type ValidationCode,
} from './validation';

const biteFieldsSchema = z.object({
  personName: personNameSchema,
  bittenAt: minuteSchema,
  isBiteTimeUnknown: z.boolean(),
  removedAt: minuteSchema.nullable(),
  bodySite: z.enum(BODY_SITES).nullable().pipe(z.enum(BODY_SITES, 'bodySiteRequired')),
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
  bittenAt: Date,
  now: Date,
  firstCheckInAt?: string,
): ValidationCode | null {
  if (bittenAt > now) {
    return 'timeInFuture';
  }
  return firstCheckInAt !== undefined && bittenAt > new Date(firstCheckInAt)
    ? 'biteAfterCheckIn'
    : null;
}

function validateRemovedAt(removedAt: Date, bittenAt: Date, now: Date): ValidationCode | null {
  if (removedAt < bittenAt) {
    return 'removalBeforeBite';
  }
  if (removedAt > addDays(bittenAt, MAX_ATTACHMENT_DAYS)) {
    return 'removalTooLate';
  }
  return removedAt > now ? 'timeInFuture' : null;
}

export function createBiteSchema(now: Date, firstCheckInAt?: string): typeof biteFieldsSchema {
  return biteFieldsSchema.superRefine(({ bittenAt, removedAt }, context) => {
    addFieldIssues(context, {
      bittenAt: validateBittenAt(bittenAt, now, firstCheckInAt),
      removedAt: removedAt && validateRemovedAt(removedAt, bittenAt, now),
    });
  });
}
