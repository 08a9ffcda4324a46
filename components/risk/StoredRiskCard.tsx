import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { BiteLocation } from '@/lib/domain/entities';
import { getDistrict } from '@/lib/domain/risk/districts';
import { describeStoredRisk } from '@/lib/i18n/formatRisk';

import { RiskCaveat } from './RiskCaveat';

interface StoredRiskCardProps {
  location: BiteLocation;
}

/** The result as it was stored with a bite. It opens the district's current status. */
export function StoredRiskCard({ location }: StoredRiskCardProps): ReactElement | null {
  const { t } = useTranslation();
  const description = describeStoredRisk(t, location);
  const districtId = getDistrict(location.riskDistrictId)?.id;
  if (description === null) {
    return null;
  }

  function openRiskCheck(): void {
    router.navigate({ pathname: '/risk', params: { districtId } });
  }

  return (
    <Card>
      <ListRow icon="pin" {...description} onPress={districtId ? openRiskCheck : undefined} />
      {location.riskStatus === 'no_risk' && <RiskCaveat status="no_risk" />}
    </Card>
  );
}
