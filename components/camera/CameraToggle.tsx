import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';

interface CameraToggleProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function CameraToggle({ icon, label, isOn, onChange }: CameraToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.toggle}
    >
      <View style={[styles.circle, isOn && styles.activeCircle]}>
        <Icon name={icon} size={24} color={isOn ? 'onAccent' : 'text'} />
      </View>
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toggle: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  activeCircle: { backgroundColor: colors.accent },
}));
