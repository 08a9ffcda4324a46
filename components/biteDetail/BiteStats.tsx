import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTiles, type StatTile } from '@/components/ui/StatTiles';
import { getAttachmentMinutes, getBiteTime } from '@/lib/domain/biteTimes';
import type { BiteDetail } from '@/lib/domain/entities';
import { useFormatters } from '@/lib/hooks/useFormatters';

const MAX_TILE_COUNT = 3;

interface BiteStatsProps {
  bite: BiteDetail;
}

/** The known facts about the removal. Facts about the check-ins fill the remaining tiles. */
export function BiteStats({ bite }: BiteStatsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatShortDate, formatTime } = useFormatters();
  const attachmentMinutes = getAttachmentMinutes(bite);
  const nextReminder = bite.reminders.find(({ status }) => status === 'scheduled');
  const tiles: StatTile[] = [];

  if (attachmentMinutes !== null) {
    tiles.push({
      icon: 'clock',
      label: t('biteDetail.attached'),
      value: formatDuration(attachmentMinutes),
    });
  } else {
    tiles.push({
      icon: 'clock',
      label: t(`terms.timeBases.${bite.timeBasis}`),
      value: formatTime(getBiteTime(bite)),
    });
  }
  if (bite.removalMethod !== 'unknown') {
    tiles.push({
      icon: 'firstAid',
      label: t('biteDetail.method'),
      value: t(`terms.removalMethods.${bite.removalMethod}`),
    });
  }
  if (bite.tickIntact !== null) {
    tiles.push({
      icon: 'search',
      label: t('biteDetail.cameOut'),
      value: bite.tickIntact ? t('biteDetail.whole') : t('biteDetail.inParts'),
    });
  }
  tiles.push({
    icon: 'list',
    label: t('biteDetail.checkInCount', { count: bite.checkIns.length }),
    value: String(bite.checkIns.length),
  });
  if (nextReminder) {
    tiles.push({
      icon: 'bell',
      label: t('biteDetail.nextCheckIn'),
      value: formatShortDate(new Date(nextReminder.dueAt)),
    });
  }
  return <StatTiles tiles={tiles.slice(0, MAX_TILE_COUNT)} />;
}
