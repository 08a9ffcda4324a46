import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { DateTimePickerProps } from '@/lib/dependencies';
import { useLanguage } from '@/lib/hooks/useLanguage';
import { useTheme } from '@/lib/hooks/useTheme';
import type { Language } from '@/lib/i18n/language';

const PICKER_LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };

/** Sets no maximum date: it would go stale while the sheet is open, and the form validates the value. */
export function IosDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colorScheme, colors } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet isVisible onClose={onCancel}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <NativeDateTimePicker
        key={mode}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        locale={PICKER_LOCALES[language]}
        themeVariant={colorScheme}
        accentColor={colors.accent}
        onValueChange={(_event, changedValue) => setSelectedValue(changedValue)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
