// Generates index.json, geometry.json, map.json and localities.json; see docs/risk-data.md.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import edition from '@/assets/districts/edition.json';
import type { RiskDistrict } from '@/lib/domain/risk/districts';
import { listRings, type Bounds, type Geometry } from '@/lib/domain/risk/geometry';
import { runCommand } from '@/scripts/command';

import { buildLocalityRows } from './buildLocalityRows';
import { dissolveMunicipalities } from './dissolveMunicipalities';
import { formatSvgPath } from './formatSvgPath';
import { readDesignations, type Designation } from './readDesignations';
import { readSettlements } from './readSettlements';
import {
  readMunicipalities,
  readSourceDistricts,
  type DistrictFeature,
  type SourceDistrict,
} from './sourcePackage';

const ASSET_DIRECTORY = 'assets/districts';

function computeBounds(geometry: Geometry): Bounds {
  const vertices = listRings(geometry).flat();
  const longitudes = vertices.map(([lon]) => lon);
  const latitudes = vertices.map(([, lat]) => lat);
  return {
    west: Math.min(...longitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    north: Math.max(...latitudes),
  };
}

function buildIndexEntry(
  district: SourceDistrict,
  designation: Designation | undefined,
  features: DistrictFeature[],
): RiskDistrict {
  const feature = features.find(({ properties }) => properties.id === district.id);
  if (!feature) {
    throw new Error(`District ${district.id} (${district.name}) has no geometry`);
  }
  return {
    ...district,
    designated: designation !== undefined,
    sinceYear: designation?.sinceYear ?? null,
    inheritedFromId: designation?.inheritedFromId ?? null,
    bounds: computeBounds(feature.geometry),
  };
}

function compareDistricts(first: SourceDistrict, second: SourceDistrict): number {
  return (
    first.name.localeCompare(second.name, 'de') || Number(second.isCity) - Number(first.isCity)
  );
}

function formatById(
  features: DistrictFeature[],
  formatGeometry: (geometry: Geometry) => string,
): Record<string, string> {
  return Object.fromEntries(
    features.map(({ properties, geometry }) => [properties.id, formatGeometry(geometry)]),
  );
}

function writeAsset(fileName: string, content: unknown): void {
  writeFileSync(join(ASSET_DIRECTORY, fileName), `${JSON.stringify(content, null, 2)}\n`);
}

/** One row per line. Indenting each value would double the size. */
function writeRowAsset(fileName: string, rows: unknown[]): void {
  const lines = rows.map((row) => JSON.stringify(row));
  writeFileSync(join(ASSET_DIRECTORY, fileName), `[\n${lines.join(',\n')}\n]\n`);
}

runCommand('build:districts', [], () => {
  const designationsPath = join(ASSET_DIRECTORY, 'tbe-designations.csv');
  const districts = readSourceDistricts().sort(compareDistricts);
  const designations = readDesignations(designationsPath, districts, edition.year);
  const municipalities = readMunicipalities();
  const { innerPoints, lookupDistricts, mapDistricts, mapStates } =
    dissolveMunicipalities(municipalities);
  const localityRows = buildLocalityRows(municipalities, innerPoints, readSettlements());

  writeAsset(
    'index.json',
    districts.map((district) =>
      buildIndexEntry(district, designations.get(district.id), lookupDistricts),
    ),
  );
  writeAsset('geometry.json', formatById(lookupDistricts, JSON.stringify));
  writeAsset('map.json', {
    districtPaths: formatById(mapDistricts, formatSvgPath),
    statesPath: mapStates.map(({ geometry }) => formatSvgPath(geometry)).join(''),
  });
  writeRowAsset('localities.json', localityRows);
  console.log(
    `Wrote ${localityRows.length} localities and ${districts.length} districts with ${designations.size} designations of ${edition.year} to ${ASSET_DIRECTORY}`,
  );
});
