import type { ReactElement, ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { MaxFontScaleContext } from './Text';

interface BottomBarProps {
  children: ReactNode;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** Holds a screen's main actions above the home indicator, or above the keyboard while it is open. */
export function BottomBar({ children, onLayout }: BottomBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        testID="bottom-bar"
        onLayout={onLayout}
        style={[styles.bar, { paddingBottom: insets.bottom + SPACING.md }]}
      >
        <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>{children}</MaxFontScaleContext>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.background,
  },
}));
