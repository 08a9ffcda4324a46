import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRecordForm } from '@/components/form/RecordFormContext';
import { LevelIcon } from '@/components/level/LevelIndicators';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import type { Bite } from '@/lib/domain/entities';
import { formatRecordCount } from '@/lib/i18n/formatRecordCount';

import { useCheckInTime, useHasSymptoms } from './useCheckInState';

interface NoSymptomsButtonProps {
  includedBites: Bite[];
}

/** Saves with one tap. It is disabled once a symptom is on. */
export function NoSymptomsButton({ includedBites }: NoSymptomsButtonProps): ReactElement {
  const { t } = useTranslation();
  const { saveForm } = useRecordForm();
  const { isToday } = useCheckInTime();
  const hasSymptoms = useHasSymptoms();
  const label = t(isToday ? 'checkIn.today.noSymptoms' : 'checkIn.pastDay.noSymptoms');
  const saveHint =
    includedBites.length > 1
      ? t('checkIn.savesFor', { recordCount: formatRecordCount(t, includedBites) })
      : t('checkIn.tapToSave');
  const hint = hasSymptoms ? t('checkIn.symptomsSelected') : saveHint;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      disabled={hasSymptoms}
      onPress={saveForm}
      style={styles.button}
    >
      {hasSymptoms ? (
        <Icon name="remove" size={26} color="textSecondary" />
      ) : (
        <LevelIcon level="green" size={26} />
      )}
      <View style={styles.texts}>
        <Text variant="button">{label}</Text>
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      </View>
      {!hasSymptoms && <Icon name="chevronRight" size={16} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
