import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { RiskLocationField } from '@/components/risk/RiskLocationField';
import { Card, CardBody, CardHeader } from '@/components/ui/Card';

export function LocationFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader icon="pin" title={t('biteForm.where')} />
      <CardBody>
        <FormTextField
          name="placeText"
          label={t('biteForm.placeText')}
          placeholder={t('biteForm.placeTextPlaceholder')}
        />
        <RiskLocationField />
      </CardBody>
    </Card>
  );
}
