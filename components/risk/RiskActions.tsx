import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { RiskLookup } from '@/lib/hooks/useRiskLookup';

import { LocateButton } from './LocateButton';

interface RiskActionsProps {
  lookup: RiskLookup;
  onOpenPicker: () => void;
}

/** The footer while there is no result. Once locating has started, the picker is the main action. */
export function RiskActions({ lookup, onOpenPicker }: RiskActionsProps): ReactElement {
  const { t } = useTranslation();
  if (lookup.state === 'idle') {
    return (
      <ButtonRow>
        <Button variant="secondary" label={t('risk.actions.pick')} onPress={onOpenPicker} />
        <Button label={t('risk.actions.locate')} onPress={lookup.startLocating} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      {lookup.state !== 'geometry' && <LocateButton lookup={lookup} />}
      <Button icon="search" label={t('risk.actions.pick')} onPress={onOpenPicker} />
    </ButtonRow>
  );
}
