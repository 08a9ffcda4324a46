import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useHasExtraLargeText } from '@/lib/hooks/useHasLargeText';

interface AnswerRowProps {
  picture: ReactNode;
  title: string;
  subtitle?: string;
  /** The control that withdraws the answer. */
  action: ReactNode;
}

/** An answer that the guide will pass to the bite form. */
export function AnswerRow({ picture, title, subtitle, action }: AnswerRowProps): ReactElement {
  const isRow = !useHasExtraLargeText();
  return (
    <Card>
      <View style={[styles.content, isRow && styles.row]}>
        {isRow && picture}
        <View style={isRow && styles.rowTexts}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text variant="secondary" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rowTexts: { flex: 1 },
});
