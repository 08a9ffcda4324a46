import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useHasExtraLargeText } from '@/lib/hooks/useHasLargeText';

interface IllustratedRowProps {
  /** Decorative. Large text takes its room. */
  illustration: ReactNode;
  title: string;
  text: string;
}

export function IllustratedRow({ illustration, title, text }: IllustratedRowProps): ReactElement {
  const hasExtraLargeText = useHasExtraLargeText();
  return (
    <View accessible style={styles.row}>
      {!hasExtraLargeText && <View style={styles.illustration}>{illustration}</View>}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  illustration: { width: '36%' },
  texts: { flex: 1, gap: 2 },
});
