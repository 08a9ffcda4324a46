import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyExportView } from '@/components/export/EmptyExportView';
import { ExportView } from '@/components/export/ExportView';
import { QueryScreen } from '@/components/states/QueryScreen';
import { findMostUrgentBite } from '@/lib/domain/level';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import { useBiteSummaries } from '@/lib/hooks/useJournalQueries';

export default function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const bitesQuery = useBiteSummaries();
  return (
    <QueryScreen title={t('report.export.title')} query={bitesQuery}>
      {(bites) => {
        const defaultBite = findMostUrgentBite(bites, now);
        return defaultBite ? (
          <ExportView bites={bites} defaultBite={defaultBite} />
        ) : (
          <EmptyExportView />
        );
      }}
    </QueryScreen>
  );
}
