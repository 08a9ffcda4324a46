import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { DraftPhoto } from '@/lib/domain/photo';
import { useDependencies } from '@/lib/hooks/useDependencies';
import type { CameraPurpose } from '@/lib/hooks/useOpenCamera';
import { useTask } from '@/lib/hooks/useTask';

import { CameraMessage } from './CameraMessage';
import { GalleryButton } from './GalleryButton';

interface CameraDeniedProps {
  purpose: CameraPurpose;
  onPick: (photo: DraftPhoto) => void;
}

/** iOS terminates the app when its camera permission changes, so an open form must be saved first. */
export function CameraDenied({ purpose, onPick }: CameraDeniedProps): ReactElement {
  const { t } = useTranslation();
  const { cameraPermission, openSystemSettings } = useDependencies();
  const hasOpenForm = purpose === 'form';
  const systemSettingsTask = useTask(async () => {
    // Android also reports a dismissed prompt as denied, although it can show the prompt again.
    if ((await cameraPermission.requestAccess()) === 'denied') {
      await openSystemSettings();
    }
  });

  const actions = (
    <>
      <GalleryButton variant="secondary" onPick={onPick} />
      {hasOpenForm ? (
        <Button label={t('camera.denied.returnToForm')} onPress={router.back} />
      ) : (
        <Button label={t('common.openSystemSettings')} onPress={systemSettingsTask.runTask} />
      )}
    </>
  );
  return (
    <CameraMessage messageGroup="denied" actions={actions}>
      {hasOpenForm && (
        <Notice tone="yellow" icon="warningFilled" message={t('camera.denied.saveFirst')}>
          <Button
            isCompact
            variant="surface"
            label={t('common.openSystemSettings')}
            onPress={systemSettingsTask.runTask}
          />
        </Notice>
      )}
    </CameraMessage>
  );
}
