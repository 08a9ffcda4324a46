import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { OVERLAY_COLORS } from '@/constants/cameraColors';
import { RADIUS, SPACING } from '@/constants/layout';
import { ZOOM_STEP_FACTOR } from '@/lib/domain/zoom';
import { ColorSchemeOverride } from '@/lib/hooks/useTheme';

interface ZoomButtonsProps {
  onZoom: (factor: number) => void;
  /** Shown between the buttons. */
  children: ReactNode;
}

/** The one-handed alternative to a pinch, shown over a picture. */
export function ZoomButtons({ onZoom, children }: ZoomButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ColorSchemeOverride value="dark">
      <View style={styles.row}>
        <IconButton
          icon="remove"
          color="text"
          label={t('camera.zoomOut')}
          onPress={() => onZoom(1 / ZOOM_STEP_FACTOR)}
        />
        {children}
        <IconButton
          icon="add"
          color="text"
          label={t('camera.zoomIn')}
          onPress={() => onZoom(ZOOM_STEP_FACTOR)}
        />
      </View>
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: OVERLAY_COLORS.controlFill,
  },
});
