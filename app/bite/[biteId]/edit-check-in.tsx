import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckInForm } from '@/components/checkIn/CheckInForm';
import { QueryScreen } from '@/components/states/QueryScreen';
import { useOpenBite } from '@/lib/hooks/useOpenBite';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useServiceSnapshot } from '@/lib/hooks/useServiceQuery';
import { deleteCheckIn } from '@/lib/services/checkIns';
import { loadStoredCheckInScope } from '@/lib/services/checkInScope';

export default function EditCheckInScreen(): ReactElement {
  const { t } = useTranslation();
  const openBite = useOpenBite();
  const { biteId, groupId } = useLocalSearchParams<{ biteId: string; groupId: string }>();
  const scopeQuery = useServiceSnapshot(['storedCheckInScope', groupId], (context) =>
    loadStoredCheckInScope(context, groupId),
  );
  const deleteTask = useServiceMutation((context) => deleteCheckIn(context, groupId));
  const title = t('checkIn.editTitle');
  return (
    <QueryScreen title={title} query={scopeQuery}>
      {(scope) => (
        <CheckInForm
          title={title}
          scope={scope}
          deleteTask={deleteTask}
          onSaved={() => openBite(biteId)}
        />
      )}
    </QueryScreen>
  );
}
