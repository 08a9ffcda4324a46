import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { getRiskStatus } from '@/lib/domain/risk/districtLookup';
import type { RiskDistrict } from '@/lib/domain/risk/districts';
import type { RiskResult } from '@/lib/domain/risk/riskResult';
import { formatDistrictName } from '@/lib/i18n/formatRisk';

import { InsetCard } from './InsetCard';

interface DistrictChoiceProps {
  result: RiskResult;
  /** Null is outside Germany. */
  onSelect: (district: RiskDistrict | null) => void;
}

/** The two sides of the border that an ambiguous position lies at. */
export function DistrictChoice({ result, onSelect }: DistrictChoiceProps): ReactElement {
  const { t } = useTranslation();
  // The order stays the same when a later fix lies on the other side.
  const districts = [result.district, result.nearbyDistrict].sort(
    (first, second) => Number(first?.id ?? Infinity) - Number(second?.id ?? Infinity),
  );
  return (
    <InsetCard>
      {districts.map((district) => (
        <ListRow
          key={district?.id ?? 'outside'}
          title={district ? formatDistrictName(t, district) : t('risk.stored.abroad')}
          subtitle={t(`risk.statuses.${getRiskStatus(district)}`)}
          onPress={() => onSelect(district)}
        />
      ))}
    </InsetCard>
  );
}
