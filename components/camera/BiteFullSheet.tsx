import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MAX_BITE_PHOTO_COUNT } from '@/lib/domain/limits';

interface BiteFullSheetProps {
  isVisible: boolean;
  onAddCheckIn: () => void;
  onClose: () => void;
}

export function BiteFullSheet({
  isVisible,
  onAddCheckIn,
  onClose,
}: BiteFullSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={onClose}>
      <IconTile icon="photos" size={52} />
      <Text role="heading" variant="heading">
        {t('camera.biteFull.title', { maxCount: MAX_BITE_PHOTO_COUNT })}
      </Text>
      <Text color="textSecondary">{t('camera.biteFull.message')}</Text>
      <Button label={t('camera.biteFull.addCheckIn')} onPress={onAddCheckIn} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
