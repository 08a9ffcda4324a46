import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { MaxFontScaleContext, Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/lib/hooks/useTheme';

interface CameraLayoutProps {
  title?: string;
  /** Replaces the title. */
  note?: string;
  headerAction?: ReactNode;
  children?: ReactNode;
  footer?: ReactNode;
}

/** The frame of every camera state. The route has no native header, which would follow the system scheme. */
export function CameraLayout({
  title,
  note,
  headerAction,
  children,
  footer,
}: CameraLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
        <View style={styles.header}>
          <IconButton icon="close" color="text" label={t('common.close')} onPress={router.back} />
          <View style={styles.title}>
            {note === undefined ? (
              <Text role="heading" variant="button" align="center">
                {title ?? t('camera.title')}
              </Text>
            ) : (
              <Pill tone="accent" label={note} />
            )}
          </View>
          <View style={styles.headerAction}>{headerAction}</View>
        </View>
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1, alignItems: 'center' },
  headerAction: { width: MIN_TOUCH_TARGET },
  footer: {
    marginTop: 'auto',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
