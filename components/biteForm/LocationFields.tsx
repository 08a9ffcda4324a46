import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { LocationChooser } from '@/components/risk/LocationChooser';
import { LocationQuestion } from '@/components/risk/LocationQuestion';
import { PlacePickerSheet } from '@/components/risk/PlacePickerSheet';
import { ResultNotes } from '@/components/risk/ResultNotes';
import { SelectedLocation } from '@/components/risk/SelectedLocation';
import { useSheet } from '@/components/ui/useSheet';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useRiskLocation } from '@/lib/hooks/useRiskLocation';
import { formatResult } from '@/lib/i18n/formatRisk';

/** The fields for `location` and `placeText`. Unmounting them cancels a position request. */
export function LocationFields(): ReactElement {
  const { t } = useTranslation();
  const riskLocation = useRiskLocation();
  const picker = useSheet();
  const { location, lookup, acceptedResult, removeLocation } = riskLocation;
  useAnnouncement(acceptedResult ? formatResult(t, acceptedResult) : undefined);
  return (
    <>
      <SelectedLocation location={location} onRemove={removeLocation} />
      {acceptedResult && <ResultNotes result={acceptedResult} />}
      {location.riskStatus === 'unknown' && (
        <LocationChooser riskLocation={riskLocation} onOpenPicker={picker.openSheet} />
      )}
      <FormTextField
        name="placeText"
        label={t('biteForm.placeText')}
        placeholder={t('biteForm.placeTextPlaceholder')}
      />
      <PlacePickerSheet {...picker.sheetState} onSelect={lookup.selectPlace} />
      <LocationQuestion riskLocation={riskLocation} />
    </>
  );
}
