import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BiteFormValues } from '@/lib/domain/biteSchema';
import { recordTime } from '@/lib/domain/recordedTime';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { describeStoredRisk } from '@/lib/i18n/formatRisk';

/** A summary is empty while nothing is entered. */
interface DetailSummaries {
  timeTitle: string;
  timeSummary: string;
  /** Null when no tick was seen. */
  removalSummary: string | null;
  locationSummary: string;
}

function joinParts(parts: (string | false | null | undefined)[]): string {
  return [...new Set(parts)].filter(Boolean).join(' · ');
}

/** Describes the time, removal and location in the surrounding bite form. */
export function useDetailSummaries(): DetailSummaries {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { formatRecentDateTime } = useFormatters();
  const { control } = useFormContext<BiteFormValues>();
  const [timeBasis, bittenAt, removedAt, removalMethod, tickIntact, placeText, location] = useWatch(
    {
      control,
      name: [
        'timeBasis',
        'bittenAt',
        'removedAt',
        'removalMethod',
        'tickIntact',
        'placeText',
        'location',
      ],
    },
  );
  const isRemovedWhenFound =
    timeBasis === 'found' &&
    removedAt !== null &&
    recordTime(removedAt).at === recordTime(bittenAt).at;
  const removalSummary = joinParts([
    removalMethod !== 'unknown' && t(`terms.removalMethods.${removalMethod}`),
    tickIntact !== null && t(tickIntact ? 'biteForm.whole' : 'biteForm.notWhole'),
    removedAt && !isRemovedWhenFound && formatRecentDateTime(removedAt, now),
  ]);
  return {
    timeTitle: isRemovedWhenFound
      ? t('biteForm.foundAndRemoved')
      : t(`terms.timeBases.${timeBasis}`),
    timeSummary: formatRecentDateTime(bittenAt, now),
    removalSummary: timeBasis === 'noticed' ? null : removalSummary,
    locationSummary: joinParts([placeText.trim(), describeStoredRisk(t, location)?.title]),
  };
}
