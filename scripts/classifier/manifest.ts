import { existsSync, readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const MANIFEST_LABELS = [
  'adult_tick',
  'nymph',
  'engorged_tick',
  'tick_stage_unknown',
  'not_tick',
] as const;

export type ManifestLabel = (typeof MANIFEST_LABELS)[number];

/** Row 1 is the header. */
const FIRST_ROW_NUMBER = 2;

const rowSchema = z.object({
  file: z.string('is missing'),
  label: z.enum(MANIFEST_LABELS, `must be one of ${MANIFEST_LABELS.join(', ')}`).optional(),
  is_tight_crop: z.stringbool('must be 0 or 1').default(false),
  /** Rows that show the same photo share this value. */
  group_id: z.string().optional(),
  category: z.string().optional(),
  source: z.string().optional(),
  licence: z.string().optional(),
  credit: z.string().optional(),
});

export type ManifestRow = z.infer<typeof rowSchema> & {
  /** `file`, resolved against the manifest's directory. */
  path: string;
};

export type LabelledRow = ManifestRow & { label: ManifestLabel };

function parseRow(record: unknown, rowNumber: number, manifestPath: string): ManifestRow {
  const location = `${manifestPath}, row ${rowNumber}`;
  const result = rowSchema.safeParse(record);
  if (!result.success) {
    const messages = result.error.issues.map(
      ({ path, message }) => `column "${path.join()}" ${message}`,
    );
    throw new Error(`${location}: ${messages.join('; ')}`);
  }
  const path = resolve(dirname(manifestPath), result.data.file);
  if (!existsSync(path)) {
    throw new Error(`${location}: file ${path} does not exist`);
  }
  return { ...result.data, path };
}

/** Only the `file` column is required. An empty value counts as absent. */
export function readManifest(manifestPath: string): ManifestRow[] {
  if (!existsSync(manifestPath)) {
    throw new Error(`Manifest ${manifestPath} does not exist`);
  }
  const records = parse(readFileSync(manifestPath), {
    bom: true,
    columns: true,
    record_delimiter: ['\r\n', '\n'],
    skip_empty_lines: true,
    trim: true,
    cast: (value) => (value === '' ? undefined : value),
  });
  if (records.length === 0) {
    throw new Error(`Manifest ${manifestPath} has no rows below its header`);
  }
  return records.map((record, index) => parseRow(record, index + FIRST_ROW_NUMBER, manifestPath));
}

export function readLabelledManifest(manifestPath: string): LabelledRow[] {
  return readManifest(manifestPath).map(({ label, ...row }, index) => {
    if (label === undefined) {
      throw new Error(
        `${manifestPath}, row ${index + FIRST_ROW_NUMBER}: column "label" is missing`,
      );
    }
    return { ...row, label };
  });
}
