import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { Sheet } from './Sheet';
import type { SheetState } from './SheetModal';
import { SheetQuestion } from './SheetQuestion';

interface ConfirmationDialogProps extends SheetState {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
  errorMessage?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  /** Further actions, between the two buttons. */
  children?: ReactNode;
}

/** A sheet that asks before an action. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon = 'delete',
  isDestructive = true,
  errorMessage,
  isBusy,
  onConfirm,
  children,
  ...sheetState
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <FieldError message={errorMessage} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      {children}
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetState.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheetState} footer={footer}>
      <SheetQuestion
        icon={icon}
        iconColor={isDestructive ? 'red' : 'accent'}
        title={title}
        message={message}
      />
    </Sheet>
  );
}
