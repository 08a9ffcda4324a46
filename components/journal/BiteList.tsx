import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { hasWatchEnded } from '@/lib/domain/biteTimes';
import type { BiteSummary } from '@/lib/domain/entities';
import { groupBy } from '@/lib/domain/groupBy';

import { BiteRow } from './BiteRow';

/** How far beyond the window rows are rendered, in points. */
const DRAW_DISTANCE = 250;

type SectionName = 'watching' | 'earlier';
type ListItem = SectionName | BiteSummary;

function buildListItems(bites: BiteSummary[], now: Date): ListItem[] {
  const sections = groupBy(bites, (bite): SectionName =>
    hasWatchEnded(bite, now) ? 'earlier' : 'watching',
  );
  return [...sections].flatMap(([sectionName, sectionBites]) => [sectionName, ...sectionBites]);
}

interface SectionHeaderProps {
  sectionName: SectionName;
  hasOverviewLink: boolean;
}

function SectionHeader({ sectionName, hasOverviewLink }: SectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.sectionHeader}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.sectionTitle}>
        {t(`journal.sections.${sectionName}`)}
      </Text>
      {hasOverviewLink && (
        <TextButton label={t('overview.title')} onPress={() => router.navigate('/symptoms')} />
      )}
    </View>
  );
}

function renderListItem({ item, index }: { item: ListItem; index: number }): ReactElement {
  if (typeof item === 'string') {
    return <SectionHeader sectionName={item} hasOverviewLink={index === 0} />;
  }
  return (
    <View style={styles.row}>
      <BiteRow
        bite={item}
        onPress={() => router.navigate({ pathname: '/bite/[biteId]', params: { biteId: item.id } })}
      />
    </View>
  );
}

interface BiteListProps {
  /** Newest first. */
  bites: BiteSummary[];
  now: Date;
  header: ReactElement;
  isScrolled: boolean;
  onEndReached: () => void;
  onScroll: FlashListProps<ListItem>['onScroll'];
}

export function BiteList({
  bites,
  now,
  header,
  isScrolled,
  onEndReached,
  onScroll,
}: BiteListProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={buildListItems(bites, now)}
      renderItem={renderListItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      // A new bite appears at the top instead of above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      // FlashList first fills a whole window below the header, which is enough of a buffer.
      drawDistance={isScrolled ? DRAW_DISTANCE : 0}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.md }}
      onEndReached={onEndReached}
      onScroll={onScroll}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.lg + SPACING.xs,
  },
  sectionTitle: { paddingVertical: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
