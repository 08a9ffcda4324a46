import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReportScene } from '@/components/illustrations/states/ReportScene';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';

export function ReportIntroduction(): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <View style={!hasLargeText && styles.row}>
      <View style={styles.illustration}>
        <ReportScene />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {t('report.export.heading')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('report.export.introduction')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  illustration: { width: '46%' },
  texts: { flexShrink: 1, gap: SPACING.xs },
});
