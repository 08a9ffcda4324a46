import { groupBy } from '@/lib/domain/groupBy';
import {
  isInsideGeometry,
  measureBorderDistance,
  type Coordinates,
  type Geometry,
} from '@/lib/domain/risk/geometry';
import type { LocalityRow } from '@/lib/domain/risk/places';
import { normalizeName } from '@/lib/domain/risk/placeNames';

import type { Settlement } from './readSettlements';
import type { MunicipalityFeature } from './sourcePackage';

interface Municipality {
  key: string;
  name: string;
  districtId: string;
  geometry: Geometry;
  innerPoint: Coordinates;
}

/** Many GeoNames coordinates are rounded to a minute of arc, and miss a small municipality. */
const MAX_SETTLEMENT_OFFSET_METERS = 2000;

/** Three decimals are about 100 m. */
function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

/** GeoNames has `Singen` for `Singen (Hohentwiel)`, and `Munich` for `München`. */
function isSamePlace(settlement: Settlement, { key, name, geometry }: Municipality): boolean {
  const isNamesake =
    settlement.alternativeNames.includes(name) ||
    normalizeName(settlement.name).baseKey === normalizeName(name).baseKey;
  return (
    isNamesake &&
    (settlement.municipalityKey === key ||
      isInsideGeometry(settlement, geometry) ||
      measureBorderDistance(settlement, geometry) <= MAX_SETTLEMENT_OFFSET_METERS)
  );
}

function buildMunicipalityRow(municipality: Municipality, settlements: Settlement[]): LocalityRow {
  const { name, districtId, geometry, innerPoint } = municipality;
  const seat = settlements.find((settlement) => isSamePlace(settlement, municipality));
  const isSeatInside = seat && isInsideGeometry(roundCoordinates(seat), geometry);
  const { lat, lon } = roundCoordinates(isSeatInside ? seat : innerPoint);
  return [name, districtId, lat, lon, seat?.population ?? 0];
}

function buildVillageRow(village: Settlement, municipalities: Municipality[]): LocalityRow {
  const { name, districtId, municipalityKey, population } = village;
  const { lat, lon } = roundCoordinates(village);
  const municipality = municipalities.find(({ key }) => key === municipalityKey);
  return municipality
    ? [name, districtId, lat, lon, population, municipality.name]
    : [name, districtId, lat, lon, population];
}

function buildDistrictRows(
  municipalities: Municipality[],
  settlements: Settlement[],
): LocalityRow[] {
  const villages = settlements.filter(
    (settlement) => !municipalities.some((municipality) => isSamePlace(settlement, municipality)),
  );
  return [
    ...municipalities.map((municipality) => buildMunicipalityRow(municipality, settlements)),
    ...villages.map((village) => buildVillageRow(village, municipalities)),
  ];
}

function compareRows(
  [firstName, , , , firstPopulation]: LocalityRow,
  [secondName, , , , secondPopulation]: LocalityRow,
): number {
  return secondPopulation - firstPopulation || firstName.localeCompare(secondName, 'de');
}

/** Returns every municipality, and every settlement that is not one of them, largest first. */
export function buildLocalityRows(
  features: MunicipalityFeature[],
  innerPoints: Coordinates[],
  settlements: Settlement[],
): LocalityRow[] {
  const municipalities = features.flatMap(({ properties, geometry }, index) => {
    const { id: districtId, key, name, isLand } = properties;
    const innerPoint = innerPoints[index];
    if (!innerPoint) {
      throw new Error(`innerPoints has no entry for municipality ${key} (${name})`);
    }
    return isLand ? [{ key, name, districtId, geometry, innerPoint }] : [];
  });
  const settlementsByDistrict = groupBy(
    settlements.toSorted((first, second) => second.population - first.population),
    ({ districtId }) => districtId,
  );
  return [...groupBy(municipalities, ({ districtId }) => districtId)]
    .flatMap(([id, members]) => buildDistrictRows(members, settlementsByDistrict.get(id) ?? []))
    .sort(compareRows);
}
