import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckInForm } from '@/components/checkIn/CheckInForm';
import { QueryScreen } from '@/components/states/QueryScreen';
import { useBiteSnapshot } from '@/lib/hooks/useJournalQueries';

export default function CheckInScreen(): ReactElement {
  const { t } = useTranslation();
  const { biteId, source } = useLocalSearchParams<{ biteId: string; source?: 'reminder' }>();
  const biteQuery = useBiteSnapshot(biteId);
  const title = t('checkIn.title');
  return (
    <QueryScreen title={title} query={biteQuery}>
      {(bite) => <CheckInForm title={title} bite={bite} fromReminder={source === 'reminder'} />}
    </QueryScreen>
  );
}
