import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { OVERLAY_COLORS } from '@/constants/cameraColors';
import type { ImageSize } from '@/lib/domain/image';

interface CropMaskProps {
  viewport: ImageSize;
  frameEdge: number;
}

/** Dims the viewport outside the centred square frame. */
export function CropMask({ viewport: { width, height }, frameEdge }: CropMaskProps): ReactElement {
  const viewportPath = `M0 0H${width}V${height}H0Z`;
  const framePath = `M${(width - frameEdge) / 2} ${(height - frameEdge) / 2}h${frameEdge}v${frameEdge}h${-frameEdge}Z`;
  return (
    <View aria-hidden style={styles.mask}>
      <Svg width={width} height={height}>
        <Path d={viewportPath + framePath} fill={OVERLAY_COLORS.maskFill} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mask: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
