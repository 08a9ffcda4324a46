import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { isDraftPhoto, type DraftPhoto, type FormPhoto } from '@/lib/domain/photo';
import { useDraftStore } from '@/lib/hooks/useDrafts';
import { useGalleryPicker } from '@/lib/hooks/useGalleryPicker';
import { useOpenCamera } from '@/lib/hooks/useOpenCamera';
import { useValidationMessage } from '@/lib/hooks/useValidationMessage';
import { ImageRenderError } from '@/lib/services/imageFiles';

import { useRecordForm } from './RecordFormContext';
import { RemovablePhoto } from './RemovablePhoto';

interface PhotoValues {
  photos: FormPhoto[];
}

interface PhotoFieldProps {
  name: 'photos' | `bites.${string}.photos`;
  maxCount: number;
}

export function PhotoField({ name, maxCount }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { discardDraft } = useDraftStore();
  const { saveError } = useRecordForm();
  const { control, getValues } = useFormContext<
    PhotoValues & { bites: Record<string, PhotoValues> }
  >();
  const {
    field: { value: photos, onChange },
    fieldState,
  } = useController({ control, name });
  const validationMessage = useValidationMessage(fieldState.error);
  const galleryPicker = useGalleryPicker();
  const openCamera = useOpenCamera('form', (photo) => addPhotos([photo]));
  const remainingCount = maxCount - photos.length;

  function addPhotos(addedPhotos: DraftPhoto[]): void {
    onChange([...getValues(name), ...addedPhotos]);
  }

  function removePhoto(removedPhoto: FormPhoto): void {
    onChange(photos.filter((photo) => photo !== removedPhoto));
    if (isDraftPhoto(removedPhoto)) {
      discardDraft(removedPhoto);
    }
  }

  function getUnreadableMessage(): string | undefined {
    const unreadableUri = saveError instanceof ImageRenderError ? saveError.uri : null;
    const photoIndex = photos.findIndex(
      (photo) => isDraftPhoto(photo) && photo.uri === unreadableUri,
    );
    return photoIndex < 0 ? undefined : t('form.photoUnreadable', { number: photoIndex + 1 });
  }

  return (
    <>
      {photos.length === 0 ? (
        <Text variant="secondary" color="textSecondary">
          {t('photos.hint')}
        </Text>
      ) : (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <RemovablePhoto
              key={isDraftPhoto(photo) ? photo.uri : photo.id}
              photo={photo}
              photoNumber={index + 1}
              onRemove={() => removePhoto(photo)}
            />
          ))}
        </View>
      )}
      {remainingCount <= 0 && (
        <Text variant="secondary" color="textSecondary">
          {t('photos.limit', { maxCount })}
        </Text>
      )}
      <FieldError
        message={validationMessage ?? galleryPicker.errorMessage ?? getUnreadableMessage()}
      />
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon="camera"
          label={t('photos.camera')}
          isDisabled={remainingCount <= 0}
          onPress={openCamera}
        />
        <Button
          isCompact
          variant="secondary"
          icon="photos"
          label={t('photos.gallery')}
          isDisabled={remainingCount <= 0}
          onPress={() => galleryPicker.pickPhotos(remainingCount, addPhotos)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
