import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DoctorScene } from '@/components/illustrations/firstAid/WarningSignScenes';

import { EmergencyCard } from './EmergencyCard';
import { RashLink } from './RashLink';
import { TopicCard } from './TopicCard';

export function WarningSignTopics(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TopicCard
        Illustration={DoctorScene}
        title={t('firstAid.doctor.title')}
        summary={t('firstAid.doctor.summary')}
        onPress={() => router.navigate('/help/doctor')}
      />
      <RashLink />
      <EmergencyCard />
    </>
  );
}
