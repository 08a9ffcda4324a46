import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, CardBody, CardHeader } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import type { BiteFormValues } from '@/lib/domain/biteSchema';
import { REMOVAL_METHODS } from '@/lib/domain/entities';

export function RemovalFields(): ReactElement {
  const { t } = useTranslation();
  const { field: methodField } = useController<BiteFormValues, 'removalMethod'>({
    name: 'removalMethod',
  });
  const { field: intactField } = useController<BiteFormValues, 'tickIntact'>({
    name: 'tickIntact',
  });
  return (
    <Card>
      <CardHeader icon="firstAid" title={t('biteForm.removal')} />
      <CardBody>
        <Text variant="secondaryStrong">{t('biteForm.removalMethod')}</Text>
        <ChipGroup
          label={t('biteForm.removalMethod')}
          options={REMOVAL_METHODS.map((method) => ({
            value: method,
            label: t(`terms.removalMethods.${method}`),
          }))}
          value={methodField.value}
          onChange={methodField.onChange}
        />
      </CardBody>
      <CardBody>
        <Text variant="secondaryStrong">{t('biteForm.tickIntact')}</Text>
        <ChipGroup
          variant="segments"
          label={t('biteForm.tickIntact')}
          options={[
            { value: true, label: t('biteForm.yes') },
            { value: false, label: t('biteForm.no') },
            { value: null, label: t('biteForm.notSure') },
          ]}
          value={intactField.value}
          onChange={intactField.onChange}
        />
      </CardBody>
    </Card>
  );
}
