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
    <Screen title={t('firstAid.noTool.title')}>
      <Text>{t('firstAid.noTool.introduction')}</Text>
      <IllustratedCard
        illustration={
          <FingernailScene description={t('firstAid.noTool.fingernails.illustration')} />
        }
        title={t('firstAid.noTool.fingernails.title')}
        text={t('firstAid.noTool.fingernails.text')}
        caution={t('guides.cautions.noSqueezing')}
        action={
          <AftercareButton
            removalMethod="fingers"
            label={t('firstAid.noTool.fingernails.finish')}
          />
        }
      />
      <IllustratedCard
        illustration={<ThreadScene description={t('firstAid.noTool.thread.illustration')} />}
        title={t('firstAid.noTool.thread.title')}
        text={t('firstAid.noTool.thread.text')}
        action={
          <AftercareButton removalMethod="thread" label={t('firstAid.noTool.thread.finish')} />
        }
      />
    </Screen>
  );
}
