import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';

interface ThumbnailProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The rounded frame of a small drawing or photo on a card. */
export function Thumbnail({ children, style }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.frame, style]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
}));
