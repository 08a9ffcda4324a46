import type { Geometry } from '@/lib/domain/risk/geometry';

/** The asset holds one GeoJSON string per district, so a lookup parses only what it needs. */
export function loadDistrictGeometry(districtId: string): Geometry {
  // An import would evaluate the asset at launch.
  const geometryTexts = require('@/assets/districts/geometry.json') as Record<string, string>;
  const geometryText = geometryTexts[districtId];
  if (geometryText === undefined) {
    throw new Error(`geometry.json has no entry for districtId ${districtId}`);
  }
  return JSON.parse(geometryText) as Geometry;
}
