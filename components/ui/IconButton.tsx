import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/layout';
import { useTheme } from '@/lib/hooks/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  fill?: ColorToken;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fill,
  size = MIN_TOUCH_TARGET,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
