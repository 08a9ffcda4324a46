import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoActions } from '@/components/camera/PhotoActions';
import { useUnsavedPhoto } from '@/components/camera/useUnsavedPhoto';
import { DiscardDialog } from '@/components/form/DiscardDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ControlLockContext } from '@/components/ui/ControlLockContext';
import type { DraftPhoto } from '@/lib/domain/photo';
import { usePhotoAnalysis } from '@/lib/hooks/usePhotoAnalysis';

import { CropStep } from './CropStep';
import { DefectStep } from './DefectStep';
import { FailureStep } from './FailureStep';
import { FirstAidRow } from './FirstAidRow';
import { PhotoLimitStep } from './PhotoLimitStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';

interface AnalysisStepsProps {
  photo: DraftPhoto;
  onRetake: () => void;
  onDiscard: () => void;
}

/** Shows the current step of `photo`. One guard covers all of them. */
export function AnalysisSteps({ photo, onRetake, onDiscard }: AnalysisStepsProps): ReactElement {
  const { t } = useTranslation();
  const { state, analyseSelection, answerSize, returnToCrop } = usePhotoAnalysis(photo.uri);
  const unsavedPhoto = useUnsavedPhoto(photo, state.step === 'result' ? state.analysis : null);
  const { guard, isSaving, isOnlyAnalysisSaved, sharePhoto } = unsavedPhoto;
  const hasUnsavedResult = state.step === 'result' && !isOnlyAnalysisSaved;
  const resultMessageGroup = photo.isFromGallery ? 'analysis.discard' : 'analysis.discardCapture';

  function requestDiscard(): void {
    guard.confirmDiscard(onDiscard);
  }

  function renderStep(): ReactElement {
    switch (state.step) {
      case 'crop':
        return (
          <CropStep
            preview={state.preview}
            initialTransform={state.selection?.transform}
            onConfirm={analyseSelection}
            onDiscard={requestDiscard}
          />
        );
      case 'progress':
        return <ProgressStep crop={state.crop} progress={state.progress} />;
      case 'result':
        if (isOnlyAnalysisSaved) {
          return <PhotoLimitStep photo={photo} unsavedPhoto={unsavedPhoto} />;
        }
        return state.defect ? (
          <DefectStep
            defect={state.defect}
            analysis={state.analysis}
            unsavedPhoto={unsavedPhoto}
            onAdjustCrop={returnToCrop}
            onRetake={onRetake}
            onDiscard={requestDiscard}
          />
        ) : (
          <ResultStep
            state={state}
            unsavedPhoto={unsavedPhoto}
            onAnswerSize={answerSize}
            onAdjustCrop={returnToCrop}
            onRetake={onRetake}
            onDiscard={requestDiscard}
          />
        );
      case 'unreadable':
        return (
          <FailureStep
            messageGroup="unreadable"
            footer={
              <Button label={t('analysis.failures.unreadable.action')} onPress={requestDiscard} />
            }
          />
        );
      case 'unavailable':
      case 'failed':
        return (
          <FailureStep
            messageGroup={state.step}
            photo={photo}
            footer={
              <PhotoActions
                unsavedPhoto={unsavedPhoto}
                analyseLabel={t('common.retry')}
                onAnalyse={returnToCrop}
                onDiscard={requestDiscard}
              />
            }
          >
            <Card>
              <FirstAidRow getDraftId={sharePhoto} />
            </Card>
          </FailureStep>
        );
    }
  }

  return (
    <>
      <ControlLockContext value={isSaving}>{renderStep()}</ControlLockContext>
      <DiscardDialog
        guard={guard}
        messageGroup={hasUnsavedResult ? resultMessageGroup : 'camera.discard'}
      />
    </>
  );
}
