import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DoctorVisitForm } from '@/components/people/DoctorVisitForm';
import { QueryScreen } from '@/components/states/QueryScreen';
import { useServiceSnapshot } from '@/lib/hooks/useServiceQuery';
import { loadDoctorVisitScope, type DoctorVisitParameters } from '@/lib/services/doctorVisits';

export default function DoctorVisitScreen(): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<DoctorVisitParameters>();
  const scopeQuery = useServiceSnapshot(['doctorVisitScope', parameters], (context) =>
    loadDoctorVisitScope(context, parameters),
  );
  return (
    <QueryScreen title={t('doctorVisit.title')} query={scopeQuery}>
      {(scope) => <DoctorVisitForm {...scope} />}
    </QueryScreen>
  );
}
