import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { CardBody } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { VACCINATION_STATUSES } from '@/lib/domain/entities';
import { hasVaccineDose, type PersonFormValues } from '@/lib/domain/personSchema';

/** A second tap clears the status. */
export function VaccinationFields(): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController<PersonFormValues, 'tbeVaccination'>({
    name: 'tbeVaccination',
    rules: { deps: ['lastDoseYear'] },
  });
  return (
    <CardBody>
      <Text variant="secondaryStrong">{t('people.vaccination')}</Text>
      <ChipGroup
        label={t('people.vaccination')}
        options={VACCINATION_STATUSES.map((status) => ({
          value: status,
          label: t(`people.vaccinationStatuses.${status}`),
        }))}
        value={value}
        onChange={(status) => onChange(status === value ? null : status)}
      />
      {hasVaccineDose(value) && (
        <FormTextField
          name="lastDoseYear"
          inputMode="numeric"
          label={t('people.lastDoseYear')}
          placeholder={t('biteForm.optional')}
        />
      )}
    </CardBody>
  );
}
