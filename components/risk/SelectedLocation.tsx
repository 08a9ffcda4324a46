import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { BiteLocation } from '@/lib/domain/entities';
import { describeStoredRisk } from '@/lib/i18n/formatRisk';

import { InsetCard } from './InsetCard';
import { RiskCaveat } from './RiskCaveat';

interface SelectedLocationProps {
  location: BiteLocation;
  onRemove: () => void;
}

export function SelectedLocation({
  location,
  onRemove,
}: SelectedLocationProps): ReactElement | null {
  const { t } = useTranslation();
  const description = describeStoredRisk(t, location);
  if (description === null) {
    return null;
  }
  return (
    <InsetCard>
      <ListRow
        {...description}
        accessory={<IconButton icon="close" label={t('risk.form.remove')} onPress={onRemove} />}
      />
      {location.riskStatus === 'no_risk' && <RiskCaveat status="no_risk" />}
    </InsetCard>
  );
}
