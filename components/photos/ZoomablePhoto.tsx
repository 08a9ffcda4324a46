import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';
import { usePanZoom } from '@/lib/hooks/usePanZoom';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { PhotoImage, type PhotoSource } from './PhotoImage';

interface ZoomablePhotoProps {
  photo: PhotoSource;
  description: string;
  style: StyleProp<ViewStyle>;
}

export function ZoomablePhoto({ photo, description, style }: ZoomablePhotoProps): ReactElement {
  const styles = useStyles();
  const { onLayout, ...size } = useLayoutSize();
  const { gesture, contentStyle } = usePanZoom(size, size);
  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={onLayout} style={[styles.viewport, style]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.content, contentStyle]}>
          <PhotoImage isZoomable photo={photo} description={description} style={styles.photo} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceRaised,
  },
  content: { pointerEvents: 'none' },
  photo: { flex: 1 },
}));
