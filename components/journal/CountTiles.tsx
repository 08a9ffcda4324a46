import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTiles } from '@/components/ui/StatTiles';

const TILES = [
  { icon: 'people', countName: 'personCount' },
  { icon: 'journal', countName: 'biteCount' },
  { icon: 'eye', countName: 'rashCount' },
  { icon: 'list', countName: 'checkInCount' },
  { icon: 'photos', countName: 'photoCount' },
] as const;

/** An omitted count has no tile, nor has a `rashCount` of 0. */
export type TileCounts = Partial<Record<(typeof TILES)[number]['countName'], number>>;

interface CountTilesProps {
  counts: TileCounts;
}

export function CountTiles({ counts }: CountTilesProps): ReactElement {
  const { t } = useTranslation();
  const tiles = TILES.flatMap(({ icon, countName }) => {
    const count = counts[countName];
    return count === undefined || (countName === 'rashCount' && count === 0)
      ? []
      : { icon, value: String(count), label: t(`settings.counts.${countName}`, { count }) };
  });
  return <StatTiles tiles={tiles} />;
}
