// Runs the app's lookup on the `lat` and `lon` columns, and writes one result per row in input order.
import { loadDistrictGeometry } from '@/lib/adapters/districtGeometry';
import { findDistrict, getRiskStatus } from '@/lib/domain/risk/districtLookup';
import type { Geometry } from '@/lib/domain/risk/geometry';

import { readPoints } from './readPoints';
import { runEvaluation } from './runEvaluation';

const geometryCache = new Map<string, Geometry>();

function loadCachedGeometry(districtId: string): Geometry {
  const geometry = geometryCache.get(districtId) ?? loadDistrictGeometry(districtId);
  geometryCache.set(districtId, geometry);
  return geometry;
}

runEvaluation('evaluate:districts', 'POINTS.csv', (pointsPath) => [
  ['district_key', 'risk_status'],
  ...readPoints(pointsPath).map((point) => {
    const district = findDistrict(point, loadCachedGeometry);
    return [district?.id ?? 'outside', getRiskStatus(district)];
  }),
]);
