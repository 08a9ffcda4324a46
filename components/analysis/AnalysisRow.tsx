import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoImage, type PhotoSource } from '@/components/photos/PhotoImage';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSheet } from '@/components/ui/useSheet';
import { RADIUS, SPACING } from '@/constants/layout';
import type { DisplayedResult } from '@/lib/domain/analysisResult';
import { useHasExtraLargeText } from '@/lib/hooks/useHasLargeText';
import { formatAnalysisLabel } from '@/lib/i18n/formatAnalysisResult';
import { formatConfidence } from '@/lib/i18n/formatConfidence';

import { AnalysisSheet } from './AnalysisSheet';

interface AnalysisRowProps {
  result: DisplayedResult;
  image: PhotoSource;
  date?: string;
  onRemove: () => void;
}

export function AnalysisRow({ result, image, date, onRemove }: AnalysisRowProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const hasExtraLargeText = useHasExtraLargeText();
  const label = formatAnalysisLabel(t, result);
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={t('analysis.attached.openHint')}
        onPress={sheet.openSheet}
        style={styles.summary}
      >
        {!hasExtraLargeText && <PhotoImage photo={image} style={styles.image} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{label}</Text>
          {result.isSizeAnswered && (
            <Text variant="secondary" color="textSecondary">
              {t('analysis.sizeQuestion.answered')}
            </Text>
          )}
          <Text variant="secondary" color="textSecondary">
            {formatConfidence(t, result)}
          </Text>
          {date !== undefined && (
            <Text variant="secondary" color="textSecondary">
              {date}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="delete"
        color="textSecondary"
        label={t('analysis.attached.remove', { label })}
        onPress={onRemove}
      />
      <AnalysisSheet sheet={sheet} result={result} image={image} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  image: { width: 64, height: 64, borderRadius: RADIUS.thumbnail },
  texts: { flex: 1 },
});
