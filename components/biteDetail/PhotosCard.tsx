import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Card, CardHeader } from '@/components/ui/Card';
import { TextButton } from '@/components/ui/TextButton';
import type { BiteDetail } from '@/lib/domain/entities';

interface PhotosCardProps {
  bite: BiteDetail;
}

export function PhotosCard({ bite: { id: biteId, photos } }: PhotosCardProps): ReactElement {
  const { t } = useTranslation();

  function openComparison(): void {
    router.navigate({ pathname: '/bite/[biteId]/compare', params: { biteId } });
  }

  function openPhoto(photoId: string): void {
    router.navigate({ pathname: '/bite/[biteId]/photos', params: { biteId, photoId } });
  }

  return (
    <Card>
      <CardHeader
        icon="photos"
        title={t('photos.title')}
        accessory={
          photos.length > 1 && <TextButton label={t('photos.compare')} onPress={openComparison} />
        }
      />
      <PhotoStrip photos={photos} thumbnailSize={88} onSelect={openPhoto} />
    </Card>
  );
}
