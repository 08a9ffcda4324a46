// Generates index.json, geometry.json and map.json; see docs/risk-data.md.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import edition from '@/assets/districts/edition.json';
import type { RiskDistrict } from '@/lib/domain/risk/districts';
import { listRings, type Bounds, type Geometry } from '@/lib/domain/risk/geometry';
import { runCommand } from '@/scripts/command';

import { dissolveMunicipalities } from './dissolveMunicipalities';
import { formatSvgPath } from './formatSvgPath';
import { readDesignations, type Designation } from './readDesignations';
import {
  downloadSourcePackage,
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

runCommand('build:districts', [], () => {
  const designationsPath = join(ASSET_DIRECTORY, 'tbe-designations.csv');
  downloadSourcePackage();
  const districts = readSourceDistricts().sort(compareDistricts);
  const designations = readDesignations(designationsPath, districts, edition.year);
  const { lookupDistricts, mapDistricts, mapStates } = dissolveMunicipalities(readMunicipalities());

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
  console.log(
    `Wrote ${districts.length} districts with ${designations.size} designations of ${edition.year} to ${ASSET_DIRECTORY}`,
  );
});
