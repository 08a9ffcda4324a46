import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SummaryRow } from '@/components/form/SummaryRow';
import { Card } from '@/components/ui/Card';
import type { BiteFormValues } from '@/lib/domain/biteSchema';

import { BiteTimeFields } from './BiteTimeFields';
import { LocationRow } from './LocationRow';
import { RemovalFields } from './RemovalFields';
import { useDetailSummaries } from './useDetailSummaries';

export function DetailRows(): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState<BiteFormValues>();
  const { timeTitle, timeSummary, removalSummary, locationSummary } = useDetailSummaries();
  return (
    <Card>
      <SummaryRow title={timeTitle} summary={timeSummary} hasError={'bittenAt' in errors}>
        <BiteTimeFields />
      </SummaryRow>
      {removalSummary !== null && (
        <SummaryRow
          title={t('biteForm.removal')}
          summary={removalSummary}
          placeholder={t('biteForm.removalPlaceholder')}
          hasError={'removedAt' in errors}
        >
          <RemovalFields />
        </SummaryRow>
      )}
      <LocationRow summary={locationSummary} hasError={'placeText' in errors} />
    </Card>
  );
}
