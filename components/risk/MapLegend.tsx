import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { MAP_COLORS } from '@/constants/mapColors';
import { countDistricts, DATASET_YEAR } from '@/lib/domain/risk/districts';
import { useTheme } from '@/lib/hooks/useTheme';

interface MapLegendProps {
  hasPosition: boolean;
}

export function MapLegend({ hasPosition }: MapLegendProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  return (
    <View style={styles.legend}>
      <View style={styles.entry}>
        <View
          style={[styles.swatch, { backgroundColor: MAP_COLORS[colorScheme].designatedFill }]}
        />
        <Text variant="caption" color="textSecondary">
          {t('risk.map.riskDistricts', countDistricts())}
        </Text>
      </View>
      {hasPosition && (
        <View style={styles.entry}>
          <View style={[styles.ring, { borderColor: colors.text }]} />
          <Text variant="caption" color="textSecondary">
            {t('risk.map.position')}
          </Text>
        </View>
      )}
      <Text variant="caption" color="textSecondary">
        {t('risk.map.source', { year: DATASET_YEAR })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  ring: { width: 12, height: 12, borderWidth: 2, borderRadius: 6 },
});
