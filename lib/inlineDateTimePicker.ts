import type { ColorScheme } from '@/constants/colors';
import type { DateTimePickerProps } from '@/lib/dependencies';
import type { Language } from '@/lib/i18n/language';

/** A date or time picker without a dialog of its own. `withPickerSheet` presents it. */
export interface InlineDateTimePickerProps extends Pick<
  DateTimePickerProps,
  'mode' | 'title' | 'value'
> {
  language: Language;
  colorScheme: ColorScheme;
  accentColor: string;
  onChange: (value: Date) => void;
}
