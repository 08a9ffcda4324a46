import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';

import type { DiscardGuardControls } from './useDiscardGuard';

interface DiscardDialogProps {
  guard: DiscardGuardControls;
  messageGroup: 'form.discard' | 'camera.discard' | 'analysis.discard' | 'analysis.discardCapture';
}

export function DiscardDialog({ guard, messageGroup }: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationDialog
      {...guard.dialogState}
      title={t(`${messageGroup}.title`)}
      message={t(`${messageGroup}.message`)}
      confirmLabel={t('common.discard')}
      cancelLabel={t(`${messageGroup}.cancel`)}
    />
  );
}
