import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTiles } from '@/components/ui/StatTiles';
import { getAttachmentMinutes } from '@/lib/domain/biteTimes';
import type { Bite } from '@/lib/domain/entities';
import { useFormatters } from '@/lib/hooks/useFormatters';

interface BiteStatsProps {
  bite: Bite;
}

export function BiteStats({ bite }: BiteStatsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const attachmentMinutes = getAttachmentMinutes(bite);
  const condition = bite.tickIntact ? t('biteDetail.whole') : t('biteDetail.inParts');
  return (
    <StatTiles
      tiles={[
        ...(attachmentMinutes === null
          ? []
          : [
              {
                icon: 'clock' as const,
                label: t('biteDetail.attached'),
                value: formatDuration(attachmentMinutes),
              },
            ]),
        {
          icon: 'firstAid',
          label: t('biteForm.removalMethod'),
          value: t(`terms.removalMethods.${bite.removalMethod}`),
        },
        {
          icon: 'search',
          label: t('biteDetail.cameOut'),
          value: bite.tickIntact === null ? t('biteDetail.unknown') : condition,
        },
      ]}
    />
  );
}
