import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveToBiteButton } from '@/components/camera/SaveToBiteButton';
import type { UnsavedPhoto } from '@/components/camera/useUnsavedPhoto';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card, CardBody } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { PhotoDefect } from '@/lib/domain/classifier/photoDefect';
import type { DraftAnalysis } from '@/lib/domain/photo';

import { FirstAidRow } from './FirstAidRow';
import { ResultHeading } from './ResultHeading';
import { TickOrMoleRow } from './TickOrMoleRow';

interface DefectStepProps {
  defect: PhotoDefect;
  analysis: DraftAnalysis;
  unsavedPhoto: UnsavedPhoto;
  onAdjustCrop: () => void;
  onRetake: () => void;
  onDiscard: () => void;
}

/** The `uncertain` result of an unusable photo. It can still be attached, since the tick may be gone. */
export function DefectStep({
  defect,
  analysis,
  unsavedPhoto,
  onAdjustCrop,
  onRetake,
  onDiscard,
}: DefectStepProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <FieldError message={unsavedPhoto.hasSaveFailed ? t('analysis.attach.failed') : undefined} />
      <ButtonRow>
        <SaveToBiteButton
          variant="secondary"
          unsavedPhoto={unsavedPhoto}
          messageGroup="analysis.attach"
        />
        <Button
          label={t('analysis.unusable.retake')}
          isDisabled={unsavedPhoto.isSaving}
          onPress={onRetake}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen title={t('analysis.title')} footer={footer}>
      <ResultHeading analysis={analysis} title={t(`analysis.defects.${defect}.title`)} />
      <Notice
        tone="accent"
        icon="tip"
        title={t('analysis.unusable.tipTitle')}
        message={t(`analysis.defects.${defect}.tip`)}
      />
      <Card>
        <CardBody>
          <Text>{t('analysis.unusable.message')}</Text>
        </CardBody>
        <TickOrMoleRow />
        <FirstAidRow getDraftId={unsavedPhoto.sharePhoto} />
      </Card>
      <Card>
        <ListRow icon="crop" title={t('analysis.nextSteps.adjustCrop')} onPress={onAdjustCrop} />
        <ListRow isDestructive icon="delete" title={t('common.discard')} onPress={onDiscard} />
      </Card>
    </Screen>
  );
}
