import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import type { BiteSummary, Reminder } from '@/lib/domain/entities';
import { getDaysUntilDue } from '@/lib/domain/reminders';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { createThemedStyles } from '@/lib/hooks/useTheme';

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
  openReminders: Reminder[];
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
  const [reminder, ...laterReminders] = openReminders;
  const bite = bites.find(({ id }) => id === reminder?.biteId);
  if (!reminder || !bite) {
    return null;
  }

  const daysUntilDue = getDaysUntilDue(reminder, now);
  const isDue = daysUntilDue <= 0;
  const otherDueCount = laterReminders.filter((later) => getDaysUntilDue(later, now) <= 0).length;
  return (
    <View style={[styles.banner, isDue && styles.dueBanner]}>
      <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        <Icon name={isDue ? 'bellFilled' : 'bell'} size={22} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{getBannerTitle(t, daysUntilDue)}</Text>
          <Text variant="secondary" color="textSecondary">
            {`${t('terms.day', { dayOffset: reminder.dayOffset })} · ${formatBiteTitle(bite)}`}
          </Text>
          {otherDueCount > 0 && (
            <Text variant="label" color="accent">
              {t('reminders.banner.moreDue', { count: otherDueCount })}
            </Text>
          )}
        </View>
      </View>
      {isDue && (
        <Button
          isCompact
          label={t('reminders.banner.action')}
          onPress={() =>
            router.navigate({
              pathname: '/bite/[biteId]/check-in',
              params: { biteId: bite.id, source: 'reminder' },
            })
          }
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
