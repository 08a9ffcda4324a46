import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { BiteLocation } from '@/lib/domain/entities';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';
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
  const hasLargeText = useHasLargeText();
  const description = describeStoredRisk(t, location);
  if (description === null) {
    return null;
  }
  return (
    <InsetCard>
      <ListRow
        {...description}
        accessory={
          !hasLargeText && (
            <IconButton icon="close" label={t('risk.form.remove')} onPress={onRemove} />
          )
        }
      />
      {location.riskStatus === 'no_risk' && <RiskCaveat status="no_risk" />}
      {hasLargeText && (
        <Button isCompact variant="plain" label={t('risk.form.remove')} onPress={onRemove} />
      )}
    </InsetCard>
  );
}
