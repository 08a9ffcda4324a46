import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import type { SheetState } from './SheetModal';
import { Text } from './Text';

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
  return (
    <Sheet {...sheetState}>
      <IconTile icon={icon} size={52} color={isDestructive ? 'red' : 'accent'} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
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
    </Sheet>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs, marginBottom: SPACING.sm },
});
