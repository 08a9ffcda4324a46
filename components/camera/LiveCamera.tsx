import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import type { CameraHandle } from '@/lib/dependencies';
import type { DraftPhoto } from '@/lib/domain/photo';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useDraftStore } from '@/lib/hooks/useDrafts';
import { useTask } from '@/lib/hooks/useTask';

import { CameraLayout } from './CameraLayout';
import { CameraMessage } from './CameraMessage';
import { CameraToggle } from './CameraToggle';
import { ShutterButton } from './ShutterButton';
import { Viewfinder } from './Viewfinder';

interface LiveCameraProps {
  isInverted: boolean;
  zoom: number;
  onInvertedChange: (isInverted: boolean) => void;
  onZoom: (factor: number) => void;
  onCapture: (photo: DraftPhoto) => void;
}

export function LiveCamera({
  isInverted,
  zoom,
  onInvertedChange,
  onZoom,
  onCapture,
}: LiveCameraProps): ReactElement {
  const { t } = useTranslation();
  const { CameraPreview, getCurrentTime } = useDependencies();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'unavailable'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { registerDraft } = useDraftStore();
  const captureTask = useTask(async (camera: CameraHandle): Promise<DraftPhoto> => {
    const { uri } = registerDraft(await camera.capturePhoto());
    return { uri, takenAt: getCurrentTime().toISOString(), inverted: isInverted };
  });

  function capturePhoto(): void {
    if (cameraRef.current) {
      captureTask.runTask(cameraRef.current, onCapture);
    }
  }

  if (status === 'unavailable') {
    return (
      <CameraMessage
        messageGroup="unavailable"
        actions={<Button label={t('common.retry')} onPress={() => setStatus('starting')} />}
      />
    );
  }
  return (
    <CameraLayout note={isInverted ? t('camera.trueColorsHint') : undefined}>
      <Viewfinder
        zoom={zoom}
        errorMessage={captureTask.error ? t('camera.captureFailed') : undefined}
        onZoom={onZoom}
      >
        <CameraPreview
          ref={cameraRef}
          isInverted={isInverted}
          isTorchOn={isTorchOn}
          zoom={zoom}
          onReady={() => setStatus('ready')}
          onError={() => setStatus('unavailable')}
        />
      </Viewfinder>
      <View style={styles.controls}>
        <CameraToggle
          icon="invert"
          label={t('camera.invert')}
          isOn={isInverted}
          onChange={onInvertedChange}
        />
        <ShutterButton
          isDisabled={status !== 'ready'}
          isBusy={captureTask.isPending}
          onPress={capturePhoto}
        />
        <CameraToggle
          icon="torch"
          label={t('camera.torch')}
          isOn={isTorchOn}
          onChange={setIsTorchOn}
        />
      </View>
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
});
