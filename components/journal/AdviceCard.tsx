import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_COLORS } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { getAdviceBiteId, type OpenAdvice } from '@/lib/domain/openAdvice';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useTheme } from '@/lib/hooks/useTheme';

interface AdviceCardProps {
  advice: OpenAdvice;
  personName: string | null;
}

/** Opens the bite whose detail shows the whole advice. */
export function AdviceCard({ advice, personName }: AdviceCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatShortDate, formatSymptom } = useFormatters();
  const { level } = advice.checkIn;
  const messageGroup = level === 'red' ? 'advice.doctorPromptly' : 'advice.doctorVisit';
  const title =
    personName === null
      ? t(`${messageGroup}.title`)
      : t(`${messageGroup}.titleForPerson`, { name: personName });
  const subtitle = `${formatShortDate(advice.checkIn)} · ${advice.reasons.map(formatSymptom).join(', ')}`;
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={() =>
        router.navigate({ pathname: '/bite/[biteId]', params: { biteId: getAdviceBiteId(advice) } })
      }
      style={[styles.card, { backgroundColor: colors[TONE_COLORS[level].fill] }]}
    >
      <Icon name={level === 'red' ? 'warningFilled' : 'phoneFilled'} size={22} color={level} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">{subtitle}</Text>
      </View>
      <Icon name="chevronRight" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
});
