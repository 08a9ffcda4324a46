import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Text } from './Text';

interface SectionProps {
  title: string;
  /** An action beside the title. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactElement {
  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  title: { paddingVertical: SPACING.md },
  content: { gap: SPACING.md },
});
