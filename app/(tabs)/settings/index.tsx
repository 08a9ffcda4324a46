import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JournalSection } from '@/components/settings/JournalSection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { RecoverySection } from '@/components/settings/RecoverySection';
import { ReminderSection } from '@/components/settings/ReminderSection';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Section } from '@/components/ui/Section';
import { TabScreen } from '@/components/ui/TabScreen';
import { useSettings } from '@/lib/hooks/useSettingsQueries';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSettings();
  return (
    <TabScreen title={t('common.tabs.settings')} subtitle={t('settings.subtitle')}>
      {query.isPending && <LoadingState />}
      {query.isError && <RecoverySection error={query.error} />}
      {query.isSuccess && (
        <>
          <ReminderSection settings={query.data} />
          <JournalSection defaultPersonName={query.data.defaultPersonName} />
          <PrivacySection crashReportsOn={query.data.crashReportsOn} />
        </>
      )}
      <Section title={t('common.appName')}>
        <Card>
          <ListRow
            icon="info"
            title={t('about.title')}
            subtitle={t('about.subtitle')}
            onPress={() => router.navigate('/settings/about')}
          />
        </Card>
      </Section>
    </TabScreen>
  );
}
