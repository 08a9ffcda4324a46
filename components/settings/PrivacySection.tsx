import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { updateSettings } from '@/lib/services/settings';

import { DeleteDataRow } from './DeleteDataRow';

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
        <DeleteDataRow />
      </Card>
      <FieldError message={updateTask.error ? t('settings.saveFailed') : undefined} />
    </Section>
  );
}
