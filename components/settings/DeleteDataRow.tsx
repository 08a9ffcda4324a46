import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

export function DeleteDataRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      isDestructive
      icon="delete"
      title={t('settings.deleteAll.title')}
      onPress={() => router.navigate('/data/delete')}
    />
  );
}
