import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GalleryButton } from '@/components/camera/GalleryButton';
import { AnalyseScene } from '@/components/illustrations/states/AnalyseScene';
import { BenefitList } from '@/components/ui/BenefitList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { DraftPhoto } from '@/lib/domain/photo';

interface SourceStepProps {
  onPick: (photo: DraftPhoto) => void;
  onOpenCamera: () => void;
}

export function SourceStep({ onPick, onOpenCamera }: SourceStepProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="camera"
        label={t('analysis.source.camera')}
        onPress={onOpenCamera}
      />
      <GalleryButton variant="primary" onPick={onPick} />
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
