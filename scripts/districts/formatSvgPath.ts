import { listRings, type Geometry, type Ring } from '@/lib/domain/risk/geometry';
import { projectToMap } from '@/lib/domain/risk/mapProjection';

function formatRing(ring: Ring): string {
  const points = ring.slice(0, -1).map(([lon, lat]) => projectToMap({ lat, lon }));
  return `M${points.map(({ x, y }) => `${x} ${y}`).join(' ')}Z`;
}

export function formatSvgPath(geometry: Geometry): string {
  return listRings(geometry).map(formatRing).join('');
}
