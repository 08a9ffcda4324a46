import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import { withPickerSheet } from '@/components/form/withPickerSheet';
import { RADIUS, SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useTheme } from '@/lib/hooks/useTheme';
import type { InlineDateTimePickerProps } from '@/lib/inlineDateTimePicker';

function HtmlDateTimeInput({
  mode,
  title,
  value,
  onChange,
}: InlineDateTimePickerProps): ReactElement {
  const { colors } = useTheme();
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function handleChange(text: string): void {
    const changedParts = { ...parts, [mode]: text };
    const changedValue = parse(
      `${changedParts.date} ${changedParts.time}`,
      'yyyy-MM-dd HH:mm',
      value,
    );
    if (isValid(changedValue)) {
      onChange(changedValue);
    }
  }

  return (
    <input
      type={mode}
      aria-label={title}
      defaultValue={parts[mode]}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        padding: SPACING.lg,
        border: 0,
        borderRadius: RADIUS.thumbnail,
        background: colors.surfaceRaised,
        color: colors.text,
        font: `22px ${FONT_FAMILIES.semiBold}`,
      }}
    />
  );
}

export const BrowserDateTimePicker = withPickerSheet(HtmlDateTimeInput);
