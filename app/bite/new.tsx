import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BiteForm } from '@/components/biteForm/BiteForm';
import { QueryScreen } from '@/components/states/QueryScreen';
import { useOpenTab } from '@/lib/hooks/useOpenTab';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useServiceSnapshot } from '@/lib/hooks/useServiceQuery';
import { createBite } from '@/lib/services/bites';
import { loadNewBiteValues, type NewBiteParameters } from '@/lib/services/newBiteValues';

export default function NewBiteScreen(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const parameters = useLocalSearchParams<NewBiteParameters>();
  const valuesQuery = useServiceSnapshot(['newBiteValues', parameters], (context) =>
    loadNewBiteValues(context, parameters),
  );
  const saveTask = useServiceMutation(createBite);
  const title = t('biteForm.newTitle');

  /** Opens the bite above the Journal, so that Back shows its row wherever the form was opened. */
  function openSavedBite(biteId: string): void {
    openTab('/');
    router.push({ pathname: '/bite/[biteId]', params: { biteId, source: 'new' } });
  }

  return (
    <QueryScreen title={title} query={valuesQuery}>
      {(initialValues) => (
        <BiteForm
          title={title}
          initialValues={initialValues}
          saveTask={saveTask}
          onSaved={openSavedBite}
        />
      )}
    </QueryScreen>
  );
}
