import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeInput } from '@/components/form/DateTimeInput';
import { DeleteRecordRow } from '@/components/form/DeleteRecordRow';
import { NoteField } from '@/components/form/NoteField';
import { RecordForm } from '@/components/form/RecordForm';
import { Card, CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import {
  createDoctorVisitSchema,
  type DoctorVisitFormValues,
} from '@/lib/domain/doctorVisitSchema';
import { recordTime } from '@/lib/domain/recordedTime';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import {
  createDoctorVisit,
  deleteDoctorVisit,
  updateDoctorVisit,
  type DoctorVisitScope,
} from '@/lib/services/doctorVisits';

import { VisitEffect } from './VisitEffect';

export function DoctorVisitForm({ person, visit }: DoctorVisitScope): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const form = useSchemaForm<DoctorVisitFormValues>(
    { at: visit ? recordTime(visit) : null, note: visit?.note ?? '' },
    createDoctorVisitSchema,
  );
  const { field, fieldState } = useController({ control: form.control, name: 'at' });
  const visitTime = field.value ?? now;
  const personId = person?.id ?? null;
  const saveTask = useServiceMutation((context, values: DoctorVisitFormValues) =>
    visit
      ? updateDoctorVisit(context, visit.id, values)
      : createDoctorVisit(context, personId, values),
  );
  const deleteTask = useServiceMutation((context) => visit && deleteDoctorVisit(context, visit.id));
  const title = t('doctorVisit.title');
  return (
    <RecordForm
      title={title}
      form={form}
      saveTask={saveTask}
      deleteTask={deleteTask}
      onSaved={() => router.back()}
    >
      <Text role="heading" variant="title">
        {person
          ? t('doctorVisit.questionForPerson', { name: person.name })
          : t('doctorVisit.question')}
      </Text>
      <Card>
        <CardBody>
          <DateTimeInput
            label={title}
            value={visitTime}
            error={fieldState.error}
            onChange={field.onChange}
          />
          <VisitEffect personId={personId} visitId={visit?.id} visitTime={visitTime} />
        </CardBody>
      </Card>
      <NoteField placeholder={t('doctorVisit.notePlaceholder')} />
      {visit && (
        <Card>
          <DeleteRecordRow messageGroup="doctorVisit" deleteTask={deleteTask} />
        </Card>
      )}
    </RecordForm>
  );
}
