import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import type { GuideStep } from '@/lib/domain/guides';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { STEP_CONTENT } from './stepContent';
import { StepNote } from './StepNote';
import { translateStep } from './translateStep';

const NUMBER_SIZE = 28;

interface StepListEntryProps {
  step: GuideStep;
  isCurrent: boolean;
  onPress: () => void;
}

export function StepListEntry({ step, isCurrent, onPress }: StepListEntryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isRow = !useHasLargeText();
  const { title, text, caution, tip, announcement } = translateStep(step, t);
  const { Illustration } = STEP_CONTENT[step.id];
  return (
    <Touchable
      aria-label={announcement}
      aria-selected={isCurrent}
      accessibilityHint={t('guides.goToStep')}
      onPress={onPress}
      style={styles.entry}
    >
      <View style={[styles.header, isRow && styles.rowHeader]}>
        <Thumbnail style={isRow && styles.rowThumbnail}>
          <Illustration />
        </Thumbnail>
        <View style={[styles.titles, isRow && styles.rowTitles]}>
          <View
            style={[
              styles.number,
              { minWidth: NUMBER_SIZE * fontScale },
              isCurrent && styles.currentNumber,
            ]}
          >
            <Text variant="secondaryStrong" color={isCurrent ? 'onAccent' : 'accent'}>
              {step.number}
            </Text>
          </View>
          <Text variant="button">{title}</Text>
        </View>
      </View>
      <Text color="textSecondary">{text}</Text>
      {caution !== undefined && <StepNote kind="caution" message={caution} isCompact />}
      {tip !== undefined && <StepNote kind="tip" message={tip} isCompact />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  entry: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  header: { gap: SPACING.md },
  rowHeader: { flexDirection: 'row', alignItems: 'center' },
  rowThumbnail: { width: '38%' },
  titles: { gap: SPACING.xs },
  rowTitles: { flex: 1 },
  number: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSoft,
  },
  currentNumber: { backgroundColor: colors.accent },
}));
