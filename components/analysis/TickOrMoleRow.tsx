import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

export function TickOrMoleRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="search"
      title={t('firstAid.tickOrMole.title')}
      subtitle={t('firstAid.tickOrMole.summary')}
      onPress={() => router.navigate('/help/tick-or-mole')}
    />
  );
}
