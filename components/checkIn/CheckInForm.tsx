import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteRecordRow } from '@/components/form/DeleteRecordRow';
import { NoteField } from '@/components/form/NoteField';
import { RecordForm } from '@/components/form/RecordForm';
import { Card } from '@/components/ui/Card';
import {
  getCheckInValues,
  listBiteAnswers,
  type CheckInScope,
} from '@/lib/domain/checkInFormValues';
import { createCheckInSchema, type CheckInFormValues } from '@/lib/domain/checkInSchema';
import type { Time } from '@/lib/domain/recordedTime';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useDraftValues } from '@/lib/hooks/useDrafts';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import type { Task } from '@/lib/hooks/useTask';
import { saveCheckIn, type SavedCheckIn } from '@/lib/services/checkIns';

import { BiteAnswerList } from './BiteAnswerList';
import { CheckInHeader } from './CheckInHeader';
import { NoSymptomsQuestion } from './NoSymptomsQuestion';
import { PinsCard } from './PinsCard';
import { WholeBodyAnswers } from './WholeBodyAnswers';

/** A longer list of bites would push fever and the emergency signs several screens down. */
const MAX_LEADING_BITE_COUNT = 5;

interface CheckInFormProps {
  title: string;
  scope: CheckInScope;
  fromReminder?: boolean;
  headerAction?: ReactNode;
  /** Present when a stored check-in is edited. */
  deleteTask?: Task<void, void>;
  onSaved: (checkIn: SavedCheckIn) => void;
}

export function CheckInForm({
  scope,
  fromReminder,
  ...frameProps
}: CheckInFormProps): ReactElement {
  const { t } = useTranslation();
  const { getCurrentTime } = useDependencies();
  const { formatNumber } = useFormatters();
  const { photos } = useDraftValues();
  const [initialValues] = useState(() =>
    getCheckInValues(scope, getCurrentTime(), { formatNumber, photos }),
  );
  const [listedIds, setListedIds] = useState(Object.keys(initialValues.bites));
  const form = useSchemaForm<CheckInFormValues>(initialValues, (now) =>
    createCheckInSchema(now, scope.bites),
  );
  const groupId = scope.storedRows[0]?.groupId;
  const saveTask = useServiceMutation((context, values: CheckInFormValues) =>
    saveCheckIn(context, values, { groupId, fromReminder }),
  );
  const bites = scope.bites.filter(({ id }) => listedIds.includes(id));
  const areBitesFirst = bites.length <= MAX_LEADING_BITE_COUNT;

  function updateListedBites(time: Time): void {
    const answers = listBiteAnswers(scope, time, form.getValues('bites'));
    form.setValue('bites', answers);
    setListedIds(Object.keys(answers));
  }

  return (
    <RecordForm form={form} saveTask={saveTask} {...frameProps}>
      <CheckInHeader bites={bites} personName={scope.personName} onTimeChange={updateListedBites} />
      <PinsCard bites={bites} scope={scope} />
      {areBitesFirst && <BiteAnswerList bites={bites} scope={scope} />}
      <WholeBodyAnswers bites={bites} scope={scope} />
      {!areBitesFirst && <BiteAnswerList bites={bites} scope={scope} />}
      <NoteField placeholder={t('checkIn.notePlaceholder')} />
      {frameProps.deleteTask && (
        <Card>
          <DeleteRecordRow messageGroup="checkIn" deleteTask={frameProps.deleteTask} />
        </Card>
      )}
      <NoSymptomsQuestion scope={scope} />
    </RecordForm>
  );
}
