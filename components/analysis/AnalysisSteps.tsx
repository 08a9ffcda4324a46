import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoActions } from '@/components/camera/PhotoActions';
import { Button } from '@/components/ui/Button';
import type { DraftPhoto } from '@/lib/domain/photo';
import { usePhotoAnalysis } from '@/lib/hooks/usePhotoAnalysis';

import { CropStep } from './CropStep';
import { FailureStep } from './FailureStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';

interface AnalysisStepsProps {
  photo: DraftPhoto;
  onRetake: () => void;
  onDiscard: () => void;
}

export function AnalysisSteps({ photo, onRetake, onDiscard }: AnalysisStepsProps): ReactElement {
  const { t } = useTranslation();
  const { state, analyseSelection, returnToCrop } = usePhotoAnalysis(photo.uri);

  switch (state.step) {
    case 'crop':
      return (
        <CropStep
          preview={state.preview}
          initialTransform={state.selection?.transform}
          onConfirm={analyseSelection}
          onDiscard={onDiscard}
        />
      );
    case 'progress':
      return <ProgressStep crop={state.crop} progress={state.progress} />;
    case 'result':
      return (
        <ResultStep
          analysis={state.analysis}
          onAdjustCrop={returnToCrop}
          onRetake={onRetake}
          onDiscard={onDiscard}
        />
      );
    case 'unreadable':
      return (
        <FailureStep messageGroup="unreadable">
          <Button label={t('analysis.failures.unreadable.action')} onPress={onDiscard} />
        </FailureStep>
      );
    case 'unavailable':
    case 'failed':
      return (
        <FailureStep messageGroup={state.step} photo={photo}>
          <PhotoActions
            photo={photo}
            analyseLabel={t('common.retry')}
            onAnalyse={returnToCrop}
            onDiscard={onDiscard}
          />
        </FailureStep>
      );
  }
}
