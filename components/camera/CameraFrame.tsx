import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';
import { createThemedStyles } from '@/lib/hooks/useTheme';

/** The sensor's ratio. iOS crops a capture to the preview, and Android does not. */
const ASPECT_RATIO = 3 / 4;

interface CameraFrameProps {
  children: ReactNode;
}

/** A 3:4 frame as wide as its parent. On a short screen it shrinks to leave room for its siblings. */
export function CameraFrame({ children }: CameraFrameProps): ReactElement {
  const styles = useStyles();
  const { width, height, onLayout } = useLayoutSize();
  return (
    <View onLayout={onLayout} style={[styles.container, { height: width / ASPECT_RATIO }]}>
      <View style={[styles.frame, { width: height * ASPECT_RATIO }]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexShrink: 1, alignItems: 'center' },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
