import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/lib/hooks/useTheme';

import { FieldError } from './FieldError';
import { Text } from './Text';

const MIN_MULTILINE_HEIGHT = 104;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  hint,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="secondaryStrong">{label}</Text>
      <TextInput
        aria-label={label}
        accessibilityHint={hint}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && [
            styles.multiline,
            { minHeight: MIN_MULTILINE_HEIGHT * fontScale },
          ],
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: { textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.red },
}));
