import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteRecordRow } from '@/components/form/DeleteRecordRow';
import { FormTextField } from '@/components/form/FormTextField';
import { RecordForm } from '@/components/form/RecordForm';
import { Card, CardBody } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  createPersonSchema,
  getPersonValues,
  type PersonFormValues,
} from '@/lib/domain/personSchema';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import type { PersonProfile } from '@/lib/services/personProfiles';
import { deletePerson, savePerson } from '@/lib/services/persons';

import { BirthDateField } from './BirthDateField';
import { DoctorVisitList } from './DoctorVisitList';
import { MergeQuestion } from './MergeQuestion';
import { VaccinationFields } from './VaccinationFields';

interface PersonFormProps {
  profile: PersonProfile;
}

export function PersonForm({
  profile: { key, person, isDefault, bites, visitCount },
}: PersonFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm<PersonFormValues>(
    getPersonValues(person, isDefault),
    createPersonSchema,
  );
  const { field: defaultField } = useController({ control: form.control, name: 'isDefault' });
  const saveTask = useServiceMutation((context, values: PersonFormValues) =>
    savePerson(context, key, values),
  );
  const deleteTask = useServiceMutation((context) => deletePerson(context, key));
  const nameHints = [
    person === null && t('people.nameRequiredHint'),
    bites.length > 0 && t('people.nameHint', { count: bites.length }),
  ].filter(Boolean);
  return (
    <RecordForm
      title={t('people.person')}
      form={form}
      saveTask={saveTask}
      deleteTask={deleteTask}
      onSaved={() => router.back()}
    >
      <Card>
        <CardBody>
          <FormTextField
            name="personName"
            label={t('biteForm.personName')}
            hint={nameHints.length > 0 ? nameHints.join(' ') : undefined}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </CardBody>
        <SwitchRow
          title={t('people.isDefault')}
          subtitle={t('people.isDefaultHint')}
          value={defaultField.value}
          onChange={defaultField.onChange}
        />
      </Card>
      <Section title={t('people.reportSection')}>
        <Card>
          <BirthDateField />
          <VaccinationFields />
        </Card>
      </Section>
      {visitCount > 0 && <DoctorVisitList personId={person?.id ?? null} />}
      {person && bites.length === 0 && (
        <Card>
          <DeleteRecordRow messageGroup="people" deleteTask={deleteTask} />
        </Card>
      )}
      <MergeQuestion personKey={key} />
    </RecordForm>
  );
}
