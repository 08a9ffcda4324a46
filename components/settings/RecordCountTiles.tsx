import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTiles } from '@/components/ui/StatTiles';
import type { RecordCounts } from '@/lib/db/journalQueries';

const TILES = [
  { icon: 'journal', countName: 'biteCount' },
  { icon: 'checkCircle', countName: 'checkInCount' },
  { icon: 'photos', countName: 'photoCount' },
] as const;

interface RecordCountTilesProps {
  counts: RecordCounts;
}

export function RecordCountTiles({ counts }: RecordCountTilesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatTiles
      tiles={TILES.map(({ icon, countName }) => ({
        icon,
        value: String(counts[countName]),
        label: t(`settings.counts.${countName}`, { count: counts[countName] }),
      }))}
    />
  );
}
