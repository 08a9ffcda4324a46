import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ValueBar } from '@/components/ui/ValueBar';
import { SPACING } from '@/constants/layout';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { CameraFrame } from './CameraFrame';
import { FrameGuide } from './FrameGuide';
import { ZoomButtons } from './ZoomButtons';

const GUIDE_WIDTH_RATIO = 0.5;

interface ViewfinderProps {
  zoom: number;
  /** Shown at the top, where it leaves the subject visible. */
  status: ReactNode;
  onZoom: (factor: number) => void;
  /** The camera preview. */
  children: ReactNode;
}

/** Adds pinch zoom and the overlays, which are siblings of the preview so that they are never inverted. */
export function Viewfinder({ zoom, status, onZoom, children }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const pinch = Gesture.Pinch()
    .withTestId('camera-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => onZoom(scaleChange));
  return (
    <CameraFrame>
      <GestureDetector gesture={pinch}>
        <View collapsable={false} onLayout={onLayout} style={StyleSheet.absoluteFill}>
          {children}
          <FrameGuide edgeLength={width * GUIDE_WIDTH_RATIO} />
          <View style={styles.overlays}>
            {status}
            <ZoomButtons onZoom={onZoom}>
              <ValueBar label={t('camera.zoom')} value={zoom} style={styles.zoomBar} />
            </ZoomButtons>
          </View>
        </View>
      </GestureDetector>
    </CameraFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlays: { flex: 1, alignItems: 'center', justifyContent: 'space-between', padding: SPACING.md },
  zoomBar: { width: 128, backgroundColor: colors.outline },
}));
