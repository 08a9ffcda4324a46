// Adds the fields of version 2 to a version 1 manifest, with the values that the database migration
// gives them. The version 2 schema then validates the result.
import { z } from 'zod';

import { recordTime } from '@/lib/domain/recordedTime';

const timeSchema = z.iso.datetime();

function getPhoneOffset(time: string): number {
  return recordTime(new Date(time)).atOffset;
}

const personSchema = z.looseObject({ createdAt: timeSchema }).transform((person) => ({
  ...person,
  birthDate: null,
  tbeVaccination: null,
  lastDoseYear: null,
  updatedAt: person.createdAt,
}));

const checkInSchema = z
  .looseObject({ id: z.string(), at: timeSchema, symptoms: z.array(z.looseObject({})) })
  .transform((checkIn) => ({
    ...checkIn,
    groupId: checkIn.id,
    atOffset: getPhoneOffset(checkIn.at),
    symptoms: checkIn.symptoms.map((symptom) => ({ ...symptom, temperatureCelsius: null })),
  }));

const photoSchema = z.looseObject({ takenAt: timeSchema }).transform((photo) => ({
  ...photo,
  takenAtOffset: getPhoneOffset(photo.takenAt),
  hasCaptureTime: true,
}));

const analysisSchema = z.looseObject({ at: timeSchema }).transform((analysis) => ({
  ...analysis,
  isSizeAnswered: false,
  atOffset: getPhoneOffset(analysis.at),
  updatedAt: analysis.at,
}));

const biteSchema = z
  .looseObject({
    isBiteTimeUnknown: z.boolean(),
    bittenAt: timeSchema,
    removedAt: timeSchema.nullable(),
    updatedAt: timeSchema,
    checkIns: z.array(checkInSchema),
    photos: z.array(photoSchema),
    analyses: z.array(analysisSchema),
  })
  .transform((bite) => ({
    ...bite,
    timeBasis: bite.isBiteTimeUnknown ? 'found' : 'bitten',
    bittenAtOffset: getPhoneOffset(bite.bittenAt),
    removedAtOffset: bite.removedAt === null ? null : getPhoneOffset(bite.removedAt),
    bodySide: null,
    bodyPin: null,
    // In version 1, saving a check-in set the `updatedAt` of its bite.
    checkIns: bite.checkIns.map((checkIn) => ({ ...checkIn, updatedAt: bite.updatedAt })),
  }));

export const version1UpgradeSchema: z.ZodType = z
  .looseObject({ persons: z.array(personSchema), bites: z.array(biteSchema) })
  .transform((manifest) => ({ ...manifest, doctorVisits: [] }));
