import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { DATASET_YEAR, isNewerEditionLikely } from '@/lib/domain/risk/districts';
import type { RiskResult } from '@/lib/domain/risk/riskResult';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import type { RiskLookup } from '@/lib/hooks/useRiskLookup';

import { LocateButton } from './LocateButton';
import { LookupStatus } from './LookupStatus';
import { MapCard } from './MapCard';
import { ResultNotes } from './ResultNotes';
import { RiskInformation } from './RiskInformation';
import { RiskResultCard } from './RiskResultCard';
import { TripAdvice } from './TripAdvice';

interface RiskOverviewProps {
  lookup: RiskLookup;
  result: RiskResult | null;
}

export function RiskOverview({ lookup, result }: RiskOverviewProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  return (
    <>
      <LookupStatus state={lookup.state}>
        {/* With a result, the bottom bar has no room for the way to the system settings. */}
        {result && lookup.state === 'denied' && <LocateButton lookup={lookup} variant="surface" />}
      </LookupStatus>
      {result && <RiskResultCard result={result} />}
      {result && <ResultNotes result={result} />}
      <MapCard
        result={result}
        onSelect={(district) => lookup.selectPlace({ district, locality: null })}
      />
      {isNewerEditionLikely(now) && (
        <Notice
          icon="calendar"
          title={t('risk.notes.outdatedTitle')}
          message={t('risk.notes.outdated', { year: DATASET_YEAR })}
        />
      )}
      <TripAdvice isRiskDistrict={result?.status === 'risk'} />
      <RiskInformation />
    </>
  );
}
