import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeInput } from '@/components/form/DateTimeInput';
import { FieldAnchor } from '@/components/form/FieldAnchor';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import type { BiteFormValues } from '@/lib/domain/biteSchema';

const TICK_TIME_BASES = ['found', 'bitten'] as const;

export function BiteTimeFields(): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<BiteFormValues, 'bittenAt'>({
    name: 'bittenAt',
    rules: { deps: ['removedAt'] },
  });
  const { field: basisField } = useController<BiteFormValues, 'timeBasis'>({ name: 'timeBasis' });
  return (
    <>
      {basisField.value !== 'noticed' && (
        <>
          <ChipGroup
            variant="segments"
            label={t('biteForm.timeBasis')}
            options={TICK_TIME_BASES.map((basis) => ({
              value: basis,
              label: t(`terms.timeBases.${basis}`),
            }))}
            value={basisField.value}
            onChange={basisField.onChange}
          />
          <Text variant="secondary" color="textSecondary">
            {t('biteForm.timeBasisHint')}
          </Text>
        </>
      )}
      <FieldAnchor ref={ref}>
        <DateTimeInput
          label={t(`terms.timeBases.${basisField.value}`)}
          value={value}
          error={fieldState.error}
          onChange={onChange}
        />
      </FieldAnchor>
    </>
  );
}
