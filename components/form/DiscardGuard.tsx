import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { useDeferredAction } from '@/components/ui/useDeferredAction';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  messageGroup?: 'form' | 'analysis';
  onDiscard?: () => void;
}

/** Asks before the close button, a swipe or Android's back button leaves unsaved input. */
export function DiscardGuard({
  hasUnsavedChanges,
  messageGroup = 'form',
  onDiscard,
}: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deferAction } = useDeferredAction();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardChanges(): void {
    if (blockedAction) {
      setBlockedAction(null);
      onDiscard?.();
      deferAction(() => navigation.dispatch(blockedAction));
    }
  }

  return (
    <ConfirmationDialog
      isVisible={blockedAction !== null}
      title={t(`${messageGroup}.discard.title`)}
      message={t(`${messageGroup}.discard.message`)}
      confirmLabel={t('common.discard')}
      cancelLabel={t(`${messageGroup}.discard.cancel`)}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
