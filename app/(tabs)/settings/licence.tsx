import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LicenceDetail } from '@/components/settings/LicenceDetail';
import { Screen } from '@/components/ui/Screen';
import { listLicensedWorks } from '@/lib/licences';

export default function LicenceScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useLocalSearchParams<{ name?: string }>();
  const work = listLicensedWorks().find((candidate) => candidate.name === name);
  if (!work) {
    return <Redirect href="/settings/licences" />;
  }
  return (
    <Screen
      title={
        work.purpose
          ? t(`about.licences.purposes.${work.purpose}.title`)
          : t('about.licences.libraryTitle')
      }
    >
      <LicenceDetail work={work} />
    </Screen>
  );
}
