import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { isSamePersonName } from '@/lib/domain/personName';
import { usePersons } from '@/lib/hooks/useJournalQueries';

import { FormTextField } from './FormTextField';

/** The surrounding form's `personName`, with the known persons as chips. A second tap clears a chip. */
export function PersonField(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<{ personName: string }>();
  const personName = useWatch({ control, name: 'personName' });
  const knownNames = usePersons().data?.map((person) => person.name) ?? [];
  const selectedName = knownNames.find((name) => isSamePersonName(name, personName));

  function toggleName(name: string): void {
    setValue('personName', name === selectedName ? '' : name, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      {knownNames.length > 0 && (
        <ChipGroup
          label={t('biteForm.knownPersons')}
          options={knownNames.map((name) => ({ value: name, label: name }))}
          value={selectedName}
          onChange={toggleName}
        />
      )}
      <FormTextField
        name="personName"
        label={t('biteForm.personName')}
        placeholder={t('biteForm.optional')}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </>
  );
}
