import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BiteList } from '@/components/journal/BiteList';
import { JournalHero } from '@/components/journal/JournalHero';
import { ReminderBanner } from '@/components/journal/ReminderBanner';
import { NoBitesState } from '@/components/states/NoBitesState';
import { ReadErrorState } from '@/components/states/ReadErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { StatusBarBackdrop } from '@/components/ui/StatusBarBackdrop';
import { SPACING } from '@/constants/layout';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import { useBiteSummaries, useOpenReminders } from '@/lib/hooks/useJournalQueries';

// A crash stays inside this tab, so that First aid remains reachable.
export { CrashScreen as ErrorBoundary } from '@/components/states/CrashScreen';

export default function JournalScreen(): ReactElement {
  const now = useCurrentTime();
  const bitesQuery = useBiteSummaries();
  const remindersQuery = useOpenReminders();
  const [isScrolled, setIsScrolled] = useState(false);
  const error = bitesQuery.error ?? remindersQuery.error;
  const isLoaded = bitesQuery.isSuccess && !error;
  const bites = isLoaded ? bitesQuery.data : [];

  const header = (
    <>
      <JournalHero latestBite={bites[0]} isLoading={bitesQuery.isPending} now={now} />
      <View style={styles.status}>
        {bitesQuery.isPending && <LoadingState />}
        {error && <ReadErrorState error={error} />}
        {isLoaded && bites.length === 0 && <NoBitesState />}
        <ReminderBanner bites={bites} openReminders={remindersQuery.data ?? []} now={now} />
      </View>
    </>
  );
  return (
    <>
      <BiteList
        bites={bites}
        now={now}
        header={header}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SPACING.xl)}
      />
      {isScrolled && <StatusBarBackdrop />}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
