import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BiteForm } from '@/components/biteForm/BiteForm';
import { QueryScreen } from '@/components/states/QueryScreen';
import { getStoredBiteValues } from '@/lib/domain/biteFormValues';
import type { BiteFormValues } from '@/lib/domain/biteSchema';
import { useBiteSnapshot } from '@/lib/hooks/useJournalQueries';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { updateBite } from '@/lib/services/bites';

export default function EditBiteScreen(): ReactElement {
  const { t } = useTranslation();
  const { biteId } = useLocalSearchParams<{ biteId: string }>();
  const biteQuery = useBiteSnapshot(biteId);
  const saveTask = useServiceMutation(async (context, values: BiteFormValues) => {
    await updateBite(context, biteId, values);
    return biteId;
  });
  const title = t('biteForm.editTitle');
  return (
    <QueryScreen title={title} query={biteQuery}>
      {(bite) => (
        <BiteForm
          title={bite.timeBasis === 'noticed' ? t('biteDetail.rash.editTitle') : title}
          initialValues={getStoredBiteValues(bite)}
          isStored
          checkIns={bite.checkIns}
          saveTask={saveTask}
          onSaved={() => router.back()}
        />
      )}
    </QueryScreen>
  );
}
