import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';

import { Touchable } from '@/components/ui/Touchable';
import { FIGURE_BOUNDS, FIGURE_VIEW_BOX } from '@/constants/bodyFigure';
import { resolveBodyLocation } from '@/lib/domain/bodyPin';
import type { BodyLocation, BodyView } from '@/lib/domain/entities';

import { Figure } from './Figure';
import { SiteMarker } from './SiteMarker';

const PIN_RADIUS = 15;

interface BodySiteFigureProps {
  view: BodyView;
  height: number;
  location: BodyLocation | undefined;
  onSelect: (location: BodyLocation) => void;
}

/** A tap sets the pin. It is hidden from screen readers, so the parent must offer equivalent controls. */
export function BodySiteFigure({
  view,
  height,
  location,
  onSelect,
}: BodySiteFigureProps): ReactElement {
  const pointRef = useRef({ x: 0, y: 0 });
  const scale = height / FIGURE_BOUNDS.height;
  const pin = location?.bodyPin;

  /** The pin is set on release, because a touch can also start a scroll. */
  function storePoint({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    pointRef.current = {
      x: FIGURE_BOUNDS.x + locationX / scale,
      y: FIGURE_BOUNDS.y + locationY / scale,
    };
  }

  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      testID={`body-figure-${view}`}
      onPressIn={storePoint}
      onPress={() => onSelect(resolveBodyLocation(view, pointRef.current))}
    >
      <View style={styles.drawing}>
        <Svg width={FIGURE_BOUNDS.width * scale} height={height} viewBox={FIGURE_VIEW_BOX}>
          <Figure view={view} highlight={pin ? undefined : location} />
          {pin?.view === view && <SiteMarker x={pin.x} y={pin.y} radius={PIN_RADIUS} />}
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Keeps `locationX` and `locationY` relative to the Touchable.
  drawing: { pointerEvents: 'none' },
});
