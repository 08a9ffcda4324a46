import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/lib/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'surface' | 'danger' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { fill: ColorToken | null; content: ColorToken }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceRaised', content: 'text' },
  surface: { fill: 'surface', content: 'text' },
  danger: { fill: 'red', content: 'onAccent' },
  plain: { fill: null, content: 'accent' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `surface` is the secondary button on a tinted panel. */
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  // Without an icon to replace, a spinner beside the label would widen the button and wrap its row.
  const isLabelHidden = isBusy && !icon;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        !isCompact && styles.large,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={colors[content]}
          style={isLabelHidden && StyleSheet.absoluteFill}
        />
      )}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 20} color={content} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={content}
        align="center"
        style={isLabelHidden && styles.hiddenLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderCurve: 'continuous',
  },
  hiddenLabel: { opacity: 0 },
  large: { minHeight: BUTTON_HEIGHT },
});
