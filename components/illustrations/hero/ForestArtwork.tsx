import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { HERO_COLORS } from '@/constants/heroColors';
import type { DayPeriod } from '@/lib/domain/dayPeriod';
import { useTheme } from '@/lib/hooks/useTheme';

import {
  FAR_FOREST_PATH,
  FOREGROUND_PATH,
  FOREST_HEIGHT,
  FOREST_WIDTH,
  HILLS_PATH,
  MEADOW_PATH,
  MIDDLE_FOREST_PATH,
  NEAR_FOREST_PATH,
} from './forestPaths';
import { GradientPath } from './GradientPath';
import { SkyDetails } from './SkyDetails';

interface ForestArtworkProps {
  dayPeriod: DayPeriod;
}

/** Fills its parent. The forest scales with the width; the sky takes any additional height. */
export function ForestArtwork({ dayPeriod }: ForestArtworkProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const heroColors = HERO_COLORS[colorScheme][dayPeriod];

  return (
    <View aria-hidden style={styles.container}>
      <LinearGradient
        colors={[heroColors.skyTop, heroColors.skyMiddle, heroColors.horizon]}
        locations={[0, 0.42, 0.74]}
        style={styles.sky}
      />
      <View style={styles.forest}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${FOREST_WIDTH} ${FOREST_HEIGHT}`}
          preserveAspectRatio="xMidYMax slice"
        >
          <SkyDetails dayPeriod={dayPeriod} heroColors={heroColors} />
          <Path d={HILLS_PATH} fill={heroColors.hills} />
          <GradientPath
            path={FAR_FOREST_PATH}
            topColor={heroColors.farForest}
            bottomColor={heroColors.hills}
          />
          <Path d={MIDDLE_FOREST_PATH} fill={heroColors.middleForest} />
          <Path d={MEADOW_PATH} fill={heroColors.meadow} />
          <Path d={NEAR_FOREST_PATH} fill={heroColors.nearForest} />
          <Path d={FOREGROUND_PATH} fill={colors.background} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  // The margin keeps the sky from showing below the forest after pixel rounding.
  sky: { flex: 1, marginBottom: 4 },
  forest: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    aspectRatio: FOREST_WIDTH / FOREST_HEIGHT,
  },
});
