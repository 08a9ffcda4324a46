import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTiles } from '@/components/ui/StatTiles';
import type { BiteSummary } from '@/lib/domain/entities';
import { groupBitesByPerson } from '@/lib/domain/personGroups';

interface JournalTotalsProps {
  bites: BiteSummary[];
}

export function JournalTotals({ bites }: JournalTotalsProps): ReactElement {
  const { t } = useTranslation();
  const checkInCount = bites.reduce((sum, bite) => sum + bite.checkInCount, 0);
  const totals = [
    { icon: 'journal', name: 'bites', count: bites.length },
    { icon: 'people', name: 'persons', count: groupBitesByPerson(bites).length },
    { icon: 'list', name: 'checkIns', count: checkInCount },
  ] as const;
  return (
    <StatTiles
      tiles={totals.map(({ icon, name, count }) => ({
        icon,
        value: String(count),
        label: t(`report.export.totals.${name}`, { count }),
      }))}
    />
  );
}
