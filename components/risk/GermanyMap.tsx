import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import mapPaths from '@/assets/districts/map.json';
import { MAP_COLORS } from '@/constants/mapColors';
import { DISTRICTS, type RiskDistrict } from '@/lib/domain/risk/districts';
import { FULL_VIEWPORT, getMapFocus, getZoomedViewport } from '@/lib/domain/risk/mapViewport';
import type { RiskResult } from '@/lib/domain/risk/riskResult';
import { useTheme } from '@/lib/hooks/useTheme';

const MAP_HEIGHT = 352;
/** The marker is a ring, because a dot would cover a small district. */
const RING_RADII = { aroundDistrict: 19, atPosition: 6 };

const DISTRICT_PATHS: Record<string, string> = mapPaths.districtPaths;

function mergePaths(districts: RiskDistrict[]): string {
  return districts.map(({ id }) => DISTRICT_PATHS[id]).join('');
}

interface BaseLayerProps {
  unitsPerPoint: number;
}

const BaseLayer = memo(function BaseLayer({ unitsPerPoint }: BaseLayerProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { designatedFill, undesignatedFill } = MAP_COLORS[colorScheme];
  return (
    <G stroke={colors.surface} strokeWidth={0.5 * unitsPerPoint}>
      <Path
        d={mergePaths(DISTRICTS.filter(({ designated }) => !designated))}
        fill={undesignatedFill}
      />
      <Path
        d={mergePaths(DISTRICTS.filter(({ designated }) => designated))}
        fill={designatedFill}
      />
      <Path d={mapPaths.statesPath} fill="none" strokeWidth={1.3 * unitsPerPoint} />
    </G>
  );
});

interface GermanyMapProps {
  result: RiskResult | null;
  isZoomed: boolean;
}

export function GermanyMap({ result, isZoomed }: GermanyMapProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { selectedDesignatedFill, selectedUndesignatedFill } = MAP_COLORS[colorScheme];
  const focus = result && getMapFocus(result);
  const { x, y, width, height } = focus && isZoomed ? getZoomedViewport(focus) : FULL_VIEWPORT;
  const unitsPerPoint = height / MAP_HEIGHT;
  const ringRadius =
    result?.district && !isZoomed ? RING_RADII.aroundDistrict : RING_RADII.atPosition;
  return (
    <Svg width="100%" height={MAP_HEIGHT} viewBox={`${x} ${y} ${width} ${height}`}>
      <G fillRule="evenodd" strokeLinejoin="round">
        <BaseLayer unitsPerPoint={unitsPerPoint} />
        {result?.district && (
          <Path
            d={DISTRICT_PATHS[result.district.id]}
            fill={result.district.designated ? selectedDesignatedFill : selectedUndesignatedFill}
            stroke={colors.text}
            strokeWidth={unitsPerPoint}
          />
        )}
        {focus && (result.position || !isZoomed) && (
          <G transform={`translate(${focus.x} ${focus.y}) scale(${unitsPerPoint})`} fill="none">
            <Circle r={ringRadius} stroke={colors.surface} strokeWidth={4.5} />
            <Circle r={ringRadius} stroke={colors.text} strokeWidth={2} />
          </G>
        )}
      </G>
    </Svg>
  );
}
