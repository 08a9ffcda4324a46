import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckInForm } from '@/components/checkIn/CheckInForm';
import { QueryScreen } from '@/components/states/QueryScreen';
import type { BiteDetail } from '@/lib/domain/entities';
import { useBiteSnapshot } from '@/lib/hooks/useJournalQueries';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { deleteCheckIn } from '@/lib/services/checkIns';

export default function EditCheckInScreen(): ReactElement {
  const { t } = useTranslation();
  const { biteId, checkInId } = useLocalSearchParams<{ biteId: string; checkInId: string }>();
  const biteQuery = useBiteSnapshot(biteId);
  const deleteTask = useServiceMutation((context) =>
    deleteCheckIn(context, { id: checkInId, biteId }),
  );
  const title = t('checkIn.editTitle');

  function renderForm(bite: BiteDetail): ReactElement {
    const checkIn = bite.checkIns.find(({ id }) => id === checkInId);
    if (!checkIn) {
      return <Redirect href="/missing" />;
    }
    return <CheckInForm title={title} bite={bite} checkIn={checkIn} deleteTask={deleteTask} />;
  }

  return (
    <QueryScreen title={title} query={biteQuery}>
      {renderForm}
    </QueryScreen>
  );
}
