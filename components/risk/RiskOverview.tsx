import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { DATASET_YEAR, isNewerEditionLikely } from '@/lib/domain/risk/districts';
import type { RiskResult } from '@/lib/domain/risk/riskResult';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import type { RiskLookup } from '@/lib/hooks/useRiskLookup';

import { LookupStatus } from './LookupStatus';
import { MapCard } from './MapCard';
import { RegionCard } from './RegionCard';
import { ResultCard } from './ResultCard';
import { ResultNotes } from './ResultNotes';
import { RiskInformation } from './RiskInformation';

interface RiskOverviewProps {
  lookup: RiskLookup;
  result: RiskResult | null;
  onOpenPicker: () => void;
}

export function RiskOverview({ lookup, result, onOpenPicker }: RiskOverviewProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  return (
    <>
      <LookupStatus state={lookup.state} />
      {result && <ResultCard result={result} />}
      {result && <ResultNotes result={result} />}
      <MapCard result={result} />
      {isNewerEditionLikely(now) && (
        <Notice
          icon="calendar"
          title={t('risk.notes.outdatedTitle')}
          message={t('risk.notes.outdated', { year: DATASET_YEAR })}
        />
      )}
      {result && (
        <Card>
          <ListRow icon="search" title={t('risk.actions.pickAnother')} onPress={onOpenPicker} />
          <ListRow
            icon="locate"
            title={t(result.position ? 'risk.actions.locateAgain' : 'risk.actions.locate')}
            onPress={lookup.startLocating}
          />
        </Card>
      )}
      {result?.district && <RegionCard district={result.district} />}
      <RiskInformation />
    </>
  );
}
