import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Coordinates } from '@/lib/domain/risk/geometry';

import { CACHE_DIRECTORY } from './readPackageFile';
import type { DistrictFeature } from './sourcePackage';

const MAPSHAPER_PACKAGE = 'mapshaper@0.8.14';
const LOOKUP_TOLERANCE_METERS = 25;
const MAP_TOLERANCE_METERS = 1000;

// mapshaper simplifies a shared border once, so neighbours neither overlap nor leave a gap.
const MAPSHAPER_COMMANDS = [
  '-i municipalities.json',
  '-points inner + name=innerPoints',
  '-o innerPoints.json',
  '-target municipalities',
  '-dissolve id copy-fields=stateKey',
  `-simplify dp interval=${LOOKUP_TOLERANCE_METERS} keep-shapes`,
  '-o lookupDistricts.json precision=0.0001',
  `-simplify dp interval=${MAP_TOLERANCE_METERS} keep-shapes`,
  '-o mapDistricts.json',
  '-dissolve stateKey',
  '-o mapStates.json',
];

interface Layers {
  /** A point inside each municipality, in input order. */
  innerPoints: Coordinates[];
  lookupDistricts: DistrictFeature[];
  mapDistricts: DistrictFeature[];
  mapStates: DistrictFeature[];
}

interface PointFeature {
  geometry: { coordinates: [lon: number, lat: number] };
}

function readLayer<Feature>(layerName: keyof Layers): Feature[] {
  const text = readFileSync(join(CACHE_DIRECTORY, `${layerName}.json`), 'utf8');
  return (JSON.parse(text) as { features: Feature[] }).features;
}

export function dissolveMunicipalities(features: DistrictFeature[]): Layers {
  writeFileSync(
    join(CACHE_DIRECTORY, 'municipalities.json'),
    JSON.stringify({ type: 'FeatureCollection', features }),
  );
  const commandArguments = MAPSHAPER_COMMANDS.flatMap((command) => command.split(' '));
  execFileSync('npx', ['--yes', MAPSHAPER_PACKAGE, '-quiet', ...commandArguments], {
    cwd: CACHE_DIRECTORY,
  });
  return {
    innerPoints: readLayer<PointFeature>('innerPoints')
      .map(({ geometry }) => geometry.coordinates)
      .map(([lon, lat]) => ({ lat, lon })),
    lookupDistricts: readLayer('lookupDistricts'),
    mapDistricts: readLayer('mapDistricts'),
    mapStates: readLayer('mapStates'),
  };
}
