import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { needsReinspection } from '@/lib/domain/analysisResult';
import type { DraftAnalysis } from '@/lib/domain/photo';
import { useOpenTab } from '@/lib/hooks/useOpenTab';

import { ResultActions } from './ResultActions';
import { ResultSummary } from './ResultSummary';
import { SizeCard } from './SizeCard';

interface ResultStepProps {
  analysis: DraftAnalysis;
  onAdjustCrop: () => void;
  onRetake: () => void;
  onDiscard: () => void;
}

export function ResultStep({
  analysis,
  onAdjustCrop,
  onRetake,
  onDiscard,
}: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Screen
      title={t('analysis.title')}
      footer={<ResultActions analysis={analysis} onDiscard={onDiscard} />}
    >
      <ResultSummary analysis={analysis} />
      <Card>
        <ListRow
          icon="firstAid"
          title={t('states.openFirstAid')}
          subtitle={t('analysis.nextSteps.firstAidHint')}
          onPress={() => openTab('/first-aid')}
        />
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
