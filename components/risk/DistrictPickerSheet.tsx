import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSheet } from '@/components/ui/Sheet';
import type { RiskDistrict } from '@/lib/domain/risk/districts';

import { DistrictSearch } from './DistrictSearch';

interface DistrictPickerSheetProps {
  isVisible: boolean;
  onSelect: (district: RiskDistrict) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export function DistrictPickerSheet({
  isVisible,
  onSelect,
  onClose,
}: DistrictPickerSheetProps): ReactElement {
  const { t } = useTranslation();

  function handleSelect(district: RiskDistrict): void {
    onSelect(district);
    onClose();
  }

  return (
    <ListSheet isVisible={isVisible} title={t('risk.actions.pick')} onClose={onClose}>
      <DistrictSearch onSelect={handleSelect} />
    </ListSheet>
  );
}
