import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardHeader } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';

export function AnalysisCardHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <CardHeader
      icon="scan"
      title={t('analysis.attached.title')}
      accessory={<Pill label={t('analysis.disclaimer')} />}
    />
  );
}
