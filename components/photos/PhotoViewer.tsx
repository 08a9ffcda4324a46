import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordState } from '@/components/states/MissingRecordState';
import { Text } from '@/components/ui/Text';
import type { BiteDetail } from '@/lib/domain/entities';

import { DatedPhoto } from './DatedPhoto';
import { PhotoStrip } from './PhotoStrip';

interface PhotoViewerProps {
  bite: BiteDetail;
  initialPhotoId: string;
}

export function PhotoViewer({ bite, initialPhotoId }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const photo = bite.photos.find(({ id }) => id === photoId);
  if (!photo) {
    return <MissingRecordState />;
  }
  return (
    <>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('photos.zoomHint')}
      </Text>
      <DatedPhoto photo={photo} bittenAt={bite.bittenAt} />
      {bite.photos.length > 1 && (
        <PhotoStrip photos={bite.photos} selectedPhotoId={photoId} onSelect={setPhotoId} />
      )}
    </>
  );
}
