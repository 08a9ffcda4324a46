import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AftercareButton } from '@/components/firstAid/AftercareButton';
import { CallButton } from '@/components/firstAid/CallButton';
import { IllustratedCard } from '@/components/firstAid/IllustratedCard';
import { TweezersLoosenScene } from '@/components/illustrations/firstAid/TweezersScenes';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { getRemovalMethod } from '@/lib/domain/guides';

export default function StuckScreen(): ReactElement {
  const { t } = useTranslation();
  const { toolId } = useLocalSearchParams<{ toolId?: string }>();
  return (
    <Screen
      title={t('firstAid.stuck.title')}
      footer={<AftercareButton removalMethod={getRemovalMethod(toolId)} />}
    >
      <IllustratedCard
        illustration={
          <TweezersLoosenScene description={t('guides.steps.tweezersLoosen.illustration')} />
        }
        title={t('firstAid.stuck.retry.title')}
        text={t('firstAid.stuck.retry.text')}
        caution={t('guides.cautions.noJerking')}
      />
      <Notice
        tone="accent"
        icon="phone"
        title={t('firstAid.stuck.stillStuck.title')}
        message={t('firstAid.stuck.stillStuck.text')}
      >
        <CallButton service="outOfHours" variant="surface" />
      </Notice>
    </Screen>
  );
}
