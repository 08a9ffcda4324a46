import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CardBody, CardHeader } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { TICK_LABELS, type TickLabel } from '@/lib/domain/analysisResult';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { SizeCaption } from './SizeCaption';
import { SizeDrawing } from './SizeDrawing';

interface SizeQuestionProps {
  answer: TickLabel | null;
  onAnswer: (answer: TickLabel | null) => void;
}

/** The user compares the real tick with three life-size drawings, and taps one. */
export function SizeQuestion({ answer, onAnswer }: SizeQuestionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t('analysis.sizeQuestion.title');
  return (
    <Card>
      <CardHeader
        icon="diameter"
        title={title}
        accessory={<Pill label={t('analysis.sizes.trueSize')} />}
      />
      <CardBody>
        <Text variant="secondary" color="textSecondary">
          {t('analysis.sizeQuestion.hint')}
        </Text>
        <View role="radiogroup" aria-label={title} style={styles.options}>
          {TICK_LABELS.map((label) => (
            <Touchable
              key={label}
              role="radio"
              aria-label={`${t(`analysis.sizes.${label}.name`)}, ${t(`analysis.sizes.${label}.length`)}`}
              aria-checked={label === answer}
              onPress={() => onAnswer(label)}
              style={[styles.option, label === answer && styles.selectedOption]}
            >
              <SizeDrawing labels={[label]} />
              <View style={styles.caption}>
                <SizeCaption label={label} />
              </View>
              <View style={styles.indicator}>
                <RadioIndicator isSelected={label === answer} />
              </View>
            </Touchable>
          ))}
        </View>
      </CardBody>
      {answer && (
        <CardBody style={styles.answer}>
          <Text variant="bodyStrong">
            {t('analysis.sizeQuestion.answer', { label: t(`analysis.labels.${answer}`) })}
          </Text>
          <Text>{t(`analysis.insights.${answer}`)}</Text>
          <TextButton label={t('analysis.sizeQuestion.clear')} onPress={() => onAnswer(null)} />
        </CardBody>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', gap: SPACING.xs, marginHorizontal: -SPACING.sm },
  option: {
    flex: 1,
    gap: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.button,
    borderColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  caption: { flexGrow: 1 },
  indicator: { alignItems: 'center', paddingBottom: SPACING.sm },
  answer: { alignItems: 'flex-start', gap: SPACING.xs, paddingBottom: SPACING.xs },
}));
