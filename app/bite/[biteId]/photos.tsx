import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { QueryScreen } from '@/components/states/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { useBiteDetail } from '@/lib/hooks/useJournalQueries';

export default function PhotoViewerScreen(): ReactElement {
  const { t } = useTranslation();
  const { biteId, photoId } = useLocalSearchParams<{ biteId: string; photoId: string }>();
  const biteQuery = useBiteDetail(biteId);
  const title = t('photos.title');
  return (
    <QueryScreen title={title} query={biteQuery}>
      {(bite) => (
        <Screen title={title}>
          <PhotoViewer bite={bite} initialPhotoId={photoId} />
        </Screen>
      )}
    </QueryScreen>
  );
}
