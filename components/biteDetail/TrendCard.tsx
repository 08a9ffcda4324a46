import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { LevelIcon, LevelPill } from '@/components/level/LevelIndicators';
import { Card, CardHeader } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { getDayOffset } from '@/lib/domain/biteTimes';
import type { BiteDetail } from '@/lib/domain/entities';
import { createThemedStyles, useTheme } from '@/lib/hooks/useTheme';

interface ReminderDotProps {
  isNext: boolean;
}

function ReminderDot({ isNext }: ReminderDotProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={24} height={24}>
      <Circle
        cx={12}
        cy={12}
        r={8.5}
        fill="none"
        strokeWidth={isNext ? 2.5 : 1.5}
        stroke={isNext ? colors.accent : colors.outline}
      />
    </Svg>
  );
}

interface TrendCardProps {
  bite: BiteDetail;
}

/** One dot per check-in, followed by the reminders that are still open. */
export function TrendCard({ bite }: TrendCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openReminders = bite.reminders.filter(({ status }) => status === 'scheduled');
  const dots = [
    ...bite.checkIns.map(({ id, at, level }) => ({
      id,
      level,
      dayOffset: getDayOffset(bite.bittenAt, at),
    })),
    ...openReminders.map(({ id, dayOffset }) => ({ id, level: null, dayOffset })),
  ];
  return (
    <Card>
      <CardHeader
        icon="trend"
        title={t('biteDetail.trend')}
        accessory={<LevelPill level={bite.currentLevel} checkInCount={bite.checkIns.length} />}
      />
      {dots.length > 0 && (
        <ScrollView horizontal contentContainerStyle={styles.dots}>
          {dots.map(({ id, level, dayOffset }, index) => (
            <View
              key={id}
              accessible
              aria-label={`${t('terms.day', { dayOffset })}: ${level ? t(`terms.levels.${level}`) : t('biteDetail.plannedCheckIn')}`}
              style={styles.column}
            >
              <View style={styles.track}>
                <View style={[styles.connector, index === 0 && styles.hidden]} />
                {level ? (
                  <LevelIcon level={level} />
                ) : (
                  <ReminderDot isNext={id === openReminders[0]?.id} />
                )}
                <View style={[styles.connector, index === dots.length - 1 && styles.hidden]} />
              </View>
              <Text variant="caption" color="textSecondary" align="center" style={styles.label}>
                {t('terms.day', { dayOffset })}
              </Text>
            </View>
          ))}
        </ScrollView>
      )}
      <ListRow
        icon="grid"
        title={t('overview.title')}
        onPress={() => router.navigate({ pathname: '/symptoms', params: { biteId: bite.id } })}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { flexGrow: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.lg },
  column: { flexGrow: 1, gap: SPACING.xs },
  track: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 26 },
  connector: { flex: 1, height: 2, backgroundColor: colors.separator },
  hidden: { opacity: 0 },
  label: { paddingHorizontal: SPACING.xs },
}));
