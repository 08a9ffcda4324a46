import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BenefitList } from '@/components/ui/BenefitList';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';

export function ReportContents(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('report.export.contents.title')}>
      <BenefitList
        benefits={[
          { icon: 'document', text: t('report.export.contents.summary') },
          { icon: 'list', text: t('report.export.contents.checkIns') },
          { icon: 'photos', text: t('report.export.contents.photos') },
        ]}
      />
      <Notice icon="lock" message={t('report.export.privacy')} />
    </Section>
  );
}
