// Runs the app's lookup on the `lat` and `lon` columns, and writes one result per row in input order.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { stringify } from 'csv-stringify/sync';

import { loadDistrictGeometry } from '@/lib/adapters/districtGeometry';
import { findDistrict, getRiskStatus } from '@/lib/domain/risk/districtLookup';
import type { Geometry } from '@/lib/domain/risk/geometry';
import { runCommand } from '@/scripts/command';

import { readPoints } from './readPoints';

const geometryCache = new Map<string, Geometry>();

function loadCachedGeometry(districtId: string): Geometry {
  const geometry = geometryCache.get(districtId) ?? loadDistrictGeometry(districtId);
  geometryCache.set(districtId, geometry);
  return geometry;
}

runCommand('evaluate:districts', ['POINTS.csv', 'OUTPUT.csv'], (pointsPath, outputPath) => {
  if (pointsPath === outputPath) {
    throw new Error(`OUTPUT.csv would overwrite POINTS.csv: ${pointsPath}`);
  }

  const rows = readPoints(pointsPath).map((point) => {
    const district = findDistrict(point, loadCachedGeometry);
    return [district?.id ?? 'outside', getRiskStatus(district)];
  });
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, stringify([['district_key', 'risk_status'], ...rows]));
  console.log(`Wrote ${rows.length} rows to ${outputPath}`);
});
