import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedCard } from '@/components/firstAid/IllustratedCard';
import { FingernailScene, ThreadScene } from '@/components/illustrations/firstAid/NoToolScenes';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

function openAftercare(): void {
  router.navigate({
    pathname: '/guide/[guideId]',
    params: { guideId: 'aftercare', removalMethod: 'fingers' },
  });
}

export default function NoToolScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('firstAid.noTool.title')}
      footer={<Button label={t('guides.finishRemoval')} onPress={openAftercare} />}
    >
      <Text>{t('firstAid.noTool.introduction')}</Text>
      <IllustratedCard
        illustration={
          <FingernailScene description={t('firstAid.noTool.fingernails.illustration')} />
        }
        title={t('firstAid.noTool.fingernails.title')}
        text={t('firstAid.noTool.fingernails.text')}
        caution={t('guides.cautions.noSqueezing')}
      />
      <IllustratedCard
        illustration={<ThreadScene description={t('firstAid.noTool.thread.illustration')} />}
        title={t('firstAid.noTool.thread.title')}
        text={t('firstAid.noTool.thread.text')}
      />
    </Screen>
  );
}
