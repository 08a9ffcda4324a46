import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { SummaryRow } from '@/components/form/SummaryRow';
import { LocationChooser } from '@/components/risk/LocationChooser';
import { LocationQuestion } from '@/components/risk/LocationQuestion';
import { PlacePickerSheet } from '@/components/risk/PlacePickerSheet';
import { ResultNotes } from '@/components/risk/ResultNotes';
import { SelectedLocation } from '@/components/risk/SelectedLocation';
import { useSheet } from '@/components/ui/useSheet';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useRiskLocation } from '@/lib/hooks/useRiskLocation';
import { formatResult } from '@/lib/i18n/formatRisk';

interface LocationRowProps {
  summary: string;
  hasError: boolean;
}

/** The row for `location` and `placeText`. Unmounting it cancels a position request. */
export function LocationRow({ summary, hasError }: LocationRowProps): ReactElement {
  const { t } = useTranslation();
  const riskLocation = useRiskLocation();
  const picker = useSheet();
  const { location, lookup, acceptedResult, removeLocation } = riskLocation;
  useAnnouncement(acceptedResult ? formatResult(t, acceptedResult) : undefined);
  return (
    <>
      <SummaryRow
        title={t('biteForm.where')}
        summary={summary}
        placeholder={t('biteForm.wherePlaceholder')}
        hasError={hasError}
      >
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
      </SummaryRow>
      <PlacePickerSheet {...picker.sheetState} onSelect={lookup.selectPlace} />
      <LocationQuestion riskLocation={riskLocation} />
    </>
  );
}
