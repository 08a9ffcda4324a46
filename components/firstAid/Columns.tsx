import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';

interface ColumnsProps {
  children: ReactNode;
}

/** One column of equal width per child. With large text, the children stack. */
export function Columns({ children }: ColumnsProps): ReactElement {
  const isRow = !useHasLargeText();
  return (
    <View style={[styles.container, isRow && styles.row]}>
      {Children.map(children, (child) => (
        <View style={isRow && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
