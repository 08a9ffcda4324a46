import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Touchable } from '@/components/ui/Touchable';
import { MAP_COLORS } from '@/constants/mapColors';
import { DISTRICTS, type RiskDistrict } from '@/lib/domain/risk/districts';
import { findDistrictOnMap, getDistrictPath, STATES_PATH } from '@/lib/domain/risk/mapPaths';
import {
  FULL_VIEWPORT,
  getMapFocus,
  getZoomedViewport,
  toMapPoint,
} from '@/lib/domain/risk/mapViewport';
import type { RiskResult } from '@/lib/domain/risk/riskResult';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';
import { useTheme } from '@/lib/hooks/useTheme';

const MAP_HEIGHT = 352;
/** A ring leads the eye to the district, which a large dot would cover. */
const RING_RADIUS = 19;
const DOT_RADII = { inRing: 2.5, alone: 5 };

function mergePaths(districts: RiskDistrict[]): string {
  return districts.map(getDistrictPath).join('');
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
      <Path d={STATES_PATH} fill="none" strokeWidth={1.3 * unitsPerPoint} />
    </G>
  );
});

interface MarkerProps {
  hasRing: boolean;
  hasDot: boolean;
}

function Marker({ hasRing, hasDot }: MarkerProps): ReactElement {
  const { colors } = useTheme();
  const dotRadius = hasRing ? DOT_RADII.inRing : DOT_RADII.alone;
  return (
    <>
      {hasRing && (
        <G fill="none">
          <Circle r={RING_RADIUS} stroke={colors.surface} strokeWidth={4.5} />
          <Circle r={RING_RADIUS} stroke={colors.text} strokeWidth={2} />
        </G>
      )}
      {hasDot && (
        <>
          <Circle r={dotRadius * 1.5} fill={colors.surface} />
          <Circle r={dotRadius} fill={colors.text} />
        </>
      )}
    </>
  );
}

interface GermanyMapProps {
  result: RiskResult | null;
  isZoomed: boolean;
  onSelect: (district: RiskDistrict) => void;
}

/** Screen reader and keyboard users select a district with the search instead of a tap. */
export function GermanyMap({ result, isZoomed, onSelect }: GermanyMapProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { selectedDesignatedFill, selectedUndesignatedFill } = MAP_COLORS[colorScheme];
  const { onLayout, ...viewSize } = useLayoutSize();
  const touchPointRef = useRef({ x: 0, y: 0 });
  const focus = result && getMapFocus(result);
  const viewport = focus && isZoomed ? getZoomedViewport(focus) : FULL_VIEWPORT;
  const { x, y, width, height } = viewport;
  const unitsPerPoint = height / MAP_HEIGHT;

  /** The district is selected on release, because a touch can also start a scroll. */
  function storeTouchPoint({ nativeEvent }: GestureResponderEvent): void {
    touchPointRef.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
  }

  function selectTouchedDistrict(): void {
    const district = findDistrictOnMap(toMapPoint(touchPointRef.current, viewSize, viewport));
    if (district) {
      onSelect(district);
    }
  }

  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      testID="germany-map"
      onLayout={onLayout}
      onPressIn={storeTouchPoint}
      onPress={selectTouchedDistrict}
    >
      <View style={styles.drawing}>
        <Svg width="100%" height={MAP_HEIGHT} viewBox={`${x} ${y} ${width} ${height}`}>
          <G fillRule="evenodd" strokeLinejoin="round">
            <BaseLayer unitsPerPoint={unitsPerPoint} />
            {result?.district && (
              <Path
                d={getDistrictPath(result.district)}
                fill={
                  result.district.designated ? selectedDesignatedFill : selectedUndesignatedFill
                }
                stroke={colors.text}
                strokeWidth={unitsPerPoint}
              />
            )}
            {focus && (
              <G transform={`translate(${focus.x} ${focus.y}) scale(${unitsPerPoint})`}>
                <Marker
                  hasRing={result.district !== null && !isZoomed}
                  hasDot={result.position !== null || result.locality !== null}
                />
              </G>
            )}
          </G>
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Keeps `locationX` and `locationY` relative to the Touchable.
  drawing: { pointerEvents: 'none' },
});
