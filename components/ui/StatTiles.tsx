import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

const MIN_TILE_WIDTH = 88;

export interface StatTile {
  icon: IconName;
  value: string;
  label: string;
}

interface StatTilesProps {
  tiles: StatTile[];
}

/** Tiles of equal width, which wrap at large font sizes. */
export function StatTiles({ tiles }: StatTilesProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const tileStyle = [styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      {tiles.map(({ icon, value, label }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={tileStyle}>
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
    maxWidth: '100%',
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
    borderTopWidth: 2,
    borderTopColor: colors.accent,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
}));
