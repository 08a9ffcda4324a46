import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { runAfterSheetCloses } from '@/components/ui/SheetModal';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  onDiscard: () => void;
}

/** Asks before the close button, a swipe or Android's back button leaves a changed form. */
export function DiscardGuard({ hasUnsavedChanges, onDiscard }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardChanges(): void {
    if (blockedAction) {
      setBlockedAction(null);
      onDiscard();
      runAfterSheetCloses(() => navigation.dispatch(blockedAction));
    }
  }

  return (
    <ConfirmationDialog
      isVisible={blockedAction !== null}
      title={t('form.discard.title')}
      message={t('form.discard.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('form.discard.cancel')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
