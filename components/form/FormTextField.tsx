import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useValidationMessage } from '@/lib/hooks/useValidationMessage';

type TextFieldName = 'personName' | 'bodySiteText' | 'placeText' | 'lastDoseYear' | 'note';

interface FormTextFieldProps extends TextFieldProps {
  name: TextFieldName;
}

/** A text field bound to the surrounding form. */
export function FormTextField({ name, ...textFieldProps }: FormTextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Record<TextFieldName, string>>({ name });
  const errorMessage = useValidationMessage(fieldState.error);
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      errorMessage={errorMessage}
      {...textFieldProps}
    />
  );
}
