// The JSON part of a backup. Records are nested under their bite. Whatever can be derived (parent
// ids, file paths, levels, reminder times and statuses) is omitted and rebuilt on restore.
import { z } from 'zod';

import {
  ANALYSIS_LABELS,
  BODY_SIDES,
  BODY_SITES,
  BODY_VIEWS,
  REMOVAL_METHODS,
  RISK_STATUSES,
  SEVERITIES,
  SYMPTOM_CODES,
  TIME_BASES,
  VACCINATION_STATUSES,
} from '@/lib/domain/entities';
import {
  MAX_PERSON_NAME_LENGTH,
  MAX_RASH_DIAMETER_CM,
  MAX_TEMPERATURE_CELSIUS,
  MIN_TEMPERATURE_CELSIUS,
} from '@/lib/domain/limits';
import { settingsSchema } from '@/lib/domain/settings';
import { noteSchema, shortTextSchema } from '@/lib/domain/validation';

import { BackupError } from './backupError';
import { version1UpgradeSchema } from './upgradeManifest';

const FORMAT_NAME = 'tickmark-backup';
const FORMAT_VERSION = 2;

/** An image's id becomes its file name, so an id has no separator, dot or upper-case letter. */
const idSchema = z.string().regex(/^[0-9a-z-]{1,64}$/);
const timeSchema = z.iso.datetime({ precision: 3 });
const MAX_OFFSET_MINUTES = 18 * 60;
const offsetSchema = z.int().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES);

function addDuplicateIssue(context: z.RefinementCtx, fieldName: string, values: string[]): void {
  const seenValues = new Set<string>();
  for (const value of values) {
    if (seenValues.has(value)) {
      context.addIssue(`${fieldName} ${value} occurs more than once`);
      return;
    }
    seenValues.add(value);
  }
}

const personSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_PERSON_NAME_LENGTH),
  birthDate: z.iso.date().nullable(),
  tbeVaccination: z.enum(VACCINATION_STATUSES).nullable(),
  lastDoseYear: z.int().nullable(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

const doctorVisitSchema = z.object({
  id: idSchema,
  personId: idSchema.nullable(),
  at: timeSchema,
  atOffset: offsetSchema,
  note: noteSchema,
  updatedAt: timeSchema,
});

const symptomSchema = z.object({
  id: idSchema,
  code: z.enum(SYMPTOM_CODES),
  severity: z.literal(SEVERITIES),
  rashDiameterCm: z.number().min(0).max(MAX_RASH_DIAMETER_CM).nullable(),
  temperatureCelsius: z
    .number()
    .min(MIN_TEMPERATURE_CELSIUS)
    .max(MAX_TEMPERATURE_CELSIUS)
    .nullable(),
  otherText: shortTextSchema.nullable(),
});

const checkInSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  at: timeSchema,
  atOffset: offsetSchema,
  note: noteSchema,
  fromReminder: z.boolean(),
  updatedAt: timeSchema,
  symptoms: z.array(symptomSchema).superRefine((symptoms, context) =>
    addDuplicateIssue(
      context,
      'code',
      symptoms.map(({ code }) => code),
    ),
  ),
});

const photoSchema = z.object({
  id: idSchema,
  checkInId: idSchema.nullable(),
  takenAt: timeSchema,
  takenAtOffset: offsetSchema,
  hasCaptureTime: z.boolean(),
  inverted: z.boolean(),
  width: z.int().positive(),
  height: z.int().positive(),
});

const analysisSchema = z.object({
  id: idSchema,
  label: z.enum(ANALYSIS_LABELS),
  confidence: z.number().min(0).max(1),
  modelVersion: z.string(),
  isSizeAnswered: z.boolean(),
  at: timeSchema,
  atOffset: offsetSchema,
  updatedAt: timeSchema,
});

const biteSchema = z
  .object({
    id: idSchema,
    personId: idSchema.nullable(),
    timeBasis: z.enum(TIME_BASES),
    bittenAt: timeSchema,
    bittenAtOffset: offsetSchema,
    removedAt: timeSchema.nullable(),
    removedAtOffset: offsetSchema.nullable(),
    bodySite: z.enum(BODY_SITES),
    bodySide: z.enum(BODY_SIDES).nullable(),
    bodyPin: z.object({ view: z.enum(BODY_VIEWS), x: z.number(), y: z.number() }).nullable(),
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
  doctorVisits: z.array(doctorVisitSchema),
  bites: z.array(biteSchema),
});

const manifestSchema = headerSchema
  .extend(contentSchema.shape)
  .refine(
    ({ settings, persons, doctorVisits, bites }) =>
      isResolvable(settings.defaultPersonId, persons) &&
      [...bites, ...doctorVisits].every(({ personId }) => isResolvable(personId, persons)),
    'Unknown personId',
  )
  .superRefine((content, context) => addDuplicateIssue(context, 'id', listRecordIds(content)));

export type ManifestBite = z.output<typeof biteSchema>;
export type Manifest = z.output<typeof contentSchema>;

function isResolvable(referencedId: string | null, records: { id: string }[]): boolean {
  return referencedId === null || records.some(({ id }) => id === referencedId);
}

function listRecordIds({ persons, doctorVisits, bites }: Manifest): string[] {
  const biteRecords = bites.flatMap((bite) => [
    bite,
    ...bite.checkIns,
    ...bite.checkIns.flatMap((checkIn) => checkIn.symptoms),
    ...bite.photos,
    ...bite.analyses,
    ...bite.reminders,
  ]);
  return [...persons, ...doctorVisits, ...biteRecords].map(({ id }) => id);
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
  const schema =
    header.data.version === 1 ? version1UpgradeSchema.pipe(manifestSchema) : manifestSchema;
  const manifest = schema.safeParse(json);
  if (!manifest.success) {
    throw new BackupError('corrupted', z.prettifyError(manifest.error));
  }
  return manifest.data;
}
