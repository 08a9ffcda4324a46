import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card, CardBody, CardHeader } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Pill } from '@/components/ui/Pill';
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

interface PhotoFieldProps {
  maxCount: number;
}

export function PhotoField({ maxCount }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { discardDraft } = useDraftStore();
  const { saveError } = useRecordForm();
  const { control, getValues } = useFormContext<{ photos: FormPhoto[] }>();
  const {
    field: { value: photos, onChange },
    fieldState,
  } = useController({ control, name: 'photos' });
  const validationMessage = useValidationMessage(fieldState.error);
  const galleryPicker = useGalleryPicker();
  const openCamera = useOpenCamera('form', (photo) => addPhotos([photo]));
  const remainingCount = maxCount - photos.length;

  function addPhotos(addedPhotos: DraftPhoto[]): void {
    onChange([...getValues('photos'), ...addedPhotos]);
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
    <Card>
      <CardHeader
        icon="photos"
        title={t('photos.title')}
        accessory={<Pill label={t('photos.count', { photoCount: photos.length, maxCount })} />}
      />
      <CardBody>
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
      </CardBody>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
