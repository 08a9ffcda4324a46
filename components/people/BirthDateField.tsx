import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FieldAnchor } from '@/components/form/FieldAnchor';
import { Button } from '@/components/ui/Button';
import { CardBody } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { formatLocalIsoDate } from '@/lib/domain/localDate';
import type { PersonFormValues } from '@/lib/domain/personSchema';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useValidationMessage } from '@/lib/hooks/useValidationMessage';

export function BirthDateField(): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker, getCurrentTime } = useDependencies();
  const { formatDate } = useFormatters();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<PersonFormValues, 'birthDate'>({ name: 'birthDate' });
  const errorMessage = useValidationMessage(fieldState.error);
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const birthDate = value === null ? null : parseISO(value);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerDate(birthDate ?? getCurrentTime());
  }

  function confirmDate(date: Date): void {
    setPickerDate(null);
    onChange(formatLocalIsoDate(date));
  }

  return (
    <FieldAnchor ref={ref}>
      <CardBody style={styles.field}>
        <Text variant="secondaryStrong">{t('people.birthDate')}</Text>
        <View style={styles.row}>
          <Button
            isCompact
            variant="secondary"
            icon="calendar"
            label={birthDate ? formatDate(birthDate) : t('people.addBirthDate')}
            onPress={openPicker}
            style={styles.button}
          />
          {birthDate && (
            <IconButton
              icon="close"
              label={t('people.clearBirthDate')}
              onPress={() => onChange(null)}
            />
          )}
        </View>
        <FieldError message={errorMessage} />
      </CardBody>
      {pickerDate && (
        <DateTimePicker
          mode="date"
          title={t('people.birthDate')}
          value={pickerDate}
          onConfirm={confirmDate}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  button: { flex: 1, justifyContent: 'flex-start' },
});
