import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { updateSettings } from '@/lib/services/settings';

interface PrivacySectionProps {
  crashReportsOn: boolean;
}

export function PrivacySection({ crashReportsOn }: PrivacySectionProps): ReactElement {
  const { t } = useTranslation();
  const updateTask = useServiceMutation(updateSettings);
  return (
    <Section title={t('settings.privacySection')}>
      <Card>
        <SwitchRow
          icon="shield"
          title={t('settings.crashReports.title')}
          subtitle={t('settings.crashReports.subtitle')}
          value={crashReportsOn}
          onChange={(isOn) => updateTask.runTask({ crashReportsOn: isOn })}
        />
        <ListRow
          isDestructive
          icon="delete"
          title={t('settings.deleteAll.title')}
          onPress={() => router.navigate('/data/delete')}
        />
      </Card>
      <FieldError message={updateTask.error ? t('settings.saveFailed') : undefined} />
    </Section>
  );
}
