import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldAnchor } from '@/components/form/FieldAnchor';
import { CardBody } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldError } from '@/components/ui/FieldError';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import type { CheckInFormValues } from '@/lib/domain/checkInSchema';
import { SEVERITIES, type SymptomCode } from '@/lib/domain/entities';
import { DETAIL_TYPES, EMPTY_ANSWER } from '@/lib/domain/symptomAnswers';
import { useValidationMessage } from '@/lib/hooks/useValidationMessage';

type AnswersPath = 'symptoms' | `bites.${string}.symptoms`;

interface SymptomFieldProps {
  code: SymptomCode;
  path: AnswersPath;
  /** Fills an empty detail field when the symptom is switched on. */
  initialDetail?: string;
  /** Shown below the fields while the symptom is on. */
  children?: ReactNode;
}

/** A switch that reveals the severity, which has no default, and the symptom's measurement or text. */
export function SymptomField({
  code,
  path,
  initialDetail = '',
  children,
}: SymptomFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value: answer = EMPTY_ANSWER, onChange },
    fieldState: { error },
  } = useController<CheckInFormValues, `${AnswersPath}.${SymptomCode}`>({
    name: `${path}.${code}`,
  });
  const errorMessage = useValidationMessage(error);
  const isSeverityMissing = answer.severity === null;
  const symptom = t(`terms.symptoms.${code}`);
  const detailType = DETAIL_TYPES[code];
  const hasHint = code === 'redness' || code === 'expanding_rash' || code === 'facial_weakness';

  function setIsPresent(isPresent: boolean): void {
    const detail = isPresent && answer.detail.trim() === '' ? initialDetail : answer.detail;
    onChange({ ...answer, isPresent, detail });
  }

  return (
    <FieldAnchor ref={ref}>
      <SwitchRow
        title={symptom}
        subtitle={hasHint ? t(`checkIn.hints.${code}`) : undefined}
        value={answer.isPresent}
        onChange={setIsPresent}
      />
      {answer.isPresent && (
        <CardBody style={styles.details}>
          <ChipGroup
            variant="segments"
            label={t('checkIn.severity', { symptom })}
            options={SEVERITIES.map((severity) => ({
              value: severity,
              label: `${severity} ${t(`terms.severities.grade${severity}`)}`,
            }))}
            value={answer.severity}
            onChange={(severity) => onChange({ ...answer, severity })}
          />
          <FieldError message={isSeverityMissing ? errorMessage : undefined} />
          {detailType && (
            <TextField
              label={t(`checkIn.details.${detailType}`)}
              inputMode={detailType === 'text' ? 'text' : 'decimal'}
              placeholder={detailType === 'text' ? undefined : t('checkIn.notMeasured')}
              value={answer.detail}
              errorMessage={isSeverityMissing ? undefined : errorMessage}
              onChangeText={(detail) => onChange({ ...answer, detail })}
            />
          )}
          {children}
        </CardBody>
      )}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: 0 },
});
