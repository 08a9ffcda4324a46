import { useState, type ReactElement } from 'react';

import { MissingRecordState } from '@/components/states/MissingRecordState';
import { Card } from '@/components/ui/Card';
import type { BiteDetail } from '@/lib/domain/entities';

import { DatedPhoto } from './DatedPhoto';
import { PhotoStrip } from './PhotoStrip';
import { ZoomHint } from './ZoomHint';

interface PhotoViewerProps {
  bite: BiteDetail;
  initialPhotoId: string;
}

export function PhotoViewer({ bite, initialPhotoId }: PhotoViewerProps): ReactElement {
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const photo = bite.photos.find(({ id }) => id === photoId);
  if (!photo) {
    return <MissingRecordState />;
  }
  return (
    <>
      <DatedPhoto photo={photo} bite={bite} />
      <ZoomHint />
      {bite.photos.length > 1 && (
        <Card>
          <PhotoStrip photos={bite.photos} selectedPhotoId={photoId} onSelect={setPhotoId} />
        </Card>
      )}
    </>
  );
}
