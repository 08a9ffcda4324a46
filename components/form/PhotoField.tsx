import { router } from 'expo-router';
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
import { useReceivedDraft } from '@/lib/hooks/useDraftTransferStore';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useGalleryPicker } from '@/lib/hooks/useGalleryPicker';
import { useValidationMessage } from '@/lib/hooks/useValidationMessage';
import { deleteDraftFiles } from '@/lib/services/imageFiles';

import { RemovablePhoto } from './RemovablePhoto';

interface PhotoFieldProps {
  maxCount: number;
}

export function PhotoField({ maxCount }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { control, getValues } = useFormContext<{ photos: FormPhoto[] }>();
  const {
    field: { value: photos, onChange },
    fieldState,
  } = useController({ control, name: 'photos' });
  const validationMessage = useValidationMessage(fieldState.error);
  const galleryPicker = useGalleryPicker();
  const remainingCount = maxCount - photos.length;

  function addPhotos(addedPhotos: DraftPhoto[]): void {
    onChange([...getValues('photos'), ...addedPhotos]);
  }

  function removePhoto(photoIndex: number): void {
    onChange(photos.filter((_, index) => index !== photoIndex));
    void deleteDraftFiles(
      dependencies,
      photos.slice(photoIndex, photoIndex + 1).filter(isDraftPhoto),
    );
  }

  useReceivedDraft('capturedPhoto', (photo) => addPhotos([photo]));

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
                onRemove={() => removePhoto(index)}
              />
            ))}
          </View>
        )}
        <FieldError message={validationMessage ?? galleryPicker.errorMessage} />
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            icon="camera"
            label={t('photos.camera')}
            isDisabled={remainingCount <= 0}
            onPress={() => router.navigate({ pathname: '/camera', params: { purpose: 'form' } })}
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
