import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedCard } from '@/components/firstAid/IllustratedCard';
import { DiggingScene, RemnantScene } from '@/components/illustrations/firstAid/RemnantScenes';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';

export default function RemnantScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('firstAid.remnant.title')}>
      <IllustratedCard
        illustration={<RemnantScene description={t('firstAid.remnant.dot.illustration')} />}
        title={t('firstAid.remnant.dot.title')}
        text={t('firstAid.remnant.dot.text')}
      />
      <IllustratedCard
        illustration={<DiggingScene description={t('firstAid.remnant.digging.illustration')} />}
        title={t('firstAid.remnant.digging.title')}
        text={t('firstAid.remnant.digging.text')}
      />
      <Notice tone="accent" icon="doctor" message={t('firstAid.remnant.inflammation')} />
    </Screen>
  );
}
