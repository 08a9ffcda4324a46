import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIdentity } from '@/components/settings/AppIdentity';
import { Card } from '@/components/ui/Card';
import { InfoCard } from '@/components/ui/InfoCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { DATASET_YEAR } from '@/lib/domain/risk/districts';

const DISCLAIMER_TOPICS = [
  { icon: 'info', name: 'limits' },
  { icon: 'doctor', name: 'help' },
] as const;

const PRIVACY_TOPICS = [
  { icon: 'device', name: 'local' },
  { icon: 'offline', name: 'cloud' },
  { icon: 'locate', name: 'location' },
  { icon: 'share', name: 'sharing' },
] as const;

const DATA_SOURCES = [
  { icon: 'pin', name: 'riskAreas' },
  { icon: 'map', name: 'boundaries' },
  { icon: 'search', name: 'places' },
  { icon: 'scan', name: 'model' },
] as const;

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')}>
      <AppIdentity />
      <InfoCard
        rows={DISCLAIMER_TOPICS.map(({ icon, name }) => ({
          icon,
          title: t(`about.disclaimer.${name}.title`),
          text: t(`about.disclaimer.${name}.text`),
        }))}
      />
      <Section title={t('settings.privacySection')}>
        <InfoCard
          rows={PRIVACY_TOPICS.map(({ icon, name }) => ({
            icon,
            title: t(`about.privacy.${name}.title`),
            text: t(`about.privacy.${name}.text`),
          }))}
        />
      </Section>
      <Section title={t('about.sourcesSection')}>
        <InfoCard
          rows={DATA_SOURCES.map(({ icon, name }) => ({
            icon,
            title: t(`about.sources.${name}.title`),
            text: t(`about.sources.${name}.text`, { year: DATASET_YEAR }),
          }))}
        />
        <Card>
          <ListRow
            icon="sources"
            title={t('about.sources.medical.title')}
            subtitle={t('about.sources.medical.text')}
            onPress={() => router.navigate('/help/sources')}
          />
          <ListRow
            icon="document"
            title={t('about.licences.title')}
            subtitle={t('about.licences.subtitle')}
            onPress={() => router.navigate('/settings/licences')}
          />
        </Card>
      </Section>
    </Screen>
  );
}
