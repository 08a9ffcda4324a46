import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { FrameGuide } from '@/components/camera/FrameGuide';
import { ZoomButtons } from '@/components/camera/ZoomButtons';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { RADIUS, SPACING } from '@/constants/layout';
import { computeCoverSize, type CropSelection, type PanZoomTransform } from '@/lib/domain/crop';
import type { ImageFile } from '@/lib/domain/image';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';
import { usePanZoom } from '@/lib/hooks/usePanZoom';
import { createThemedStyles, useTheme } from '@/lib/hooks/useTheme';

import { CropMask } from './CropMask';

/** The frame's largest share of the viewport. The height leaves room for the zoom buttons. */
const MAX_FRAME_RATIOS = { width: 0.9, height: 0.66 };

interface CropStepProps {
  /** Null while the photo is being decoded. */
  preview: ImageFile | null;
  initialTransform?: PanZoomTransform;
  onConfirm: (selection: CropSelection) => void;
  onDiscard: () => void;
}

/** The photo moves beneath a fixed square frame. */
export function CropStep({
  preview,
  initialTransform,
  onConfirm,
  onDiscard,
}: CropStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { onLayout, ...viewport } = useLayoutSize();
  const frameEdge = Math.min(
    viewport.width * MAX_FRAME_RATIOS.width,
    viewport.height * MAX_FRAME_RATIOS.height,
  );
  const frame = { width: frameEdge, height: frameEdge };
  const contentSize = preview ? computeCoverSize(preview, frameEdge) : frame;
  const { gesture, contentStyle, transform, multiplyScale } = usePanZoom(viewport, contentSize, {
    frame,
    initialTransform,
  });

  return (
    <Screen
      title={t('analysis.crop.title')}
      headerAction={<TextButton label={t('analysis.crop.changePhoto')} onPress={onDiscard} />}
      footer={
        <Button
          icon="scan"
          label={t('analysis.crop.action')}
          isDisabled={!preview}
          onPress={() => onConfirm({ frameEdge, transform: transform.get() })}
        />
      }
    >
      <Text color="textSecondary" align="center">
        {t('analysis.crop.message')}
      </Text>
      <View onLayout={onLayout} style={styles.viewport}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.gestureArea}>
            {preview ? (
              <Animated.View style={[styles.content, contentStyle]}>
                <PhotoImage
                  isZoomable
                  photo={preview}
                  description={t('analysis.crop.photo')}
                  style={contentSize}
                />
              </Animated.View>
            ) : (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
            )}
          </View>
        </GestureDetector>
        <CropMask viewport={viewport} frameEdge={frameEdge} />
        <FrameGuide hasCircle edgeLength={frameEdge} />
        <ZoomButtons onZoom={multiplyScale}>
          <Text variant="label">{t('camera.zoom')}</Text>
        </ZoomButtons>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: 300,
    overflow: 'hidden',
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  gestureArea: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  content: { pointerEvents: 'none' },
}));
