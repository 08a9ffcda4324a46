import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnsavedPhoto } from '@/components/camera/useUnsavedPhoto';
import { Button } from '@/components/ui/Button';
import type { DraftPhoto } from '@/lib/domain/photo';

import { FailureStep } from './FailureStep';

interface PhotoLimitStepProps {
  photo: DraftPhoto;
  unsavedPhoto: UnsavedPhoto;
}

/** The bite has received the result, but has no room for the whole photo. */
export function PhotoLimitStep({
  photo,
  unsavedPhoto: { guard, openNewCheckIn, openSelectedBite },
}: PhotoLimitStepProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        isCompact
        variant="secondary"
        label={t('analysis.failures.photoLimitReached.skip')}
        onPress={() => guard.confirmDiscard(openSelectedBite)}
      />
      <Button label={t('camera.photoLimitReached.addCheckIn')} onPress={openNewCheckIn} />
    </>
  );
  return <FailureStep messageGroup="photoLimitReached" photo={photo} footer={footer} />;
}
