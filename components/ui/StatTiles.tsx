import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

interface StatTilesProps {
  tiles: { icon: IconName; value: string; label: string }[];
}

export function StatTiles({ tiles }: StatTilesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {tiles.map(({ icon, value, label }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.tile}>
          <Icon name={icon} size={18} />
          <Text variant="button" align="center">
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: '28%',
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: SPACING.md,
    borderTopWidth: 2,
    borderTopColor: colors.accent,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
}));
