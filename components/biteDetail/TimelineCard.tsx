import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LevelIcon } from '@/components/level/LevelIndicators';
import { Card, CardHeader } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { getDayOffset } from '@/lib/domain/biteTimes';
import type { BiteDetail, CheckInDetail } from '@/lib/domain/entities';
import { useFormatters } from '@/lib/hooks/useFormatters';

interface TimelineRowProps {
  checkIn: CheckInDetail;
  bittenAt: string;
}

function TimelineRow({ checkIn, bittenAt }: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatSymptom } = useFormatters();
  const day = t('terms.day', { dayOffset: getDayOffset(bittenAt, checkIn.at) });
  const level = t(`terms.levels.${checkIn.level}`);

  function openEditor(): void {
    router.navigate({
      pathname: '/bite/[biteId]/edit-check-in',
      params: { biteId: checkIn.biteId, checkInId: checkIn.id },
    });
  }

  return (
    <Touchable
      accessibilityHint={t('biteDetail.editCheckInHint')}
      onPress={openEditor}
      style={styles.row}
    >
      <LevelIcon level={checkIn.level} size={22} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{`${day} · ${level}`}</Text>
        <Text variant="secondary" color="textSecondary">
          {formatDateTime(checkIn.at)}
        </Text>
        {checkIn.symptoms.map((symptom) => (
          <Text key={symptom.id} variant="secondary">
            {formatSymptom(symptom)}
          </Text>
        ))}
        {checkIn.note !== '' && (
          <Text variant="secondary" color="textSecondary">
            {checkIn.note}
          </Text>
        )}
      </View>
      <Icon name="edit" size={18} color="textSecondary" />
    </Touchable>
  );
}

interface TimelineCardProps {
  bite: BiteDetail;
}

export function TimelineCard({ bite }: TimelineCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader icon="list" title={t('biteDetail.checkIns')} />
      {[...bite.checkIns].reverse().map((checkIn) => (
        <TimelineRow key={checkIn.id} checkIn={checkIn} bittenAt={bite.bittenAt} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
