import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';

import { StatusBarBackdrop } from './StatusBarBackdrop';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  /** Beside the title, or below it when both do not fit on one line. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  children?: ReactNode;
}

/** The first screen of a tab: a large title instead of a header. */
export function TabScreen({
  title,
  titleAccessory,
  subtitle,
  children,
}: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <ScrollView
        // A sheet is a React descendant, whose taps this view would take while the keyboard is open.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + SPACING.xl, paddingBottom: insets.bottom + SPACING.xl },
        ]}
      >
        <View style={styles.titles}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="screenTitle">
              {title}
            </Text>
            {titleAccessory}
          </View>
          {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
        </View>
        {children}
      </ScrollView>
      <StatusBarBackdrop />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  titles: { gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
