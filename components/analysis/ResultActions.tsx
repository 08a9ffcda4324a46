import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BiteTargetSheet } from '@/components/camera/BiteTargetSheet';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FieldError } from '@/components/ui/FieldError';
import { useSheet } from '@/components/ui/useSheet';
import type { DraftAnalysis } from '@/lib/domain/photo';
import { useDraftStore } from '@/lib/hooks/useDrafts';
import { useOpenBite } from '@/lib/hooks/useOpenBite';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useTaskResult } from '@/lib/hooks/useTask';
import { attachAnalysis } from '@/lib/services/analyses';

interface ResultActionsProps {
  analysis: DraftAnalysis;
  onDiscard: () => void;
}

/** Attach or discard a result. A failed save keeps it, and any other exit asks first. */
export function ResultActions({ analysis, onDiscard }: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const openBite = useOpenBite();
  const isFocused = useIsFocused();
  const { shareValues } = useDraftStore();
  const targetSheet = useSheet();
  const attachTask = useServiceMutation(async (context, biteId: string) => {
    await attachAnalysis(context, biteId, analysis);
    return biteId;
  });
  const isBusy = attachTask.isPending || attachTask.isSuccess;

  useTaskResult(attachTask, openBite);

  function openNewBite(): void {
    router.navigate({ pathname: '/bite/new', params: { draftId: shareValues({ analysis }) } });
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
          onPress={targetSheet.openSheet}
        />
      </ButtonRow>
      <BiteTargetSheet
        sheet={targetSheet}
        messageGroup="analysis.attach"
        onSelectBite={attachTask.runTask}
        onSelectNewBite={openNewBite}
      />
      <DiscardGuard
        messageGroup="analysis"
        hasUnsavedChanges={isFocused && !isBusy}
        isSaving={attachTask.isPending}
      />
    </>
  );
}
