import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ForestArtwork } from '@/components/illustrations/hero/ForestArtwork';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { getDayPeriod } from '@/lib/domain/dayPeriod';
import type { BiteSummary } from '@/lib/domain/entities';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useHasExtraLargeText } from '@/lib/hooks/useHasLargeText';
import { useIsShortWindow } from '@/lib/hooks/useIsShortWindow';
import { useOpenTab } from '@/lib/hooks/useOpenTab';
import { createThemedStyles } from '@/lib/hooks/useTheme';

const MAX_CAPTION_FONT_SCALE = 1.5;

interface JournalHeroProps {
  latestBite: BiteSummary | undefined;
  isLoading: boolean;
  /** False when the state below has its own link to First aid. */
  hasFirstAidButton: boolean;
  now: Date;
}

/** Shows the days since `latestBite`, or today's date when there is none. */
export function JournalHero({
  latestBite,
  isLoading,
  hasFirstAidButton,
  now,
}: JournalHeroProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  // The headline would push the open advice off a small screen.
  const isHeadlineOmitted = useHasExtraLargeText() && isShortWindow;
  const openTab = useOpenTab();
  const insets = useSafeAreaInsets();
  const { formatDay, formatShortDate } = useFormatters();
  const biteCaption = t(`journal.since.${latestBite?.timeBasis ?? 'found'}`);
  // While loading, the hidden caption reserves the height of a journal with bites.
  const caption = latestBite || isLoading ? biteCaption : t('journal.noBiteCaption');
  return (
    <View style={[styles.hero, { paddingTop: insets.top + SPACING.md }]}>
      <ForestArtwork dayPeriod={getDayPeriod(now)} />
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading">
          {t('common.tabs.journal')}
        </Text>
        <IconButton
          icon="add"
          size={52}
          color="onAccent"
          fill="accent"
          label={t('biteForm.newTitle')}
          onPress={() => router.navigate('/bite/new')}
        />
      </View>
      {!isHeadlineOmitted && (
        <View aria-hidden={isLoading} style={[styles.headline, isLoading && styles.hidden]}>
          <Text variant="hero">
            {latestBite ? formatDay(latestBite, now) : formatShortDate(now)}
          </Text>
          <Text maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE} style={styles.caption}>
            {caption}
          </Text>
        </View>
      )}
      {hasFirstAidButton ? (
        <Button
          isCompact
          variant="surface"
          icon="firstAidFilled"
          label={t('journal.removeTick')}
          onPress={() => openTab('/first-aid')}
          style={[styles.firstAidButton, isShortWindow && styles.shortWindowButton]}
        />
      ) : (
        <View style={isShortWindow ? styles.shortWindowSpacer : styles.spacer} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { padding: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  headline: { marginTop: -SPACING.md, pointerEvents: 'none' },
  // The sun and the tall spruces take the right third of the artwork.
  caption: { maxWidth: '67%' },
  // Keeps the caption above the trees.
  spacer: { height: 88 },
  shortWindowSpacer: { height: 56 },
  hidden: { opacity: 0 },
  firstAidButton: {
    alignSelf: 'flex-start',
    minHeight: 48,
    marginTop: 40,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: RADIUS.sheet,
  },
  shortWindowButton: { marginTop: SPACING.xl },
}));
