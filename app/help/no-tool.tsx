import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AftercareButton } from '@/components/firstAid/AftercareButton';
import { IllustratedCard } from '@/components/firstAid/IllustratedCard';
import { FingernailScene, ThreadScene } from '@/components/illustrations/firstAid/NoToolScenes';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export default function NoToolScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('firstAid.noTool.title')} footer={<AftercareButton removalMethod="fingers" />}>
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
