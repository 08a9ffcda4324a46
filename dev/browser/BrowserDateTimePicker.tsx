import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import type { DateTimePickerProps } from '@/lib/dependencies';
import { useTheme } from '@/lib/hooks/useTheme';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [parts, setParts] = useState({
    date: format(value, 'yyyy-MM-dd'),
    time: format(value, 'HH:mm'),
  });
  const pickedValue = parse(`${parts.date} ${parts.time}`, 'yyyy-MM-dd HH:mm', value);
  return (
    <Sheet isVisible onClose={onCancel}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <input
        type={mode}
        aria-label={title}
        value={parts[mode]}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
        style={{
          padding: SPACING.lg,
          border: 0,
          borderRadius: RADIUS.thumbnail,
          background: colors.surfaceRaised,
          color: colors.text,
          font: `22px ${FONT_FAMILIES.semiBold}`,
        }}
      />
      <Button
        label={t('common.done')}
        isDisabled={!isValid(pickedValue)}
        onPress={() => onConfirm(pickedValue)}
      />
    </Sheet>
  );
}
