import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BenefitList } from '@/components/ui/BenefitList';
import { Notice } from '@/components/ui/Notice';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { usePermission } from '@/lib/hooks/usePermission';
import { useTask } from '@/lib/hooks/useTask';

import { CameraLayout } from './CameraLayout';
import { CameraMessage } from './CameraMessage';
import type { CameraPurpose } from './InspectCamera';

interface CameraPermissionGateProps {
  purpose: CameraPurpose;
  /** Rendered once the permission is granted. */
  children: ReactElement;
}

export function CameraPermissionGate({
  purpose,
  children,
}: CameraPermissionGateProps): ReactElement {
  const { t } = useTranslation();
  const { cameraPermission, openSystemSettings } = useDependencies();
  const { status, requestAccess } = usePermission('camera', cameraPermission);
  const systemSettingsTask = useTask(async () => {
    // Android also reports a dismissed prompt as denied, although it can show the prompt again.
    if ((await cameraPermission.requestAccess()) === 'denied') {
      await openSystemSettings();
    }
  });

  switch (status) {
    case undefined:
      return <CameraLayout />;
    case 'granted':
      return children;
    case 'denied':
      return (
        <CameraMessage
          messageGroup="denied"
          actionLabel={t('common.openSystemSettings')}
          onAction={systemSettingsTask.runTask}
        >
          {/* iOS terminates the app when its camera permission changes. */}
          {purpose === 'form' && (
            <Notice tone="yellow" icon="warningFilled" message={t('camera.denied.saveFirst')} />
          )}
        </CameraMessage>
      );
    case 'requestable':
      return (
        <CameraMessage
          messageGroup="permission"
          actionLabel={t('camera.permission.action')}
          onAction={requestAccess}
        >
          <BenefitList
            benefits={[
              { icon: 'invert', text: t('camera.permission.contrast') },
              { icon: 'search', text: t('camera.permission.zoom') },
              { icon: 'lock', text: t('camera.permission.privacy') },
            ]}
          />
        </CameraMessage>
      );
  }
}
