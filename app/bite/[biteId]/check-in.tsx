import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckInForm } from '@/components/checkIn/CheckInForm';
import { QueryScreen } from '@/components/states/QueryScreen';
import { useOpenBite } from '@/lib/hooks/useOpenBite';
import { addSavedCheckIn } from '@/lib/hooks/useSavedCheckIns';
import type { SavedCheckIn } from '@/lib/services/checkIns';
import { useServiceSnapshot } from '@/lib/hooks/useServiceQuery';
import { loadNewCheckInScope } from '@/lib/services/checkInScope';

export default function CheckInScreen(): ReactElement {
  const { t } = useTranslation();
  const openBite = useOpenBite();
  const { biteId } = useLocalSearchParams<{ biteId: string }>();
  const scopeQuery = useServiceSnapshot(['newCheckInScope', biteId], (context) =>
    loadNewCheckInScope(context, [biteId]),
  );
  const title = t('checkIn.title');

  function handleSaved({ groupId }: SavedCheckIn): void {
    addSavedCheckIn(groupId);
    openBite(biteId);
  }

  return (
    <QueryScreen title={title} query={scopeQuery}>
      {(scope) => <CheckInForm title={title} scope={scope} onSaved={handleSaved} />}
    </QueryScreen>
  );
}
