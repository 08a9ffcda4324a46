import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeInput } from '@/components/form/DateTimeInput';
import { FieldAnchor } from '@/components/form/FieldAnchor';
import { LevelIcon } from '@/components/level/LevelIndicators';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { getDayOffset } from '@/lib/domain/biteTimes';
import type { CheckInFormValues } from '@/lib/domain/checkInSchema';
import type { BiteDetail } from '@/lib/domain/entities';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import { createThemedStyles } from '@/lib/hooks/useTheme';

interface CheckInHeaderProps {
  bite: BiteDetail;
  isSaving: boolean;
  onSave: () => void;
}

/** The question, the time, and the one-tap answer, which is disabled once a symptom is on. */
export function CheckInHeader({ bite, isSaving, onSave }: CheckInHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useCurrentTime();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<CheckInFormValues, 'at'>({ name: 'at' });
  const severities = useWatch<CheckInFormValues, 'severities'>({ name: 'severities' });
  const hasSymptoms = Object.values(severities).some(Boolean);
  const at = value ?? now;
  const isToday = isSameDay(at, now);
  const todayQuestion =
    bite.personName === null
      ? t('checkIn.question')
      : t('checkIn.questionForPerson', { name: bite.personName });
  const subtitleParts = [
    t('terms.day', { dayOffset: getDayOffset(bite.bittenAt, at) }),
    t(`terms.bodySites.${bite.bodySite}`),
    bite.bodySiteText,
    !isToday && bite.personName,
  ];
  const answerLabel = isToday ? t('checkIn.noSymptomsToday') : t('checkIn.noSymptomsThatDay');
  const answerHint = hasSymptoms ? t('checkIn.symptomsSelected') : t('checkIn.noSymptomsHint');
  return (
    <>
      <View>
        <Text role="heading" variant="title">
          {isToday ? todayQuestion : t('checkIn.questionForPastDay')}
        </Text>
        <Text color="textSecondary">{subtitleParts.filter(Boolean).join(' · ')}</Text>
      </View>
      <FieldAnchor ref={ref}>
        <DateTimeInput
          label={t('checkIn.when')}
          value={at}
          error={fieldState.error}
          onChange={onChange}
        />
      </FieldAnchor>
      <Touchable
        aria-label={answerLabel}
        accessibilityHint={answerHint}
        disabled={isSaving || hasSymptoms}
        onPress={onSave}
        style={styles.answer}
      >
        {hasSymptoms ? (
          <Icon name="remove" size={26} color="textSecondary" />
        ) : (
          <LevelIcon level="green" size={26} />
        )}
        <View style={styles.answerTexts}>
          <Text variant="button">{answerLabel}</Text>
          <Text variant="secondary" color="textSecondary">
            {answerHint}
          </Text>
        </View>
        {!hasSymptoms && <Icon name="chevronRight" size={16} color="textSecondary" />}
      </Touchable>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  answer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  answerTexts: { flex: 1 },
}));
