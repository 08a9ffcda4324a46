import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LicenceCard } from '@/components/settings/LicenceCard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LICENCES } from '@/constants/licences';

export default function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.licences.title')}>
      <Text color="textSecondary">{t('about.licences.introduction')}</Text>
      {LICENCES.map((licence) => (
        <LicenceCard key={licence.name} licence={licence} />
      ))}
    </Screen>
  );
}
