import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLevelPill } from '@/components/level/statusPills';
import { Pill } from '@/components/ui/Pill';
import { Card, CardHeader } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { getDayOffset } from '@/lib/domain/biteTimes';
import type { BiteDetail } from '@/lib/domain/entities';
import type { BiteFollowUp } from '@/lib/services/followUp';

import { TrendDots, type TrendDot } from './TrendDots';

/** Returns one dot per check-in, followed by the reminders that are still open. */
function listTrendDots(bite: BiteDetail): TrendDot[] {
  const openReminders = bite.reminders.filter(({ status }) => status === 'scheduled');
  return [
    ...bite.checkIns.map((checkIn) => ({ ...checkIn, dayOffset: getDayOffset(bite, checkIn) })),
    ...openReminders.map(({ id, dayOffset }) => ({ id, level: null, dayOffset })),
  ];
}

interface TrendCardProps {
  bite: BiteFollowUp;
}

export function TrendCard({ bite }: TrendCardProps): ReactElement {
  const { t } = useTranslation();
  const dots = listTrendDots(bite);
  return (
    <Card>
      <CardHeader
        icon="trend"
        title={t('biteDetail.trend')}
        accessory={<Pill {...getLevelPill(t, bite)} />}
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
