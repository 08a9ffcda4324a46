import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Language } from '@/lib/i18n/language';
import type { InlineDateTimePickerProps } from '@/lib/inlineDateTimePicker';

const PICKER_LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };

/** Sets no maximum date: it would go stale while the sheet is open, and the form validates the value. */
export function IosDateTimePicker({
  mode,
  value,
  language,
  colorScheme,
  accentColor,
  onChange,
}: InlineDateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      locale={PICKER_LOCALES[language]}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, changedValue) => onChange(changedValue)}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
