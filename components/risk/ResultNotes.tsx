import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { getDistrict } from '@/lib/domain/risk/districts';
import { getAccuracyWarning } from '@/lib/domain/risk/position';
import type { RiskResult } from '@/lib/domain/risk/riskResult';
import { formatDistrictName } from '@/lib/i18n/formatRisk';

interface ResultNotesProps {
  result: RiskResult;
}

/** The reasons, if any, to doubt `result`. */
export function ResultNotes({ result }: ResultNotesProps): ReactElement {
  const { t } = useTranslation();
  const { district, position, nearbyDistrict } = result;
  const accuracyWarning = position && getAccuracyWarning(position);
  const parentDistrict = getDistrict(district?.inheritedFromId);
  return (
    <>
      {accuracyWarning && (
        <Notice
          tone="yellow"
          icon="warningFilled"
          title={t('risk.notes.unreliableTitle')}
          message={t(`risk.notes.${accuracyWarning}`)}
        />
      )}
      {nearbyDistrict && (
        <Notice
          tone={nearbyDistrict.designated ? 'accent' : 'neutral'}
          icon="map"
          title={t('risk.notes.nearbyTitle', { name: formatDistrictName(t, nearbyDistrict) })}
          message={t(
            `risk.notes.${position ? 'nearPosition' : 'nearLocality'}.${nearbyDistrict.designated ? 'risk' : 'no_risk'}`,
          )}
        />
      )}
      {district && parentDistrict && (
        <Notice
          title={t('risk.notes.inheritedTitle')}
          message={t('risk.notes.inherited', {
            name: district.name,
            parentName: parentDistrict.name,
          })}
        />
      )}
    </>
  );
}
