import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

export function ZoomHint(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {t('photos.zoomHint')}
    </Text>
  );
}
