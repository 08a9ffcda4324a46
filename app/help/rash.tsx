import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/firstAid/CallButton';
import { RashActions } from '@/components/firstAid/RashActions';
import { RashComparison } from '@/components/firstAid/RashComparison';
import { RashFacts } from '@/components/firstAid/RashFacts';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

/** `?source=checkIn` omits the actions, because a check-in form is already open below this page. */
export default function RashScreen(): ReactElement {
  const { t } = useTranslation();
  const { source } = useLocalSearchParams<{ source?: string }>();
  return (
    <Screen title={t('firstAid.rash.title')} footer={source !== 'checkIn' && <RashActions />}>
      <RashComparison />
      <Notice
        tone="accent"
        icon="doctor"
        title={t('firstAid.rash.advice.title')}
        message={t('firstAid.rash.advice.text')}
      >
        <CallButton service="outOfHours" variant="surface" />
      </Notice>
      <Section title={t('firstAid.rash.factsSection')}>
        <RashFacts />
      </Section>
    </Screen>
  );
}
