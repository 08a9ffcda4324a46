import { use, type ReactElement, type Ref } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/lib/hooks/useTheme';

import { ControlLockContext } from './ControlLockContext';
import { FieldError } from './FieldError';
import { MaxFontScaleContext, Text } from './Text';

const BORDER_WIDTH = 1.5;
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
  const isLocked = use(ControlLockContext);
  const maxFontScale = use(MaxFontScaleContext);
  const { fontScale } = useWindowDimensions();
  const { colors } = useTheme();
  const isInvalid = errorMessage !== undefined;
  // On iOS, a React commit while the keyboard opens skips KeyboardStickyView's animation.
  const isFocused = useSharedValue(false);
  const focusStyle = useAnimatedStyle(() => ({ opacity: isFocused.get() ? 1 : 0 }));
  return (
    <View style={styles.field}>
      <Text variant="secondaryStrong">{label}</Text>
      <View>
        <TextInput
          aria-label={label}
          editable={!isLocked}
          accessibilityHint={hint}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          onFocus={() => isFocused.set(true)}
          onBlur={() => isFocused.set(false)}
          style={[
            styles.input,
            inputProps.multiline && [
              styles.multiline,
              { minHeight: MIN_MULTILINE_HEIGHT * fontScale },
            ],
            isInvalid && styles.invalid,
          ]}
          {...inputProps}
        />
        <Animated.View
          testID="focus-border"
          style={[styles.focusBorder, isInvalid && styles.invalid, focusStyle]}
        />
      </View>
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
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surfaceRaised,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: { textAlignVertical: 'top' },
  focusBorder: {
    position: 'absolute',
    inset: 0,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.accent,
    borderRadius: RADIUS.thumbnail,
    pointerEvents: 'none',
  },
  invalid: { borderColor: colors.red },
}));
