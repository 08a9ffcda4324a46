import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BiteList } from '@/components/journal/BiteList';
import { JournalHero } from '@/components/journal/JournalHero';
import { JournalStatus } from '@/components/journal/JournalStatus';
import { NoBitesState } from '@/components/states/NoBitesState';
import { ReadErrorState } from '@/components/states/ReadErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { StatusBarBackdrop } from '@/components/ui/StatusBarBackdrop';
import { SPACING } from '@/constants/layout';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import { useIsShortWindow } from '@/lib/hooks/useIsShortWindow';
import { useJournalOverview } from '@/lib/hooks/useJournalOverview';

// A crash stays inside this tab, so that First aid remains reachable.
export { CrashScreen as ErrorBoundary } from '@/components/states/CrashScreen';

export default function JournalScreen(): ReactElement {
  const now = useCurrentTime();
  const { query, loadNextPage } = useJournalOverview();
  const [isScrolled, setIsScrolled] = useState(false);
  const isShortWindow = useIsShortWindow();
  const bites = query.isSuccess ? query.data.bites : [];
  // In a short window, the First aid button of the empty state would need scrolling.
  const hasHeroButton = !query.isError && (query.isPending || bites.length > 0 || isShortWindow);

  const header = (
    <>
      <JournalHero
        latestBite={bites[0]}
        isLoading={query.isPending}
        hasFirstAidButton={hasHeroButton}
        now={now}
      />
      <View style={styles.status}>
        {query.isPending && <LoadingState />}
        {query.isError && <ReadErrorState error={query.error} />}
        {query.isSuccess && bites.length === 0 && (
          <NoBitesState hasFirstAidButton={!hasHeroButton} />
        )}
        {query.isSuccess && <JournalStatus overview={query.data} now={now} />}
      </View>
    </>
  );
  return (
    <>
      <BiteList
        bites={bites}
        now={now}
        header={header}
        isScrolled={isScrolled}
        onEndReached={loadNextPage}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SPACING.xl)}
      />
      {isScrolled && <StatusBarBackdrop />}
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
