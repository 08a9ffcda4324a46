import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LicenceList } from '@/components/settings/LicenceList';
import { listLicensedWorks } from '@/lib/licences';

export default function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('about.licences.title') }} />
      <LicenceList
        works={listLicensedWorks()}
        onSelect={({ name }) =>
          router.navigate({ pathname: '/settings/licence', params: { name } })
        }
      />
    </>
  );
}
