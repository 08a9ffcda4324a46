import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { DATASET_YEAR, isNewerEditionLikely } from '@/lib/domain/risk/districts';
import type { RiskResult } from '@/lib/domain/risk/riskResult';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import type { LookupState } from '@/lib/hooks/useRiskLookup';

import { LookupStatus } from './LookupStatus';
import { MapCard } from './MapCard';
import { RegionCard } from './RegionCard';
import { ResultNotes } from './ResultNotes';
import { RiskInformation } from './RiskInformation';
import { RiskResultCard } from './RiskResultCard';

interface RiskOverviewProps {
  lookupState: LookupState;
  result: RiskResult | null;
}

export function RiskOverview({ lookupState, result }: RiskOverviewProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  return (
    <>
      <LookupStatus state={lookupState} />
      {result && <RiskResultCard result={result} />}
      {result && <ResultNotes result={result} />}
      <MapCard result={result} />
      {isNewerEditionLikely(now) && (
        <Notice
          icon="calendar"
          title={t('risk.notes.outdatedTitle')}
          message={t('risk.notes.outdated', { year: DATASET_YEAR })}
        />
      )}
      {result?.district && <RegionCard district={result.district} />}
      <RiskInformation />
    </>
  );
}
