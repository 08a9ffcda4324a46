import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PhotoImage, type PhotoSource } from '@/components/photos/PhotoImage';
import { Button } from '@/components/ui/Button';
import { ListSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { SheetControls } from '@/components/ui/useSheet';
import { RADIUS, SPACING } from '@/constants/layout';
import { getDisplayLabel, isTickLabel, type DisplayedResult } from '@/lib/domain/analysisResult';
import { useOpenTab } from '@/lib/hooks/useOpenTab';
import { formatAnalysisLabel } from '@/lib/i18n/formatAnalysisResult';
import { formatConfidence } from '@/lib/i18n/formatConfidence';

import { ResultPills } from './ResultPills';

interface AnalysisSheetProps {
  sheet: SheetControls;
  result: DisplayedResult;
  image: PhotoSource;
}

/** An attached analysis with its picture at full width. */
export function AnalysisSheet({
  sheet: { sheetState, closeSheet },
  result,
  image,
}: AnalysisSheetProps): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  // Leaving for First aid would discard the form that holds an unsaved analysis.
  const isStored = 'fileUri' in image;

  return (
    <ListSheet {...sheetState} title={formatAnalysisLabel(t, result)}>
      <ScrollView contentContainerStyle={styles.content}>
        <PhotoImage photo={image} description={t('analysis.image')} style={styles.image} />
        <ResultPills result={result} />
        <Text variant="bodyStrong">{formatConfidence(t, result)}</Text>
        <Text>{t(`analysis.insights.${getDisplayLabel(result)}`)}</Text>
        {isStored && !isTickLabel(result.label) && (
          <Button
            variant="secondary"
            icon="search"
            label={t('firstAid.tickOrMole.title')}
            onPress={() => closeSheet(() => router.navigate('/help/tick-or-mole'))}
          />
        )}
        {isStored && (
          <Button
            variant="secondary"
            icon="firstAid"
            label={t('states.openFirstAid')}
            onPress={() => closeSheet(() => openTab('/first-aid'))}
          />
        )}
      </ScrollView>
    </ListSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
  image: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.card },
});
