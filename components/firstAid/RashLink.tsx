import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpandingRashScene } from '@/components/illustrations/firstAid/RashScenes';

import { TopicCard } from './TopicCard';

export function RashLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <TopicCard
      Illustration={RashThumbnail}
      title={t('firstAid.rash.title')}
      summary={t('firstAid.rash.summary')}
      onPress={() => router.navigate('/help/rash')}
    />
  );
}

function RashThumbnail(): ReactElement {
  return <ExpandingRashScene skinTone="light" />;
}
