import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LevelIcon } from '@/components/level/LevelIndicators';
import { Card, CardHeader } from '@/components/ui/Card';
import type { CheckInDetail } from '@/lib/domain/entities';
import { useFormatters } from '@/lib/hooks/useFormatters';
import type { BiteFollowUp } from '@/lib/services/followUp';

import { DoctorVisitRow, TimelineRow } from './TimelineRow';

interface TimelineCardProps {
  bite: BiteFollowUp;
}

/** The check-ins of `bite` and the person's doctor's visits, newest first. */
export function TimelineCard({ bite }: TimelineCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatSymptom } = useFormatters();
  const entries = [...bite.checkIns, ...bite.doctorVisits]
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
    .reverse();

  function renderCheckIn(checkIn: CheckInDetail): ReactElement {
    const params = { biteId: bite.id, groupId: checkIn.groupId };
    return (
      <TimelineRow
        key={checkIn.id}
        icon={<LevelIcon level={checkIn.level} size={22} />}
        title={`${formatDay(bite, checkIn)} · ${t(`terms.levels.${checkIn.level}`)}`}
        entry={checkIn}
        lines={checkIn.symptoms.map(formatSymptom)}
        editorHref={{ pathname: '/bite/[biteId]/edit-check-in', params }}
      />
    );
  }

  return (
    <Card>
      <CardHeader icon="list" title={t('biteDetail.timeline')} />
      {entries.map((entry) =>
        'groupId' in entry ? renderCheckIn(entry) : <DoctorVisitRow key={entry.id} visit={entry} />,
      )}
    </Card>
  );
}
