import { z } from 'zod';

import type { RiskDistrict } from '@/lib/domain/risk/districts';

import { readCsvRows } from './readCsvRows';

export type Designation = Pick<RiskDistrict, 'sinceYear' | 'inheritedFromId'>;

const REQUIRED_COLUMNS = ['district_key', 'name', 'since_year', 'inherited_from'];
const NAME_COLLATOR = new Intl.Collator('de', { sensitivity: 'base', ignorePunctuation: true });

/** Some tools write every number of a column with gaps as a decimal, such as 2025.0. */
const integerTextSchema = z
  .string()
  .trim()
  .overwrite((text) => text.replace(/\.0$/, ''));

/** Spreadsheets drop the leading zero of a key. */
const keySchema = integerTextSchema.transform((key) => (key === '' ? null : key.padStart(5, '0')));

/** Returns the designations by district id. `name` guards against a mistyped but valid key. */
export function readDesignations(
  path: string,
  districts: readonly Pick<RiskDistrict, 'id' | 'name'>[],
  datasetYear: number,
): Map<string, Designation> {
  const listedIds = new Set<string>();
  const rowSchema = z
    .object({
      district_key: keySchema,
      name: z.string().trim(),
      since_year: integerTextSchema
        .refine(
          (year) => /^(\d{4})?$/.test(year) && Number(year) <= datasetYear,
          `expected no value or a year up to ${datasetYear}, the year in edition.json`,
        )
        .transform((year) => (year === '' ? null : Number(year))),
      inherited_from: keySchema.refine(
        (key) => key === null || districts.some(({ id }) => id === key),
        'expected no value or a known district key',
      ),
    })
    .transform((row, context) => {
      function rejectColumn(column: keyof typeof row, message: string): never {
        context.addIssue({ code: 'custom', path: [column], message });
        return z.NEVER;
      }

      const district = districts.find(({ id }) => id === row.district_key);
      if (!district) {
        return rejectColumn('district_key', 'which is an unknown district key');
      }
      if (listedIds.has(district.id)) {
        return rejectColumn('district_key', 'which duplicates an earlier row');
      }
      if (NAME_COLLATOR.compare(row.name, district.name) !== 0) {
        return rejectColumn('name', `expected "${district.name}" for district_key ${district.id}`);
      }
      listedIds.add(district.id);
      const designation = { sinceYear: row.since_year, inheritedFromId: row.inherited_from };
      return [district.id, designation] as const;
    });

  const designations = new Map(readCsvRows(path, REQUIRED_COLUMNS, rowSchema));
  if (designations.size === 0) {
    throw new Error(`${path}: found no rows below the header`);
  }
  return designations;
}
