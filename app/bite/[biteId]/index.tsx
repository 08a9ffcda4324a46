import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BiteDetailView } from '@/components/biteDetail/BiteDetailView';
import { QueryScreen } from '@/components/states/QueryScreen';
import { useBiteDetail } from '@/lib/hooks/useJournalQueries';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { deleteBite } from '@/lib/services/bites';

export default function BiteDetailScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { biteId } = useLocalSearchParams<{ biteId: string }>();
  const biteQuery = useBiteDetail(biteId);
  const deleteTask = useServiceMutation((context) => deleteBite(context, biteId));
  // The screen is about to close, so the missing-record state must not appear.
  if (biteQuery.data === null && (deleteTask.isPending || deleteTask.isSuccess)) {
    return null;
  }
  return (
    <QueryScreen title={t('biteDetail.title')} query={biteQuery}>
      {(bite) => <BiteDetailView bite={bite} deleteTask={deleteTask} />}
    </QueryScreen>
  );
}
