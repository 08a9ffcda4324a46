import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeInput } from '@/components/form/DateTimeInput';
import { FieldAnchor } from '@/components/form/FieldAnchor';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { getDefaultRemovalTime } from '@/lib/domain/biteFormValues';
import type { BiteFormValues } from '@/lib/domain/biteSchema';
import { useDependencies } from '@/lib/hooks/useDependencies';

export function RemovalTimeField(): ReactElement {
  const { t } = useTranslation();
  const { getCurrentTime } = useDependencies();
  const { control, getValues } = useFormContext<BiteFormValues>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'removedAt' });
  if (value === null) {
    return (
      <Button
        isCompact
        variant="secondary"
        icon="clock"
        label={t('biteForm.addRemovalTime')}
        onPress={() => onChange(getDefaultRemovalTime(getValues('bittenAt'), getCurrentTime()))}
      />
    );
  }
  return (
    <FieldAnchor ref={ref}>
      <View style={styles.labelRow}>
        <Text variant="secondaryStrong">{t('terms.removed')}</Text>
        <TextButton
          label={t('biteForm.clear')}
          accessibilityLabel={t('biteForm.clearRemovalTime')}
          onPress={() => onChange(null)}
        />
      </View>
      <DateTimeInput
        label={t('terms.removed')}
        value={value}
        error={fieldState.error}
        onChange={onChange}
      />
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
