import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TickIntactChoice } from '@/components/form/TickIntactChoice';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { TextButton } from '@/components/ui/TextButton';
import { RADIUS } from '@/constants/layout';
import { useFormatters } from '@/lib/hooks/useFormatters';
import type { GuideAnswers } from '@/lib/hooks/useGuideAnswers';

import { AnswerRow } from './AnswerRow';

export interface StepAnswerProps {
  answers: GuideAnswers;
}

export function TickIntactAnswer({ answers }: StepAnswerProps): ReactElement {
  return <TickIntactChoice value={answers.values.tickIntact} onChange={answers.setTickIntact} />;
}

export function SitePhotoAnswer({ answers }: StepAnswerProps): ReactElement {
  const { t } = useTranslation();
  if (answers.sitePhoto === null) {
    return (
      <Button
        variant="secondary"
        icon="camera"
        label={t('guides.answers.takePhoto')}
        onPress={answers.takeSitePhoto}
      />
    );
  }
  return (
    <AnswerRow
      picture={<PhotoImage photo={answers.sitePhoto} style={styles.photo} />}
      title={t('guides.answers.photoTaken')}
      action={
        <TextButton
          label={t('common.delete')}
          accessibilityLabel={t('guides.answers.deletePhoto')}
          onPress={answers.removeSitePhoto}
        />
      }
    />
  );
}

/** The stated removal with the other answers. Empty until the user has stated one. */
export function RemovalAnswer({ answers }: StepAnswerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { removedAt, removalMethod = 'unknown', tickIntact = null, photos = [] } = answers.values;
  if (!removedAt) {
    return null;
  }
  const details = [
    removalMethod !== 'unknown' && t(`terms.removalMethods.${removalMethod}`),
    tickIntact !== null && t(tickIntact ? 'biteForm.whole' : 'biteForm.notWhole'),
    photos.length > 0 && t('guides.answers.photoCount', { count: photos.length }),
  ];
  return (
    <AnswerRow
      picture={<Icon name="checkCircleFilled" size={22} />}
      title={t('guides.answers.removedAt', { time: formatTime(removedAt) })}
      subtitle={details.filter(Boolean).join('\u00a0· ')}
      action={
        <TextButton
          label={t('guides.answers.undo')}
          accessibilityLabel={t('guides.answers.undoRemoval')}
          onPress={answers.undoRemoval}
        />
      }
    />
  );
}

/** Also lets a user who swiped past "The tick is out" state the removal. */
export function FinalRemovalAnswer({ answers }: StepAnswerProps): ReactElement {
  const { t } = useTranslation();
  return answers.values.removedAt ? (
    <RemovalAnswer answers={answers} />
  ) : (
    <Button
      variant="secondary"
      icon="clock"
      label={t('guides.answers.confirmRemoval')}
      onPress={answers.confirmRemoval}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 48, height: 48, borderRadius: RADIUS.small },
});
