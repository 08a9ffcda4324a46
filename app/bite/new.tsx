import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BiteForm } from '@/components/biteForm/BiteForm';
import { QueryScreen } from '@/components/states/QueryScreen';
import { useDraftValues } from '@/lib/hooks/useDrafts';
import { useOpenBite } from '@/lib/hooks/useOpenBite';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useServiceSnapshot } from '@/lib/hooks/useServiceQuery';
import { createBite } from '@/lib/services/bites';
import { loadNewBiteValues, type NewBiteParameters } from '@/lib/services/newBiteValues';

export default function NewBiteScreen(): ReactElement {
  const { t } = useTranslation();
  const openBite = useOpenBite();
  const draftValues = useDraftValues();
  const parameters = useLocalSearchParams<NewBiteParameters>();
  const valuesQuery = useServiceSnapshot(['newBiteValues', parameters], (context) =>
    loadNewBiteValues(context, parameters),
  );
  const saveTask = useServiceMutation(createBite);
  const title = t('biteForm.newTitle');

  return (
    <QueryScreen title={title} query={valuesQuery}>
      {(initialValues) => (
        <BiteForm
          title={title}
          initialValues={{ ...initialValues, ...draftValues }}
          saveTask={saveTask}
          onSaved={(biteId) => openBite({ biteId, source: 'new' })}
        />
      )}
    </QueryScreen>
  );
}
