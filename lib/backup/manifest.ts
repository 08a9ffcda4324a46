// The JSON part of a backup. Records are nested under their bite. Whatever can be derived (parent
// ids, file paths, levels, reminder times and statuses) is omitted and rebuilt on restore.
import { z } from 'zod';

import {
  ANALYSIS_LABELS,
  BODY_SITES,
  REMOVAL_METHODS,
  RISK_STATUSES,
  SEVERITIES,
  SYMPTOM_CODES,
} from '@/lib/domain/entities';
import { MAX_RASH_DIAMETER_CM } from '@/lib/domain/limits';
import { settingsSchema } from '@/lib/domain/settings';
import { noteSchema, personNameSchema, shortTextSchema } from '@/lib/domain/validation';

import { BackupError } from './backupError';

const FORMAT_NAME = 'tickmark-backup';
const FORMAT_VERSION = 1;

/** An image's id becomes its file name, so an id has no separator, dot or upper-case letter. */
const idSchema = z.string().regex(/^[0-9a-z-]{1,64}$/);
const timeSchema = z.iso.datetime({ precision: 3 });

function hasDuplicates(values: string[]): boolean {
  return new Set(values).size < values.length;
}

const personSchema = z.object({
  id: idSchema,
  name: personNameSchema.min(1),
  createdAt: timeSchema,
});

const symptomSchema = z.object({
  id: idSchema,
  code: z.enum(SYMPTOM_CODES),
  severity: z.literal(SEVERITIES),
  rashDiameterCm: z.number().min(0).max(MAX_RASH_DIAMETER_CM).nullable(),
  otherText: shortTextSchema.nullable(),
});

const checkInSchema = z.object({
  id: idSchema,
  at: timeSchema,
  note: noteSchema,
  fromReminder: z.boolean(),
  symptoms: z
    .array(symptomSchema)
    .refine((symptoms) => !hasDuplicates(symptoms.map(({ code }) => code)), 'Duplicate code'),
});

const photoSchema = z.object({
  id: idSchema,
  checkInId: idSchema.nullable(),
  takenAt: timeSchema,
  inverted: z.boolean(),
  width: z.int().positive(),
  height: z.int().positive(),
});

const analysisSchema = z.object({
  id: idSchema,
  label: z.enum(ANALYSIS_LABELS),
  confidence: z.number().min(0).max(1),
  modelVersion: z.string(),
  at: timeSchema,
});

const biteSchema = z
  .object({
    id: idSchema,
    personId: idSchema.nullable(),
    bittenAt: timeSchema,
    isBiteTimeUnknown: z.boolean(),
    removedAt: timeSchema.nullable(),
    bodySite: z.enum(BODY_SITES),
    bodySiteText: shortTextSchema.nullable(),
    removalMethod: z.enum(REMOVAL_METHODS),
    tickIntact: z.boolean().nullable(),
    lat: z.number().min(-90).max(90).nullable(),
    lon: z.number().min(-180).max(180).nullable(),
    placeText: shortTextSchema.nullable(),
    riskDistrictId: z.string().nullable(),
    riskStatus: z.enum(RISK_STATUSES),
    riskDatasetYear: z.int().nullable(),
    note: noteSchema,
    createdAt: timeSchema,
    updatedAt: timeSchema,
    checkIns: z.array(checkInSchema),
    photos: z.array(photoSchema),
    analyses: z.array(analysisSchema),
    reminders: z.array(z.object({ id: idSchema, dayOffset: z.int() })),
  })
  .refine(
    ({ bittenAt, removedAt }) => removedAt === null || removedAt >= bittenAt,
    'removedAt precedes bittenAt',
  )
  .refine(
    ({ photos, checkIns }) => photos.every(({ checkInId }) => isResolvable(checkInId, checkIns)),
    'Unknown checkInId',
  );

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

const contentSchema = z.object({
  createdAt: timeSchema,
  // Consent to crash reports and the permission prompt's state belong to one phone.
  settings: settingsSchema.pick({
    remindersOn: true,
    reminderHour: true,
    reminderMinute: true,
    defaultPersonId: true,
  }),
  persons: z.array(personSchema),
  bites: z.array(biteSchema),
});

const manifestSchema = headerSchema
  .extend(contentSchema.shape)
  .refine(
    ({ settings, persons, bites }) =>
      isResolvable(settings.defaultPersonId, persons) &&
      bites.every(({ personId }) => isResolvable(personId, persons)),
    'Unknown personId',
  )
  .refine((content) => !hasDuplicates(listRecordIds(content)), 'Duplicate id');

export type ManifestBite = z.output<typeof biteSchema>;
export type Manifest = z.output<typeof contentSchema>;

function isResolvable(referencedId: string | null, records: { id: string }[]): boolean {
  return referencedId === null || records.some(({ id }) => id === referencedId);
}

function listRecordIds({ persons, bites }: Manifest): string[] {
  const biteRecords = bites.flatMap((bite) => [
    bite,
    ...bite.checkIns,
    ...bite.checkIns.flatMap((checkIn) => checkIn.symptoms),
    ...bite.photos,
    ...bite.analyses,
    ...bite.reminders,
  ]);
  return [...persons, ...biteRecords].map(({ id }) => id);
}

/** Returns the ids of the photos and analyses of `bites`. Each has one image file. */
export function listImageIds(bites: ManifestBite[]): string[] {
  return bites.flatMap(({ photos, analyses }) => [...photos, ...analyses]).map(({ id }) => id);
}

/** Applies the schema that `parseManifest` applies, which also drops the derived fields. */
export function serializeManifest(manifest: Manifest): string {
  return JSON.stringify(
    manifestSchema.parse({ format: FORMAT_NAME, version: FORMAT_VERSION, ...manifest }),
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BackupError('corrupted', 'The manifest is not valid JSON', error);
  }
}

export function parseManifest(text: string): Manifest {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new BackupError('foreignFile', z.prettifyError(header.error));
  }
  if (header.data.version > FORMAT_VERSION) {
    throw new BackupError(
      'newerVersion',
      `version is ${header.data.version}, expected at most ${FORMAT_VERSION}`,
    );
  }
  const manifest = manifestSchema.safeParse(json);
  if (!manifest.success) {
    throw new BackupError('corrupted', z.prettifyError(manifest.error));
  }
  return manifest.data;
}
