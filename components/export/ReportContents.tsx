import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';

export function ReportContents(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('report.export.contents.title')}>
      <Card>
        <ListRow icon="document" title={t('report.export.contents.summary')} />
        <ListRow icon="list" title={t('report.export.contents.checkIns')} />
        <ListRow icon="photos" title={t('report.export.contents.photos')} />
      </Card>
      <Notice
        icon="lock"
        title={t('report.export.privacy.title')}
        message={t('report.export.privacy.message')}
      />
    </Section>
  );
}
