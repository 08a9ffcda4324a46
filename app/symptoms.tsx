import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BitePicker } from '@/components/journal/BitePicker';
import { NoBitesState } from '@/components/states/NoBitesState';
import { QueryScreen } from '@/components/states/QueryScreen';
import { SymptomOverview } from '@/components/symptoms/SymptomOverview';
import { Screen } from '@/components/ui/Screen';
import type { BiteSummary } from '@/lib/domain/entities';
import { findMostUrgentBite } from '@/lib/domain/level';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import { useBiteSummaries } from '@/lib/hooks/useJournalQueries';

export default function SymptomOverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { biteId } = useLocalSearchParams<{ biteId?: string }>();
  const now = useCurrentTime();
  const bitesQuery = useBiteSummaries();

  function renderContent(bites: BiteSummary[]): ReactElement {
    const selectedBite = bites.find(({ id }) => id === biteId) ?? findMostUrgentBite(bites, now);
    if (!selectedBite) {
      return <NoBitesState />;
    }
    return (
      <>
        <BitePicker
          bites={bites}
          selectedBite={selectedBite}
          onSelect={(selectedId) => router.setParams({ biteId: selectedId })}
        />
        <SymptomOverview biteId={selectedBite.id} />
      </>
    );
  }

  return (
    <QueryScreen title={t('overview.title')} query={bitesQuery}>
      {(bites) => <Screen title={t('overview.title')}>{renderContent(bites)}</Screen>}
    </QueryScreen>
  );
}
