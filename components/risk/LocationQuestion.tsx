import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveQuestion } from '@/components/form/useSaveQuestion';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetQuestion } from '@/components/ui/SheetQuestion';
import type { RiskLocation } from '@/lib/hooks/useRiskLocation';
import { formatResult } from '@/lib/i18n/formatRisk';

import { DistrictChoice } from './DistrictChoice';

function describeQuestion(
  t: TFunction,
  { lookup: { state }, acceptedResult, ambiguousResult }: RiskLocation,
): { title: string; message: string } {
  if (ambiguousResult) {
    return { title: t('risk.form.ambiguousTitle'), message: t('risk.form.ambiguous') };
  }
  if (acceptedResult) {
    return { title: t('risk.question.foundTitle'), message: formatResult(t, acceptedResult) };
  }
  if (state === 'locating' || state === 'idle') {
    return { title: t('risk.question.pendingTitle'), message: t('risk.question.pending') };
  }
  return { title: t(`risk.lookupStates.${state}.title`), message: t('risk.question.failed') };
}

interface LocationQuestionProps {
  riskLocation: RiskLocation;
}

/** Save asks first while a position is pending or ambiguous. The open sheet follows the request. */
export function LocationQuestion({ riskLocation }: LocationQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { lookup, acceptedResult, ambiguousResult, resolveAmbiguity } = riskLocation;
  const isLocating = lookup.state === 'locating';
  const { sheetState, confirmSave } = useSaveQuestion(() => isLocating || ambiguousResult !== null);
  const { title, message } = describeQuestion(t, riskLocation);

  /** A fix that arrives while the sheet closes must not be saved unseen. */
  function saveAsShown(): void {
    lookup.stopLocating();
    confirmSave();
  }

  const footer = (
    <>
      {isLocating && <Button label={t('risk.question.wait')} onPress={sheetState.onClose} />}
      <Button
        variant={acceptedResult ? 'primary' : 'secondary'}
        label={t(acceptedResult ? 'risk.question.saveWith' : 'risk.question.saveWithout')}
        onPress={saveAsShown}
      />
      {!isLocating && (
        <Button variant="secondary" label={t('common.cancel')} onPress={sheetState.onClose} />
      )}
    </>
  );
  return (
    <Sheet {...sheetState} footer={footer}>
      <SheetQuestion icon="pin" title={title} message={message} />
      {ambiguousResult && (
        <DistrictChoice
          result={ambiguousResult}
          onSelect={(district) => {
            resolveAmbiguity(district);
            confirmSave();
          }}
        />
      )}
    </Sheet>
  );
}
