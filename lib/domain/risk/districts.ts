import edition from '@/assets/districts/edition.json';
import districtIndex from '@/assets/districts/index.json';

import type { Bounds } from './geometry';

export interface RiskDistrict {
  /** The official five-digit district key. */
  id: string;
  name: string;
  /** A kreisfreie Stadt or Stadtkreis, as opposed to a Landkreis or Kreis. */
  isCity: boolean;
  state: string;
  designated: boolean;
  sinceYear: number | null;
  /** The listed district that this one has left. The RKI list does not contain this one. */
  inheritedFromId: string | null;
  bounds: Bounds;
}

export const DATASET_YEAR = edition.year;
export const DATASET_VERSION = edition.version;

/** In alphabetical order, with a city before the rural district of the same name. */
export const DISTRICTS: readonly RiskDistrict[] = districtIndex;

/** Counted as the RKI does: without inherited designations. */
export const DESIGNATED_COUNT = DISTRICTS.filter(
  ({ designated, inheritedFromId }) => designated && inheritedFromId === null,
).length;

const DISTRICTS_BY_ID = new Map(DISTRICTS.map((district) => [district.id, district]));

/** Returns null for an unknown `id`, such as a stored key that a district reform has removed. */
export function getDistrict(id: string | null | undefined): RiskDistrict | null {
  return DISTRICTS_BY_ID.get(id ?? '') ?? null;
}

export function hasAmbiguousName({ id, name }: RiskDistrict): boolean {
  return DISTRICTS.some((district) => district.name === name && district.id !== id);
}

/** The RKI publishes each edition in late February or in March. */
export function isNewerEditionLikely(now: Date): boolean {
  return now >= new Date(`${DATASET_YEAR + 1}-03-01T00:00`);
}
