import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoCheckInsScene } from '@/components/illustrations/states/NoCheckInsScene';
import { CareAdvice, EmergencyAdvice } from '@/components/level/CareAdvice';
import { MissingRecordState } from '@/components/states/MissingRecordState';
import { ReadErrorState } from '@/components/states/ReadErrorState';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { listRashMeasurements } from '@/lib/domain/symptomHistory';
import { useBiteDetail } from '@/lib/hooks/useJournalQueries';

import { GridLegend } from './GridLegend';
import { RashChart } from './RashChart';
import { SymptomGrid } from './SymptomGrid';

interface SymptomOverviewProps {
  biteId: string;
}

export function SymptomOverview({ biteId }: SymptomOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { data: bite, error, isPending } = useBiteDetail(biteId);
  if (isPending) {
    return <LoadingState />;
  }
  if (error) {
    return <ReadErrorState error={error} />;
  }
  if (!bite) {
    return <MissingRecordState />;
  }
  if (bite.checkIns.length === 0) {
    return (
      <EmptyState
        illustration={<NoCheckInsScene />}
        title={t('overview.empty.title')}
        message={t('overview.empty.message')}
      >
        <Button
          label={t('biteDetail.addCheckIn')}
          onPress={() =>
            router.navigate({ pathname: '/bite/[biteId]/check-in', params: { biteId } })
          }
        />
      </EmptyState>
    );
  }

  const measurements = listRashMeasurements(bite.checkIns);
  return (
    <>
      <CareAdvice bite={bite} />
      <Card>
        <SymptomGrid checkIns={bite.checkIns} />
        <GridLegend />
      </Card>
      {measurements.length > 0 && <RashChart measurements={measurements} />}
      <EmergencyAdvice bite={bite} />
    </>
  );
}
