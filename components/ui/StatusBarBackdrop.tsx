import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/lib/hooks/useTheme';

/** Keeps the status bar legible over the scrolling content of a screen without a header. */
export function StatusBarBackdrop(): ReactElement {
  const styles = useStyles();
  return <View style={[styles.backdrop, { height: useSafeAreaInsets().top }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    opacity: 0.94,
    pointerEvents: 'none',
    backgroundColor: colors.background,
  },
}));
