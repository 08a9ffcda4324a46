import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '@/lib/dependencies';

/** Opens the dialog once per `mode`. The library's component resets it whenever a callback changes. */
export function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const getValue = useEffectEvent(() => value);
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getValue(),
      is24Hour: true,
      onValueChange: (_event, selectedValue) => handleConfirm(selectedValue),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
