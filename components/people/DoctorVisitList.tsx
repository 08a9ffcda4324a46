import type { ReactElement } from 'react';

import { DoctorVisitRow } from '@/components/biteDetail/TimelineRow';
import { Card } from '@/components/ui/Card';
import { selectDoctorVisits } from '@/lib/db/doctorVisitQueries';
import { useServiceQuery } from '@/lib/hooks/useServiceQuery';

interface DoctorVisitListProps {
  personId: string | null;
}

/** Keeps a visit reachable when no bite's timeline shows it. */
export function DoctorVisitList({ personId }: DoctorVisitListProps): ReactElement {
  const { data: visits = [] } = useServiceQuery(['doctorVisits', personId], ({ database }) =>
    selectDoctorVisits(database, personId).reverse(),
  );
  return (
    <Card>
      {visits.map((visit) => (
        <DoctorVisitRow key={visit.id} visit={visit} />
      ))}
    </Card>
  );
}
