import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnsavedPhoto } from '@/components/camera/useUnsavedPhoto';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { needsReinspection } from '@/lib/domain/analysisResult';
import type { DraftAnalysis } from '@/lib/domain/photo';

import { FirstAidRow } from './FirstAidRow';
import { ResultActions } from './ResultActions';
import { ResultSummary } from './ResultSummary';
import { SizeCard } from './SizeCard';

interface ResultStepProps {
  analysis: DraftAnalysis;
  unsavedPhoto: UnsavedPhoto;
  onAdjustCrop: () => void;
  onRetake: () => void;
  onDiscard: () => void;
}

export function ResultStep({
  analysis,
  unsavedPhoto,
  onAdjustCrop,
  onRetake,
  onDiscard,
}: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('analysis.title')}
      footer={<ResultActions unsavedPhoto={unsavedPhoto} onDiscard={onDiscard} />}
    >
      <ResultSummary analysis={analysis} />
      <Card>
        <FirstAidRow getDraftId={unsavedPhoto.sharePhoto} />
        {needsReinspection(analysis.label) && (
          <ListRow
            icon="invert"
            title={t('analysis.nextSteps.inspect')}
            subtitle={t('analysis.nextSteps.inspectHint')}
            onPress={onRetake}
          />
        )}
        <ListRow icon="crop" title={t('analysis.nextSteps.adjustCrop')} onPress={onAdjustCrop} />
      </Card>
      {analysis.label !== 'not_tick' && <SizeCard />}
      <Notice title={t('analysis.limits.title')} message={t('analysis.limits.message')} />
    </Screen>
  );
}
