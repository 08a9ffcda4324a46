import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import type { CameraHandle } from '@/lib/dependencies';
import type { DraftPhoto } from '@/lib/domain/photo';
import { playSuccessHaptic } from '@/lib/haptics';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useDraftStore } from '@/lib/hooks/useDrafts';
import { useSelfTimer } from '@/lib/hooks/useSelfTimer';
import { useTask } from '@/lib/hooks/useTask';

import { CameraLayout } from './CameraLayout';
import { CameraMessage } from './CameraMessage';
import { CameraToggle } from './CameraToggle';
import { GalleryButton } from './GalleryButton';
import { ShutterButton } from './ShutterButton';
import { TimerSwitch } from './TimerSwitch';
import { Viewfinder } from './Viewfinder';
import { ViewfinderStatus } from './ViewfinderStatus';

interface LiveCameraProps {
  isInverted: boolean;
  isTimerOn: boolean;
  zoom: number;
  onInvertedChange: (isInverted: boolean) => void;
  onTimerChange: (isTimerOn: boolean) => void;
  onZoom: (factor: number) => void;
  onPhoto: (photo: DraftPhoto) => void;
}

export function LiveCamera({
  isInverted,
  isTimerOn,
  zoom,
  onInvertedChange,
  onTimerChange,
  onZoom,
  onPhoto,
}: LiveCameraProps): ReactElement {
  const { t } = useTranslation();
  const { CameraPreview, getCurrentTime } = useDependencies();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'unavailable'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { registerDraft } = useDraftStore();
  const captureTask = useTask(async (camera: CameraHandle): Promise<DraftPhoto> => {
    const { uri } = registerDraft(await camera.capturePhoto());
    playSuccessHaptic();
    return { uri, takenAt: getCurrentTime().toISOString(), inverted: isInverted };
  });
  const { remainingSeconds, startTimer, stopTimer } = useSelfTimer(capturePhoto);
  const idleShutterAction = isTimerOn ? 'startTimer' : 'capture';
  const shutterAction = remainingSeconds === null ? idleShutterAction : 'stopTimer';
  const shutterHandlers = { capture: capturePhoto, startTimer, stopTimer };

  function capturePhoto(): void {
    if (cameraRef.current) {
      captureTask.runTask(cameraRef.current, onPhoto);
    }
  }

  function switchTimer(isOn: boolean): void {
    stopTimer();
    onTimerChange(isOn);
  }

  function handleCameraError(): void {
    stopTimer();
    setStatus('unavailable');
  }

  if (status === 'unavailable') {
    return (
      <CameraMessage
        messageGroup="unavailable"
        actions={
          <>
            <GalleryButton variant="secondary" onPick={onPhoto} />
            <Button label={t('common.retry')} onPress={() => setStatus('starting')} />
          </>
        }
      />
    );
  }
  return (
    <CameraLayout
      note={isInverted ? t('camera.trueColorsHint') : undefined}
      headerAction={<TimerSwitch isOn={isTimerOn} onChange={switchTimer} />}
    >
      <Viewfinder
        zoom={zoom}
        status={
          <ViewfinderStatus
            isTimerOn={isTimerOn}
            remainingSeconds={remainingSeconds}
            hasCaptureFailed={captureTask.error !== null}
          />
        }
        onZoom={onZoom}
      >
        <CameraPreview
          ref={cameraRef}
          isInverted={isInverted}
          isTorchOn={isTorchOn}
          zoom={zoom}
          onReady={() => setStatus('ready')}
          onError={handleCameraError}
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
          action={shutterAction}
          isDisabled={status !== 'ready'}
          isBusy={captureTask.isPending}
          onPress={shutterHandlers[shutterAction]}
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
