import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteRecordRow } from '@/components/form/DeleteRecordRow';
import { NoteField } from '@/components/form/NoteField';
import { PhotoField } from '@/components/form/PhotoField';
import { RecordForm } from '@/components/form/RecordForm';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import {
  createCheckInSchema,
  getCheckInValues,
  type CheckInFormValues,
} from '@/lib/domain/checkInSchema';
import {
  SYMPTOM_CODES,
  type BiteDetail,
  type CheckInDetail,
  type SymptomCode,
} from '@/lib/domain/entities';
import { MAX_CHECK_IN_PHOTO_COUNT } from '@/lib/domain/limits';
import { useDraftValues } from '@/lib/hooks/useDrafts';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useOpenBite } from '@/lib/hooks/useOpenBite';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import type { Task } from '@/lib/hooks/useTask';
import { saveCheckIn } from '@/lib/services/checkIns';

import { CheckInHeader } from './CheckInHeader';
import { SymptomField } from './SymptomField';

const LOCAL_CODES: SymptomCode[] = ['redness', 'expanding_rash', 'swelling'];
const SYMPTOM_GROUPS = [
  { titleKey: 'checkIn.atTheBite', codes: LOCAL_CODES },
  {
    titleKey: 'checkIn.wholeBody',
    codes: SYMPTOM_CODES.filter((code) => !LOCAL_CODES.includes(code)),
  },
] as const;

interface CheckInFormProps {
  title: string;
  bite: BiteDetail;
  fromReminder?: boolean;
  /** Present, with `deleteTask`, when a stored check-in is edited. */
  checkIn?: CheckInDetail;
  deleteTask?: Task<void, void>;
}

export function CheckInForm({
  title,
  bite,
  fromReminder,
  checkIn,
  deleteTask,
}: CheckInFormProps): ReactElement {
  const { t } = useTranslation();
  const openBite = useOpenBite();
  const { photos = checkIn?.photos ?? [] } = useDraftValues();
  const { formatNumber } = useFormatters();
  const form = useSchemaForm<CheckInFormValues>(
    { ...getCheckInValues(checkIn, formatNumber), photos },
    (now) => createCheckInSchema(now, bite.bittenAt),
  );
  const saveTask = useServiceMutation((context, values: CheckInFormValues) =>
    saveCheckIn(context, { biteId: bite.id, checkInId: checkIn?.id, fromReminder }, values),
  );

  return (
    <RecordForm
      title={title}
      form={form}
      saveTask={saveTask}
      deleteTask={deleteTask}
      onSaved={() => openBite({ biteId: bite.id })}
    >
      <CheckInHeader
        bite={bite}
        isSaving={saveTask.isPending || saveTask.isSuccess}
        onSave={() => void form.handleSubmit((values) => saveTask.runTask(values))()}
      />
      {SYMPTOM_GROUPS.map(({ titleKey, codes }) => (
        <Section key={titleKey} title={t(titleKey)}>
          <Card>
            {codes.map((code) => (
              <SymptomField key={code} code={code} />
            ))}
          </Card>
        </Section>
      ))}
      <PhotoField maxCount={MAX_CHECK_IN_PHOTO_COUNT} />
      <NoteField placeholder={t('checkIn.notePlaceholder')} />
      {deleteTask && (
        <Card>
          <DeleteRecordRow messageGroup="checkIn" deleteTask={deleteTask} />
        </Card>
      )}
    </RecordForm>
  );
}
