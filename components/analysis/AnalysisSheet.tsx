import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PhotoImage, type PhotoSource } from '@/components/photos/PhotoImage';
import { ListSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import type { AnalysisResult } from '@/lib/domain/entities';
import { formatConfidence } from '@/lib/i18n/formatConfidence';

interface AnalysisSheetProps {
  isVisible: boolean;
  result: AnalysisResult;
  image: PhotoSource;
  onClose: () => void;
}

/** An attached analysis with its picture at full width. */
export function AnalysisSheet({
  isVisible,
  result,
  image,
  onClose,
}: AnalysisSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSheet isVisible={isVisible} title={t(`analysis.labels.${result.label}`)} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <PhotoImage photo={image} description={t('analysis.image')} style={styles.image} />
        <Text variant="bodyStrong">{`${formatConfidence(t, result)} · ${t('analysis.disclaimer')}`}</Text>
        <Text>{t(`analysis.insights.${result.label}`)}</Text>
      </ScrollView>
    </ListSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
  image: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.card },
});
