import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CACHE_DIRECTORY, type DistrictFeature } from './sourcePackage';

const MAPSHAPER_PACKAGE = 'mapshaper@0.8.14';
const LOOKUP_TOLERANCE_METERS = 25;
const MAP_TOLERANCE_METERS = 1000;

// mapshaper simplifies a shared border once, so neighbours neither overlap nor leave a gap.
const MAPSHAPER_COMMANDS = [
  '-i municipalities.json',
  '-dissolve id copy-fields=stateKey',
  `-simplify dp interval=${LOOKUP_TOLERANCE_METERS} keep-shapes`,
  '-o lookupDistricts.json precision=0.0001',
  `-simplify dp interval=${MAP_TOLERANCE_METERS} keep-shapes`,
  '-o mapDistricts.json',
  '-dissolve stateKey',
  '-o mapStates.json',
];

type LayerName = 'lookupDistricts' | 'mapDistricts' | 'mapStates';

function readLayer(layerName: LayerName): DistrictFeature[] {
  const text = readFileSync(join(CACHE_DIRECTORY, `${layerName}.json`), 'utf8');
  return (JSON.parse(text) as { features: DistrictFeature[] }).features;
}

export function dissolveMunicipalities(
  features: DistrictFeature[],
): Record<LayerName, DistrictFeature[]> {
  writeFileSync(
    join(CACHE_DIRECTORY, 'municipalities.json'),
    JSON.stringify({ type: 'FeatureCollection', features }),
  );
  const commandArguments = MAPSHAPER_COMMANDS.flatMap((command) => command.split(' '));
  execFileSync('npx', ['--yes', MAPSHAPER_PACKAGE, '-quiet', ...commandArguments], {
    cwd: CACHE_DIRECTORY,
  });
  return {
    lookupDistricts: readLayer('lookupDistricts'),
    mapDistricts: readLayer('mapDistricts'),
    mapStates: readLayer('mapStates'),
  };
}
