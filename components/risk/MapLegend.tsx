import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { MAP_COLORS } from '@/constants/mapColors';
import { DATASET_YEAR, DESIGNATED_COUNT } from '@/lib/domain/risk/districts';
import { useTheme } from '@/lib/hooks/useTheme';

interface MapLegendProps {
  /** What the dot marks, if the map has one. */
  markerLabel?: string;
}

export function MapLegend({ markerLabel }: MapLegendProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  return (
    <View style={styles.legend}>
      <View style={styles.entry}>
        <View
          style={[styles.swatch, { backgroundColor: MAP_COLORS[colorScheme].designatedFill }]}
        />
        <Text variant="caption" color="textSecondary">
          {t('risk.map.riskDistricts', { designatedCount: DESIGNATED_COUNT, year: DATASET_YEAR })}
        </Text>
      </View>
      {markerLabel !== undefined && (
        <View style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: colors.text }]} />
          <Text variant="caption" color="textSecondary">
            {markerLabel}
          </Text>
        </View>
      )}
      <Text variant="caption" color="textSecondary">
        {t('risk.map.hint')}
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
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
