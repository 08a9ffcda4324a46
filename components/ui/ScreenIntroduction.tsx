import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';

import { Text } from './Text';

interface ScreenIntroductionProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** A compact header for a screen whose content must be visible without scrolling. */
export function ScreenIntroduction({
  illustration,
  title,
  message,
}: ScreenIntroductionProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      {!hasLargeText && <View style={styles.illustration}>{illustration}</View>}
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  illustration: { width: '46%' },
  texts: { flexShrink: 1, gap: SPACING.xs },
});
