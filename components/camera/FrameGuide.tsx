import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { CropCorners } from '@/components/illustrations/states/CropCorners';
import { OVERLAY_COLORS } from '@/constants/cameraColors';

const SHADOW_WIDTH = 6;
/** The classifier works best when a tick, legs included, spans about half of the square. */
const CIRCLE_RADIUS_RATIO = 0.3;

interface FrameGuideProps {
  edgeLength: number;
  hasCircle?: boolean;
}

/** Corner marks in the centre of the parent. Their shadow keeps them visible on a white picture. */
export function FrameGuide({ edgeLength, hasCircle = false }: FrameGuideProps): ReactElement {
  const { guideStroke, guideShadowStroke } = OVERLAY_COLORS;
  const canvasEdge = edgeLength + SHADOW_WIDTH;
  const center = canvasEdge / 2;
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={canvasEdge} height={canvasEdge}>
        <G
          transform={`translate(${center} ${center})`}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <CropCorners
            edgeLength={edgeLength}
            color={guideShadowStroke}
            strokeWidth={SHADOW_WIDTH}
          />
          <CropCorners edgeLength={edgeLength} color={guideStroke} strokeWidth={3} />
          {hasCircle && (
            <G strokeDasharray="2 8">
              <Circle
                r={edgeLength * CIRCLE_RADIUS_RATIO}
                stroke={guideShadowStroke}
                strokeWidth={4}
              />
              <Circle r={edgeLength * CIRCLE_RADIUS_RATIO} stroke={guideStroke} strokeWidth={2} />
            </G>
          )}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
