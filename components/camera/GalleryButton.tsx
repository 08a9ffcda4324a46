import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import type { DraftPhoto } from '@/lib/domain/photo';
import { useGalleryPicker } from '@/lib/hooks/useGalleryPicker';

interface GalleryButtonProps {
  variant: 'primary' | 'secondary';
  onPick: (photo: DraftPhoto) => void;
}

/** Picks one photo, and shows the cause when that fails. */
export function GalleryButton({ variant, onPick }: GalleryButtonProps): ReactElement {
  const { t } = useTranslation();
  const { pickPhotos, errorMessage } = useGalleryPicker();

  function pickPhoto(): void {
    pickPhotos(1, ([photo]) => {
      if (photo) {
        onPick(photo);
      }
    });
  }

  return (
    <>
      <FieldError message={errorMessage} />
      <Button
        variant={variant}
        isCompact={variant === 'secondary'}
        icon="photos"
        label={t('analysis.source.gallery')}
        onPress={pickPhoto}
      />
    </>
  );
}
