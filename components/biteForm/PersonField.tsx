import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { Card, CardBody } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import type { BiteFormValues } from '@/lib/domain/biteSchema';
import { usePersons } from '@/lib/hooks/useJournalQueries';

/** The value of the chip that opens the name field. */
const NEW_PERSON = null;

interface PersonFieldProps {
  /** Of the bite that is edited. */
  checkInCount: number;
}

/** The known persons as chips, and a field for a new name. A second tap clears a chip. */
export function PersonField({ checkInCount }: PersonFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<BiteFormValues>();
  const [personName, timeBasis] = useWatch({ control, name: ['personName', 'timeBasis'] });
  const [initialName] = useState(personName);
  const [isTyping, setIsTyping] = useState(false);
  const knownNames = usePersons().data?.map(({ name }) => name);
  const title = t(timeBasis === 'noticed' ? 'biteForm.whoHasRash' : 'biteForm.who');

  function selectChip(name: string | null): void {
    if (name === NEW_PERSON && isTyping) {
      return;
    }
    setIsTyping(name === NEW_PERSON);
    const isCleared = name === NEW_PERSON || (name === personName && !isTyping);
    setValue('personName', isCleared ? '' : name, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card>
      <CardBody>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {knownNames && knownNames.length > 0 && (
          <ChipGroup
            variant="compact"
            label={title}
            options={[
              ...knownNames.map((name) => ({ value: name, label: name })),
              { value: NEW_PERSON, label: t('biteForm.newPerson') },
            ]}
            value={isTyping ? NEW_PERSON : personName}
            onChange={selectChip}
          />
        )}
        {(isTyping || knownNames?.length === 0) && (
          <FormTextField
            name="personName"
            label={t('biteForm.personName')}
            placeholder={t('biteForm.optional')}
            autoFocus={isTyping}
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
        {checkInCount > 0 && personName !== initialName && (
          <Text variant="secondary" color="textSecondary">
            {t('biteForm.checkInsMove', { count: checkInCount })}
          </Text>
        )}
      </CardBody>
    </Card>
  );
}
