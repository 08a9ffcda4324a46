import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoComparison } from '@/components/photos/PhotoComparison';
import { QueryScreen } from '@/components/states/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { useBiteDetail } from '@/lib/hooks/useJournalQueries';

export default function PhotoComparisonScreen(): ReactElement {
  const { t } = useTranslation();
  const { biteId } = useLocalSearchParams<{ biteId: string }>();
  const biteQuery = useBiteDetail(biteId);
  const title = t('photos.compareTitle');
  return (
    <QueryScreen title={title} query={biteQuery}>
      {(bite) => (
        <Screen title={title}>
          <PhotoComparison bite={bite} />
        </Screen>
      )}
    </QueryScreen>
  );
}
