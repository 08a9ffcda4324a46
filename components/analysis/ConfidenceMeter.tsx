import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ValueBar } from '@/components/ui/ValueBar';
import { SPACING } from '@/constants/layout';
import { getConfidencePercent } from '@/lib/domain/analysisResult';
import { isBelowNotTickThreshold } from '@/lib/domain/classifier/prediction';
import type { AnalysisResult } from '@/lib/domain/entities';

interface ConfidenceMeterProps {
  result: AnalysisResult;
}

/** `uncertain` has no bar: its confidence can be high, and a full bar would read as reassurance. */
export function ConfidenceMeter({ result }: ConfidenceMeterProps): ReactElement {
  const { t } = useTranslation();
  const percent = getConfidencePercent(result.confidence);
  const isUncertain = result.label === 'uncertain';
  return (
    <CardBody style={styles.body}>
      <View style={styles.row}>
        <Text variant="bodyStrong">{t('analysis.confidence.title')}</Text>
        <Text variant="heading">
          {isUncertain
            ? t('analysis.confidence.tooLow')
            : t('analysis.confidence.percent', { percent })}
        </Text>
      </View>
      {isUncertain ? (
        <Text variant="secondary" color="textSecondary">
          {isBelowNotTickThreshold(result)
            ? t('analysis.confidence.cannotRuleOut')
            : t('analysis.confidence.tooLowDetail', { percent })}
        </Text>
      ) : (
        <ValueBar
          label={t('analysis.confidence.title')}
          value={percent / 100}
          color={result.label === 'not_tick' ? 'outline' : 'accent'}
        />
      )}
    </CardBody>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
