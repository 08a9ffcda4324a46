import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BenefitList } from '@/components/ui/BenefitList';
import { Button } from '@/components/ui/Button';
import type { DraftPhoto } from '@/lib/domain/photo';
import { useDependencies } from '@/lib/hooks/useDependencies';
import type { CameraPurpose } from '@/lib/hooks/useOpenCamera';
import { usePermission } from '@/lib/hooks/usePermission';

import { CameraDenied } from './CameraDenied';
import { CameraLayout } from './CameraLayout';
import { CameraMessage } from './CameraMessage';

interface CameraPermissionGateProps {
  purpose: CameraPurpose;
  /** Receives the gallery photo that replaces a capture when the permission is denied. */
  onPick: (photo: DraftPhoto) => void;
  /** Rendered once the permission is granted. */
  children: ReactElement;
}

export function CameraPermissionGate({
  purpose,
  onPick,
  children,
}: CameraPermissionGateProps): ReactElement {
  const { t } = useTranslation();
  const { cameraPermission } = useDependencies();
  const { status, requestAccess } = usePermission('camera', cameraPermission);

  switch (status) {
    case undefined:
      return <CameraLayout />;
    case 'granted':
      return children;
    case 'denied':
      return <CameraDenied purpose={purpose} onPick={onPick} />;
    case 'requestable':
      return (
        <CameraMessage
          messageGroup="permission"
          actions={<Button label={t('camera.permission.action')} onPress={requestAccess} />}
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
