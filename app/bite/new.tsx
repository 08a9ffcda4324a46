import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BiteForm } from '@/components/biteForm/BiteForm';
import { NotificationPrompt } from '@/components/biteForm/NotificationPrompt';
import { QueryScreen } from '@/components/states/QueryScreen';
import { useSheet } from '@/components/ui/useSheet';
import { requireBiteDetail } from '@/lib/db/biteDetailQueries';
import type { BiteFormValues } from '@/lib/domain/biteSchema';
import type { BiteDetail } from '@/lib/domain/entities';
import { useDraftValues } from '@/lib/hooks/useDrafts';
import { useOpenBite } from '@/lib/hooks/useOpenBite';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useServiceSnapshot } from '@/lib/hooks/useServiceQuery';
import { createBite } from '@/lib/services/bites';
import { loadNewBiteValues, type NewBiteParameters } from '@/lib/services/newBiteValues';
import { isNotificationPromptDue } from '@/lib/services/notificationPrompt';

export default function NewBiteScreen(): ReactElement {
  const { t } = useTranslation();
  const openBite = useOpenBite();
  const promptSheet = useSheet();
  const draftValues = useDraftValues();
  const parameters = useLocalSearchParams<NewBiteParameters>();
  const valuesQuery = useServiceSnapshot(['newBiteValues', parameters], (context) =>
    loadNewBiteValues(context, parameters),
  );
  const isPromptDue = useServiceSnapshot(['notificationPrompt'], isNotificationPromptDue).data;
  const saveTask = useServiceMutation(async (context, values: BiteFormValues) =>
    requireBiteDetail(context.database, await createBite(context, values)),
  );
  const savedBite = saveTask.result;
  const lastReminder = savedBite?.reminders.at(-1);
  const title = t(
    parameters.timeBasis === 'noticed' ? 'biteForm.newRashTitle' : 'biteForm.newTitle',
  );

  function leaveForm({ id: biteId, timeBasis }: BiteDetail): void {
    openBite(biteId);
    // The rash itself is recorded in a check-in.
    if (timeBasis === 'noticed') {
      router.push({ pathname: '/bite/[biteId]/check-in', params: { biteId } });
    }
  }

  return (
    <>
      <QueryScreen title={title} query={valuesQuery}>
        {(initialValues) => (
          <BiteForm
            title={title}
            initialValues={{ ...initialValues, ...draftValues }}
            saveTask={saveTask}
            onSaved={isPromptDue && lastReminder ? promptSheet.openSheet : leaveForm}
          />
        )}
      </QueryScreen>
      {savedBite && lastReminder && (
        <NotificationPrompt
          sheet={promptSheet}
          reminderCount={savedBite.reminders.length}
          lastReminder={lastReminder}
          onAnswered={() => leaveForm(savedBite)}
        />
      )}
    </>
  );
}
