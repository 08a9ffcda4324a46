import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/firstAid/CallButton';
import { IllustratedCard } from '@/components/firstAid/IllustratedCard';
import { DiggingScene, RemnantScene } from '@/components/illustrations/firstAid/RemnantScenes';
import { TweezersLoosenScene } from '@/components/illustrations/firstAid/TweezersScenes';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

/** `?tick=removed` omits the advice for a tick that is still attached. */
export default function RemnantScreen(): ReactElement {
  const { t } = useTranslation();
  const { tick } = useLocalSearchParams<{ tick?: string }>();
  return (
    <Screen title={t('firstAid.remnant.title')}>
      {tick !== 'removed' && (
        <Section title={t('firstAid.remnant.stuckSection')}>
          <IllustratedCard
            illustration={
              <TweezersLoosenScene description={t('guides.steps.tweezersLoosen.illustration')} />
            }
            title={t('firstAid.remnant.stuck.title')}
            text={t('firstAid.remnant.stuck.text')}
          />
          <Notice
            tone="accent"
            icon="phone"
            title={t('firstAid.remnant.stillStuck.title')}
            message={t('firstAid.remnant.stillStuck.text')}
          >
            <CallButton service="outOfHours" variant="surface" />
          </Notice>
        </Section>
      )}
      <Section title={t('firstAid.remnant.partSection')}>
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
      </Section>
    </Screen>
  );
}
