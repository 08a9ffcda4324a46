import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BodySiteThumbnail } from '@/components/illustrations/body/BodySiteThumbnail';
import { listStatusPills } from '@/components/level/statusPills';
import { Pill } from '@/components/ui/Pill';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { getBiteTime, isWatched } from '@/lib/domain/biteTimes';
import type { BiteSummary } from '@/lib/domain/entities';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useHasExtraLargeText } from '@/lib/hooks/useHasLargeText';
import { createThemedStyles } from '@/lib/hooks/useTheme';

const THUMBNAIL_SIZE = 68;

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

interface BiteRowProps {
  bite: BiteSummary;
  onPress: () => void;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  accessibilityHint?: string;
  isSelected?: boolean;
}

export function BiteRow({
  bite,
  onPress,
  accessory,
  accessibilityHint,
  isSelected,
}: BiteRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasExtraLargeText = useHasExtraLargeText();
  const now = useCurrentTime();
  const { formatBiteTitle, formatDay, formatRecentDate } = useFormatters();
  const title = formatBiteTitle(bite);
  const date = preventLineBreaks(formatRecentDate(getBiteTime(bite), now));
  const subtitle = [
    t(`terms.biteDates.${bite.timeBasis}`, { date }),
    isWatched(bite, now) && preventLineBreaks(formatDay(bite, now)),
  ]
    .filter(Boolean)
    .join(' · ');
  const pills = listStatusPills(t, bite);
  const labelParts = [title, bite.bodySiteText, subtitle, ...pills.map(({ label }) => label)];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={styles.row}
    >
      {!hasExtraLargeText && (
        <Thumbnail>
          {bite.thumbnailFileUri === null ? (
            <BodySiteThumbnail location={bite} size={THUMBNAIL_SIZE} />
          ) : (
            <PhotoImage photo={{ fileUri: bite.thumbnailFileUri }} style={styles.photo} />
          )}
        </Thumbnail>
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {bite.bodySiteText !== null && (
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {bite.bodySiteText}
          </Text>
        )}
        <Text variant="secondary" color="textSecondary" style={styles.subtitle}>
          {subtitle}
        </Text>
        <View style={styles.pills}>
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </View>
      </View>
      {accessory ?? <Icon name="chevronRight" size={16} color="textSecondary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  photo: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  texts: { flex: 1, alignItems: 'flex-start', marginLeft: SPACING.md, marginRight: SPACING.xs },
  subtitle: { marginBottom: SPACING.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', gap: SPACING.xs },
}));
