import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import type { BodySite } from '@/lib/domain/entities';
import { playLightHaptic } from '@/lib/haptics';

import { FIGURE_BOUNDS, getBodyRegions, type Bounds } from './bodyRegions';
import { Figure } from './Figure';
import type { BodyView } from './figurePaths';

const VIEW_BOX = `${FIGURE_BOUNDS.x} ${FIGURE_BOUNDS.y} ${FIGURE_BOUNDS.width} ${FIGURE_BOUNDS.height}`;

function getTouchTargetStyle({ x, y, width, height }: Bounds): ViewStyle {
  return {
    position: 'absolute',
    left: `${((x - FIGURE_BOUNDS.x) / FIGURE_BOUNDS.width) * 100}%`,
    top: `${((y - FIGURE_BOUNDS.y) / FIGURE_BOUNDS.height) * 100}%`,
    width: `${(width / FIGURE_BOUNDS.width) * 100}%`,
    height: `${(height / FIGURE_BOUNDS.height) * 100}%`,
  };
}

interface BodySiteFigureProps {
  view: BodyView;
  selectedSite: BodySite | undefined;
  onSelect: (site: BodySite) => void;
}

/** A tappable figure. It is hidden from screen readers, so the parent must offer equivalent controls. */
export function BodySiteFigure({
  view,
  selectedSite,
  onSelect,
}: BodySiteFigureProps): ReactElement {
  function handlePress(bodySite: BodySite): void {
    playLightHaptic();
    onSelect(bodySite);
  }

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Figure view={view} highlightedSite={selectedSite} />
      </Svg>
      {getBodyRegions(view).flatMap(({ bodySite, touchTargets }) =>
        touchTargets.map((bounds) => (
          <Pressable
            key={`${bodySite}:${bounds.x}`}
            testID={`body-region-${view}-${bodySite}`}
            accessible={false}
            tabIndex={-1}
            onPress={() => handlePress(bodySite)}
            style={getTouchTargetStyle(bounds)}
          />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: FIGURE_BOUNDS.width / FIGURE_BOUNDS.height },
});
