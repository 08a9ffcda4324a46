import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useTask } from '@/lib/hooks/useTask';

import { CameraMessage } from './CameraMessage';
import type { CameraPurpose } from './InspectCamera';

interface CameraDeniedProps {
  purpose: CameraPurpose;
}

/** iOS terminates the app when its camera permission changes, so an open form must be saved first. */
export function CameraDenied({ purpose }: CameraDeniedProps): ReactElement {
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
      <Button
        variant={hasOpenForm ? 'secondary' : 'primary'}
        isCompact={hasOpenForm}
        label={t('common.openSystemSettings')}
        onPress={systemSettingsTask.runTask}
      />
      {hasOpenForm && <Button label={t('camera.denied.returnToForm')} onPress={router.back} />}
    </>
  );
  return (
    <CameraMessage messageGroup="denied" actions={actions}>
      {hasOpenForm && (
        <Notice tone="yellow" icon="warningFilled" message={t('camera.denied.saveFirst')} />
      )}
    </CameraMessage>
  );
}
