import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TickIntactChoice } from '@/components/form/TickIntactChoice';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import type { BiteFormValues } from '@/lib/domain/biteSchema';
import { REMOVAL_METHODS } from '@/lib/domain/entities';

import { RemovalTimeField } from './RemovalTimeField';

export function RemovalFields(): ReactElement {
  const { t } = useTranslation();
  const { field: methodField } = useController<BiteFormValues, 'removalMethod'>({
    name: 'removalMethod',
  });
  const { field: intactField } = useController<BiteFormValues, 'tickIntact'>({
    name: 'tickIntact',
  });
  return (
    <>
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
      <Text variant="secondaryStrong">{t('biteForm.tickIntact')}</Text>
      <TickIntactChoice value={intactField.value} onChange={intactField.onChange} />
      <RemovalTimeField />
    </>
  );
}
