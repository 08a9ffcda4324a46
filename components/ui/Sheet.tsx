import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { IconButton } from './IconButton';
import { SheetModal, type SheetProps } from './SheetModal';
import { MaxFontScaleContext, Text } from './Text';

interface ContentSheetProps extends SheetProps {
  /** The actions, fixed below the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when the window is too short. */
export function Sheet({ children, footer, ...sheetState }: ContentSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const viewportSize = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  // Layout rounding can make the two heights differ by less than a point.
  const isScrollable = viewportSize.height > 0 && contentHeight - viewportSize.height > 1;
  return (
    <SheetModal {...sheetState}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <ScrollView
          testID="sheet-content"
          bounces={false}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          style={styles.viewport}
          contentContainerStyle={styles.content}
          onLayout={viewportSize.onLayout}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.footer, isScrollable && styles.separatedFooter]}>
            <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        ) : null}
      </View>
    </SheetModal>
  );
}

interface ListSheetProps extends SheetProps {
  title: string;
}

/** A tall bottom sheet whose child is a list that scrolls by itself. */
export function ListSheet({ title, children, ...sheetState }: ListSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <SheetModal {...sheetState}>
      <View style={[styles.sheet, styles.tallSheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={sheetState.onClose} />
        </View>
        {children}
      </View>
    </SheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  tallSheet: { flexGrow: 20, flexBasis: 0 },
  viewport: { flexGrow: 0 },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  separatedFooter: { borderTopColor: colors.separator },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
}));
