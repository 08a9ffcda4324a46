import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';

interface ComparisonItemProps {
  /** One or more scenes. They share a row when large text stacks the columns. */
  children: ReactNode;
  title: string;
  text: string;
  pill?: ReactNode;
}

/** Captioned drawings in one of several `Columns`, whose pills line up at the bottom. */
export function ComparisonItem({ children, title, text, pill }: ComparisonItemProps): ReactElement {
  const isRow = useHasLargeText();
  return (
    <View style={styles.item}>
      <View style={[styles.scenes, isRow && styles.row]}>
        {Children.map(children, (scene) => (
          <Thumbnail style={isRow && styles.rowScene}>{scene}</Thumbnail>
        ))}
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {text}
        </Text>
      </View>
      {pill !== undefined && <View style={styles.row}>{pill}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexGrow: 1, gap: SPACING.sm },
  texts: { flexGrow: 1, gap: 2 },
  scenes: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  rowScene: { flex: 1 },
});
