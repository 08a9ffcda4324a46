import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSheet } from '@/components/ui/Sheet';
import type { SheetState } from '@/components/ui/SheetModal';
import type { Place } from '@/lib/domain/risk/places';

import { PlaceSearch } from './PlaceSearch';

interface PlacePickerSheetProps extends SheetState {
  /** A selection also closes the sheet. */
  onSelect: (place: Place) => void;
}

export function PlacePickerSheet({ onSelect, ...sheetState }: PlacePickerSheetProps): ReactElement {
  const { t } = useTranslation();

  function handleSelect(place: Place): void {
    onSelect(place);
    sheetState.onClose();
  }

  return (
    <ListSheet {...sheetState} title={t('risk.actions.pick')}>
      <PlaceSearch onSelect={handleSelect} />
    </ListSheet>
  );
}
