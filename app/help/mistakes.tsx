import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedCard } from '@/components/firstAid/IllustratedCard';
import {
  HeatScene,
  JerkScene,
  OilScene,
  SqueezeScene,
} from '@/components/illustrations/firstAid/MistakeScenes';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

const MISTAKES = [
  { id: 'squeeze', Illustration: SqueezeScene },
  { id: 'oil', Illustration: OilScene },
  { id: 'heat', Illustration: HeatScene },
  { id: 'jerk', Illustration: JerkScene },
] as const;

export default function MistakesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('firstAid.mistakes.title')}>
      <Text>{t('firstAid.mistakes.introduction')}</Text>
      {MISTAKES.map(({ id, Illustration }) => (
        <IllustratedCard
          key={id}
          illustration={<Illustration description={t(`firstAid.mistakes.${id}.illustration`)} />}
          title={t(`firstAid.mistakes.${id}.title`)}
          text={t(`firstAid.mistakes.${id}.text`)}
        />
      ))}
    </Screen>
  );
}
