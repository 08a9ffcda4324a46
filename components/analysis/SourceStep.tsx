import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalyseScene } from '@/components/illustrations/states/AnalyseScene';
import { BenefitList } from '@/components/ui/BenefitList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { Screen } from '@/components/ui/Screen';
import type { DraftPhoto } from '@/lib/domain/photo';
import { useGalleryPicker } from '@/lib/hooks/useGalleryPicker';

interface SourceStepProps {
  onPick: (photo: DraftPhoto) => void;
  onOpenCamera: () => void;
}

export function SourceStep({ onPick, onOpenCamera }: SourceStepProps): ReactElement {
  const { t } = useTranslation();
  const galleryPicker = useGalleryPicker();

  function pickPhoto(): void {
    galleryPicker.pickPhotos(1, ([photo]) => {
      if (photo) {
        onPick(photo);
      }
    });
  }

  const footer = (
    <>
      <FieldError message={galleryPicker.errorMessage} />
      <Button
        isCompact
        variant="secondary"
        icon="camera"
        label={t('analysis.source.camera')}
        onPress={onOpenCamera}
      />
      <Button icon="photos" label={t('analysis.source.gallery')} onPress={pickPhoto} />
    </>
  );
  return (
    <Screen title={t('analysis.title')} footer={footer}>
      <EmptyState
        illustration={<AnalyseScene />}
        title={t('analysis.source.title')}
        message={t('analysis.source.message')}
      >
        <BenefitList
          benefits={[
            { icon: 'info', text: t('analysis.source.limits') },
            { icon: 'crop', text: t('analysis.source.crop') },
            { icon: 'lock', text: t('analysis.source.privacy') },
          ]}
        />
      </EmptyState>
    </Screen>
  );
}
