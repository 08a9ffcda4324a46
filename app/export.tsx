import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyExportView } from '@/components/export/EmptyExportView';
import { ExportView } from '@/components/export/ExportView';
import { QueryScreen } from '@/components/states/QueryScreen';
import { findMostUrgentBite } from '@/lib/domain/level';
import { getAdviceBiteId } from '@/lib/domain/openAdvice';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import { useServiceQuery } from '@/lib/hooks/useServiceQuery';
import { loadJournalOverview } from '@/lib/services/followUp';

export default function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const query = useServiceQuery(['journalOverview'], loadJournalOverview);
  return (
    <QueryScreen title={t('report.export.title')} query={query}>
      {({ bites, personAdvice: [advice] }) => {
        const adviceBiteId = advice && getAdviceBiteId(advice);
        const defaultBite =
          bites.find(({ id }) => id === adviceBiteId) ?? findMostUrgentBite(bites, now);
        return defaultBite ? (
          <ExportView bites={bites} defaultBite={defaultBite} />
        ) : (
          <EmptyExportView />
        );
      }}
    </QueryScreen>
  );
}
