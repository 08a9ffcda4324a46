import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LevelPill } from '@/components/level/LevelIndicators';
import { Card, CardHeader } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { getDayOffset } from '@/lib/domain/biteTimes';
import type { BiteDetail } from '@/lib/domain/entities';

import { TrendDots, type TrendDot } from './TrendDots';

/** Returns one dot per check-in, followed by the reminders that are still open. */
function listTrendDots({ bittenAt, checkIns, reminders }: BiteDetail): TrendDot[] {
  const openReminders = reminders.filter(({ status }) => status === 'scheduled');
  return [
    ...checkIns.map(({ id, at, level }) => ({ id, level, dayOffset: getDayOffset(bittenAt, at) })),
    ...openReminders.map(({ id, dayOffset }) => ({ id, level: null, dayOffset })),
  ];
}

interface TrendCardProps {
  bite: BiteDetail;
}

export function TrendCard({ bite }: TrendCardProps): ReactElement {
  const { t } = useTranslation();
  const dots = listTrendDots(bite);
  return (
    <Card>
      <CardHeader
        icon="trend"
        title={t('biteDetail.trend')}
        accessory={<LevelPill level={bite.currentLevel} checkInCount={bite.checkIns.length} />}
      />
      {dots.length > 0 && <TrendDots dots={dots} />}
      <ListRow
        icon="grid"
        title={t('overview.title')}
        onPress={() => router.navigate({ pathname: '/symptoms', params: { biteId: bite.id } })}
      />
    </Card>
  );
}
