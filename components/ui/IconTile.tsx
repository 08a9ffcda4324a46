import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  color?: ColorToken;
}

export function IconTile({ icon, size = 36, color }: IconTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised },
}));
