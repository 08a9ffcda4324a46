import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import type { DraftAnalysis } from '@/lib/domain/photo';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { formatAnalysisLabel } from '@/lib/i18n/formatAnalysisResult';

import { ResultPills } from './ResultPills';

interface ResultHeadingProps {
  analysis: DraftAnalysis;
}

export function ResultHeading({ analysis }: ResultHeadingProps): ReactElement {
  const { t } = useTranslation();
  const title = formatAnalysisLabel(t, analysis);
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <PhotoImage photo={analysis} description={t('analysis.image')} style={styles.image} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <ResultPills result={analysis} style={styles.pills} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  image: { width: '32%', aspectRatio: 1, borderRadius: RADIUS.sheet },
  pills: { alignSelf: 'stretch', justifyContent: 'center' },
});
