import { DISTRICTS, getDistrict, type RiskDistrict } from './districts';
import type { Coordinates } from './geometry';

/** A municipality, or a village or borough within one. */
export interface Locality extends Coordinates {
  name: string;
  /** Only for ranking. It is 0 where unknown. */
  population: number;
  /** The municipality of a village or borough, where known. */
  municipalityName: string | null;
}

export interface Place {
  district: RiskDistrict;
  /** Null for the district as a whole. */
  locality: Locality | null;
}

export type LocalityRow = [
  name: string,
  districtId: string,
  lat: number,
  lon: number,
  population: number,
  municipalityName?: string,
];

export const DISTRICT_PLACES: readonly Place[] = DISTRICTS.map((district) => ({
  district,
  locality: null,
}));

export function getPlaceName({ district, locality }: Place): string {
  return (locality ?? district).name;
}

/** Whether `place` is a city that is a district of its own, and not one of its boroughs. */
export function isCity(place: Place): boolean {
  return place.district.isCity && getPlaceName(place) === place.district.name;
}

export function isWholeDistrict(place: Place): boolean {
  return place.locality === null || isCity(place);
}

/** Indexed access, because destructuring runs an iterator for each of the 13,000 rows. */
function parseRow(row: LocalityRow): Place {
  const district = getDistrict(row[1]);
  if (district === null) {
    throw new Error(`localities.json has the unknown districtId ${row[1]} for ${row[0]}`);
  }
  return {
    district,
    locality: {
      name: row[0],
      lat: row[2],
      lon: row[3],
      population: row[4],
      municipalityName: row[5] ?? null,
    },
  };
}

/** Returns all localities, largest first. */
export function loadLocalityPlaces(): Place[] {
  // An import would evaluate the asset at launch.
  const rows = require('@/assets/districts/localities.json') as LocalityRow[];
  return rows.map(parseRow);
}
