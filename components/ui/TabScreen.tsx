import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';

import { StatusBarBackdrop } from './StatusBarBackdrop';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

/** The first screen of a tab: a large title instead of a header. */
export function TabScreen({ title, subtitle, children }: TabScreenProps): ReactElement {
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
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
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
});
