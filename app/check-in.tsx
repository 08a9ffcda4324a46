import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueCheckIns } from '@/components/checkIn/DueCheckIns';
import { QueryScreen } from '@/components/states/QueryScreen';
import { useServiceSnapshot } from '@/lib/hooks/useServiceQuery';
import { loadDueCheckInScopes } from '@/lib/services/checkInScope';

export default function DueCheckInsScreen(): ReactElement {
  const { t } = useTranslation();
  const scopesQuery = useServiceSnapshot(['dueCheckInScopes'], loadDueCheckInScopes);
  return (
    <QueryScreen title={t('checkIn.title')} query={scopesQuery}>
      {(scopes) => <DueCheckIns scopes={scopes} />}
    </QueryScreen>
  );
}
