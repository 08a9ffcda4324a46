import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonForm } from '@/components/people/PersonForm';
import { QueryScreen } from '@/components/states/QueryScreen';
import { useServiceSnapshot } from '@/lib/hooks/useServiceQuery';
import { loadPersonProfile } from '@/lib/services/personProfiles';

export default function PersonScreen(): ReactElement {
  const { t } = useTranslation();
  const { personId } = useLocalSearchParams<{ personId: string }>();
  const profileQuery = useServiceSnapshot(['personProfile', personId], (context) =>
    loadPersonProfile(context, personId),
  );
  return (
    <QueryScreen title={t('people.person')} query={profileQuery}>
      {(profile) => <PersonForm profile={profile} />}
    </QueryScreen>
  );
}
