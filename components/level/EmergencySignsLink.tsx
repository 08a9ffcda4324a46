import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/TextButton';

export function EmergencySignsLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextButton
      label={t('advice.emergencySigns')}
      onPress={() => router.navigate('/help/doctor')}
    />
  );
}
