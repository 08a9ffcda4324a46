import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';

interface ToolCardProps {
  title: string;
  summary: string;
  actionLabel: string;
  illustration: ReactNode;
  onPress: () => void;
}

export function ToolCard({
  title,
  summary,
  actionLabel,
  illustration,
  onPress,
}: ToolCardProps): ReactElement {
  const isRow = !useHasLargeText();
  return (
    <Card>
      <Touchable
        aria-label={`${title}, ${summary}`}
        onPress={onPress}
        style={[styles.content, isRow && styles.row]}
      >
        <View style={styles.illustration}>{illustration}</View>
        <View style={[styles.texts, isRow && styles.rowTexts]}>
          <Text variant="heading">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {summary}
          </Text>
          <View style={styles.action}>
            <Text variant="secondaryStrong" color="accent">
              {actionLabel}
            </Text>
            <Icon name="chevronRight" size={14} />
          </View>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 0 },
  illustration: { width: '46%' },
  texts: { gap: SPACING.xs, padding: SPACING.xs },
  rowTexts: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: SPACING.xs },
});
