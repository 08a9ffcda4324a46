import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LevelIcon } from '@/components/level/LevelIndicators';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { LEVELS, SEVERITIES } from '@/lib/domain/entities';

import { SeverityCell } from './SeverityCell';

export function GridLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      <View style={styles.column}>
        {LEVELS.map((level) => (
          <View key={level} style={styles.entry}>
            <LevelIcon level={level} size={20} />
            <Text variant="caption" color="textSecondary">
              {t(`terms.levels.${level}`)}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.column}>
        {SEVERITIES.map((severity) => (
          <View key={severity} style={styles.entry}>
            <View>
              <SeverityCell severity={severity} />
            </View>
            <Text variant="caption" color="textSecondary">
              {t(`terms.severities.grade${severity}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, padding: SPACING.lg },
  column: { flexGrow: 1, gap: SPACING.xs, maxWidth: '100%' },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 24 },
});
