import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useTheme } from '@/lib/hooks/useTheme';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control; the native switch only displays `value`. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        accessory={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              trackColor={{ false: colors.outline, true: colors.accent }}
              ios_backgroundColor={colors.outline}
              thumbColor={colors.switchThumb}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
