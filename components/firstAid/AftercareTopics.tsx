import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DisinfectScene } from '@/components/illustrations/firstAid/AftercareScenes';
import { TickTestScene } from '@/components/illustrations/firstAid/QuestionScenes';
import { RemnantScene } from '@/components/illustrations/firstAid/RemnantScenes';

import { Columns } from './Columns';
import { TopicTile } from './TopicTile';

export function AftercareTopics(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TopicTile
        Illustration={DisinfectScene}
        title={t('firstAid.aftercare.title')}
        summary={t('firstAid.aftercare.summary')}
        onPress={() => router.navigate('/guide/aftercare')}
      />
      <Columns>
        <TopicTile
          Illustration={RemnantScene}
          title={t('firstAid.remnant.title')}
          summary={t('firstAid.remnant.summary')}
          onPress={() => router.navigate('/help/remnant')}
        />
        <TopicTile
          Illustration={TickTestScene}
          title={t('firstAid.questions.title')}
          summary={t('firstAid.questions.summary')}
          onPress={() => router.navigate('/help/questions')}
        />
      </Columns>
    </>
  );
}
