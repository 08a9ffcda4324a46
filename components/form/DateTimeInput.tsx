import { useState, type ReactElement } from 'react';
import type { FieldError as FormFieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import type { DateTimePickerProps } from '@/lib/dependencies';
import { applyPickerDate, convertToPickerDate, type Time } from '@/lib/domain/recordedTime';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { createThemedStyles } from '@/lib/hooks/useTheme';
import { useValidationMessage } from '@/lib/hooks/useValidationMessage';

type PickerMode = DateTimePickerProps['mode'];

interface DateTimeInputProps {
  label: string;
  value: Time;
  error: FormFieldError | undefined;
  onChange: (value: Time) => void;
}

/** A date button and a time button. Android has no picker for both at once. */
export function DateTimeInput({ label, value, error, onChange }: DateTimeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DateTimePicker } = useDependencies();
  const { formatMediumDate, formatTime } = useFormatters();
  const errorMessage = useValidationMessage(error);
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
  const parts = [
    { mode: 'date', icon: 'calendar', text: formatMediumDate(value) },
    { mode: 'time', icon: 'clock', text: formatTime(value) },
  ] as const;

  function openPicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setPickerMode(mode);
  }

  function confirmValue(pickedValue: Date): void {
    setPickerMode(null);
    onChange(applyPickerDate(value, pickedValue));
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {parts.map(({ mode, icon, text }) => (
          <Touchable
            key={mode}
            aria-label={`${label}, ${t(`form.${mode}`)}: ${text}`}
            onPress={() => openPicker(mode)}
            style={styles.button}
          >
            <Icon name={icon} size={18} color={error ? 'red' : 'accent'} />
            <Text variant="bodyStrong">{text}</Text>
          </Touchable>
        ))}
      </View>
      <FieldError message={errorMessage} />
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          title={label}
          value={convertToPickerDate(value)}
          onConfirm={confirmValue}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
}));
