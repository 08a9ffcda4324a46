import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { listDuePersons, type OpenReminder } from '@/lib/domain/duePersons';
import type { BiteSummary } from '@/lib/domain/entities';
import { getDaysUntilDue, isDue } from '@/lib/domain/reminders';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { createThemedStyles } from '@/lib/hooks/useTheme';
import { formatPersonRecords } from '@/lib/i18n/formatRecordCount';

const MIN_SUMMARY_WIDTH = 190;

function getBannerTitle(t: TFunction, daysUntilDue: number): string {
  if (daysUntilDue < 0) {
    return t('reminders.banner.overdue');
  }
  return daysUntilDue === 0
    ? t('reminders.banner.today')
    : t('reminders.banner.upcoming', { count: daysUntilDue });
}

interface ReminderBannerProps {
  bites: BiteSummary[];
  /** Earliest first. */
  openReminders: OpenReminder[];
  now: Date;
}

export function ReminderBanner({
  bites,
  openReminders,
  now,
}: ReminderBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { formatBiteTitle } = useFormatters();
  const [firstReminder] = openReminders;
  const firstBite = bites.find(({ id }) => id === firstReminder?.biteId);
  if (!firstReminder || !firstBite) {
    return null;
  }

  const daysUntilDue = getDaysUntilDue(firstReminder, now);
  const isAnyoneDue = isDue(firstReminder, now);
  const persons = listDuePersons(openReminders, isAnyoneDue ? now : new Date(firstReminder.dueAt));
  const subtitle =
    persons.flatMap(({ biteIds }) => biteIds).length === 1
      ? `${t('terms.day', { dayOffset: firstReminder.dayOffset })} · ${formatBiteTitle(firstBite)}`
      : persons
          .map(({ personName, biteIds }) =>
            formatPersonRecords(
              t,
              personName,
              bites.filter(({ id }) => biteIds.includes(id)),
            ),
          )
          .join(', ');
  return (
    <View style={[styles.banner, isAnyoneDue && styles.dueBanner]}>
      <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        <Icon name={isAnyoneDue ? 'bellFilled' : 'bell'} size={22} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{getBannerTitle(t, daysUntilDue)}</Text>
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        </View>
      </View>
      {isAnyoneDue && (
        <Button
          isCompact
          label={t('reminders.banner.action')}
          onPress={() => router.navigate('/check-in')}
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  dueBanner: { backgroundColor: colors.accentSoft },
  // The action fills a line of its own once it wraps; until then the summary takes the free width.
  summary: {
    flexDirection: 'row',
    flexGrow: 100,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
  },
  action: { flexGrow: 1 },
  texts: { flex: 1 },
}));
