import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/form/FormTextField';
import { CardBody } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { CheckInFormValues } from '@/lib/domain/checkInSchema';
import { SEVERITIES, type SymptomCode } from '@/lib/domain/entities';

interface SymptomFieldProps {
  code: SymptomCode;
}

export function SymptomField({ code }: SymptomFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<CheckInFormValues, `severities.${SymptomCode}`>({
    name: `severities.${code}`,
    rules: { deps: ['rashDiameter', 'otherText'] },
  });
  const symptom = t(`terms.symptoms.${code}`);
  const hasHint = code === 'redness' || code === 'expanding_rash' || code === 'facial_weakness';
  return (
    <View>
      <SwitchRow
        title={symptom}
        subtitle={hasHint ? t(`checkIn.hints.${code}`) : undefined}
        value={Boolean(field.value)}
        onChange={(isPresent) => field.onChange(isPresent ? 1 : null)}
      />
      {Boolean(field.value) && (
        <CardBody style={styles.details}>
          <ChipGroup
            variant="segments"
            label={t('checkIn.severity', { symptom })}
            options={SEVERITIES.map((severity) => ({
              value: severity,
              label: `${severity} ${t(`terms.severities.grade${severity}`)}`,
            }))}
            value={field.value}
            onChange={field.onChange}
          />
          {code === 'expanding_rash' && (
            <FormTextField
              name="rashDiameter"
              inputMode="decimal"
              label={t('checkIn.rashDiameter')}
              placeholder={t('checkIn.rashDiameterPlaceholder')}
            />
          )}
          {code === 'other' && <FormTextField name="otherText" label={t('checkIn.otherText')} />}
        </CardBody>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: 0 },
});
