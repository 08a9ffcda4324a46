import { use, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { playLightHaptic } from '@/lib/haptics';

import { ControlLockContext } from './ControlLockContext';
import { usePressGuard } from './usePressGuard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a touch target, a pressed state, a haptic and the press guard. */
export function Touchable({
  onPress,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isLocked = use(ControlLockContext);
  const acceptPress = usePressGuard(pressableProps['aria-label'], role);

  /** A programmatic press has no `event`. */
  function handlePress(event?: GestureResponderEvent): void {
    if (!event || acceptPress(event)) {
      playLightHaptic();
      onPress();
    }
  }

  return (
    <Pressable
      role={role}
      disabled={isLocked || disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && !pressableProps['aria-busy'] && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
