import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { DateTimePickerProps } from '@/lib/dependencies';
import { useLanguage } from '@/lib/hooks/useLanguage';
import { useTheme } from '@/lib/hooks/useTheme';
import type { InlineDateTimePickerProps } from '@/lib/inlineDateTimePicker';

/** Presents `InlinePicker` in a sheet that holds the selection until Done confirms it. */
export function withPickerSheet(
  InlinePicker: ComponentType<InlineDateTimePickerProps>,
): ComponentType<DateTimePickerProps> {
  return function PickerSheet({ mode, title, value, onConfirm, onCancel }) {
    const { t } = useTranslation();
    const language = useLanguage();
    const { colorScheme, colors } = useTheme();
    const [selectedValue, setSelectedValue] = useState(value);

    return (
      <Sheet
        isVisible
        onClose={onCancel}
        footer={<Button label={t('common.done')} onPress={() => onConfirm(selectedValue)} />}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <InlinePicker
          key={mode}
          mode={mode}
          title={title}
          value={selectedValue}
          language={language}
          colorScheme={colorScheme}
          accentColor={colors.accent}
          onChange={setSelectedValue}
        />
      </Sheet>
    );
  };
}
