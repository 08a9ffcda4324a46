import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PhotoImage, type PhotoSource } from '@/components/photos/PhotoImage';
import { Button } from '@/components/ui/Button';
import { ListSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { SheetControls } from '@/components/ui/useSheet';
import { RADIUS, SPACING } from '@/constants/layout';
import type { AnalysisResult } from '@/lib/domain/entities';
import { useOpenTab } from '@/lib/hooks/useOpenTab';
import { formatConfidence } from '@/lib/i18n/formatConfidence';

interface AnalysisSheetProps {
  sheet: SheetControls;
  result: AnalysisResult;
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
    <ListSheet {...sheetState} title={t(`analysis.labels.${result.label}`)}>
      <ScrollView contentContainerStyle={styles.content}>
        <PhotoImage photo={image} description={t('analysis.image')} style={styles.image} />
        <Text variant="bodyStrong">{`${formatConfidence(t, result)} · ${t('analysis.disclaimer')}`}</Text>
        <Text>{t(`analysis.insights.${result.label}`)}</Text>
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
