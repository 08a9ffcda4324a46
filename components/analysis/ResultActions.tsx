import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BiteTargetSheet } from '@/components/camera/BiteTargetSheet';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FieldError } from '@/components/ui/FieldError';
import { useDeferredAction } from '@/components/ui/useDeferredAction';
import type { DraftAnalysis } from '@/lib/domain/photo';
import { useOpenBite } from '@/lib/hooks/useOpenBite';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { attachAnalysis } from '@/lib/services/analyses';

interface ResultActionsProps {
  analysis: DraftAnalysis;
  /** Puts `analysis` into the store, just before New bite replaces this screen. */
  onTransfer: () => void;
  onDiscard: () => void;
}

/** Attach or discard a result. A failed save keeps it, and any other exit asks first. */
export function ResultActions({
  analysis,
  onTransfer,
  onDiscard,
}: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const openBite = useOpenBite();
  const isFocused = useIsFocused();
  const { deferAction } = useDeferredAction();
  const [isChoosingBite, setIsChoosingBite] = useState(false);
  const [isTransferring, setIsTransferring] = useState(false);
  const attachTask = useServiceMutation((context, biteId: string) =>
    attachAnalysis(context, biteId, analysis),
  );
  const isBusy = attachTask.isPending || attachTask.isSuccess || isTransferring;

  function attachToBite(biteId: string): void {
    attachTask.runTask(biteId, () => deferAction(() => openBite({ biteId })));
  }

  function openNewBite(): void {
    setIsTransferring(true);
    deferAction(() => {
      onTransfer();
      router.replace('/bite/new');
    });
  }

  return (
    <>
      <FieldError message={attachTask.error ? t('analysis.attach.failed') : undefined} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.discard')}
          isDisabled={isBusy}
          onPress={onDiscard}
        />
        <Button
          label={t('analysis.attach.action')}
          isBusy={isBusy}
          onPress={() => setIsChoosingBite(true)}
        />
      </ButtonRow>
      <BiteTargetSheet
        isVisible={isChoosingBite}
        messageGroup="analysis.attach"
        onSelectBite={attachToBite}
        onSelectNewBite={openNewBite}
        onClose={() => setIsChoosingBite(false)}
      />
      <DiscardGuard messageGroup="analysis" hasUnsavedChanges={isFocused && !isBusy} />
    </>
  );
}
