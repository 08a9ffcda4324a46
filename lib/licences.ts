import type { WorkPurpose } from '@/constants/licences';

export interface LicensedWork {
  /** Unique among the works. */
  name: string;
  licence: string;
  /** Undefined for a software library. */
  purpose?: WorkPurpose;
  /** The author of a work whose own files do not name one. */
  credit?: string;
  paragraphIndexes: number[];
}

/** The output of `npm run build:licences`. */
export interface LicenceAsset {
  paragraphs: string[];
  works: LicensedWork[];
}

function loadLicenceAsset(): LicenceAsset {
  // An import would evaluate the asset at launch.
  return require('@/assets/licences/licences.json') as LicenceAsset;
}

export function listLicensedWorks(): LicensedWork[] {
  return loadLicenceAsset().works;
}

export function getLicenceParagraphs({ paragraphIndexes }: LicensedWork): string[] {
  const { paragraphs } = loadLicenceAsset();
  return paragraphIndexes.flatMap((index) => paragraphs[index] ?? []);
}
