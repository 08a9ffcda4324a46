import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnsavedPhoto } from '@/components/camera/useUnsavedPhoto';
import { Card, CardBody } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getDisplayLabel, isTickLabel, type TickLabel } from '@/lib/domain/analysisResult';
import type { ResultState } from '@/lib/hooks/usePhotoAnalysis';
import { formatAnalysisLabel } from '@/lib/i18n/formatAnalysisResult';

import { ConfidenceMeter } from './ConfidenceMeter';
import { FirstAidRow } from './FirstAidRow';
import { ResultActions } from './ResultActions';
import { ResultHeading } from './ResultHeading';
import { SizeCard } from './SizeCard';
import { SizeQuestion } from './SizeQuestion';
import { TickOrMoleRow } from './TickOrMoleRow';

interface ResultStepProps {
  state: ResultState;
  unsavedPhoto: UnsavedPhoto;
  onAnswerSize: (answer: TickLabel | null) => void;
  onAdjustCrop: () => void;
  onRetake: () => void;
  onDiscard: () => void;
}

export function ResultStep({
  state: { modelResult, sizeAnswer, analysis },
  unsavedPhoto,
  onAnswerSize,
  onAdjustCrop,
  onRetake,
  onDiscard,
}: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  const modelLabel = getDisplayLabel(modelResult);
  const isTick = isTickLabel(modelResult.label);
  const firstAidRow = <FirstAidRow getDraftId={unsavedPhoto.sharePhoto} />;

  return (
    <Screen
      title={t('analysis.title')}
      footer={<ResultActions unsavedPhoto={unsavedPhoto} onDiscard={onDiscard} />}
    >
      <ResultHeading analysis={analysis} title={formatAnalysisLabel(t, analysis)} />
      <Card>
        <CardBody>
          <Text>{t(`analysis.insights.${modelLabel}`)}</Text>
        </CardBody>
        {isTick && firstAidRow}
        <ConfidenceMeter result={modelResult} />
      </Card>
      {modelLabel === 'unsized_tick' && (
        <SizeQuestion answer={sizeAnswer} onAnswer={onAnswerSize} />
      )}
      {modelLabel === 'engorged_tick' && <SizeCard />}
      <Card>
        <TickOrMoleRow />
        {!isTick && (
          <ListRow
            icon="invert"
            title={t('analysis.nextSteps.inspect')}
            subtitle={t('analysis.nextSteps.inspectHint')}
            onPress={onRetake}
          />
        )}
        <ListRow icon="crop" title={t('analysis.nextSteps.adjustCrop')} onPress={onAdjustCrop} />
        {!isTick && firstAidRow}
      </Card>
      <Notice title={t('analysis.limits.title')} message={t('analysis.limits.message')} />
    </Screen>
  );
}
