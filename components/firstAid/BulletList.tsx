import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

const BULLET = '•';

interface BulletListProps {
  items: string[];
  bulletColor?: ColorToken;
}

export function BulletList({ items, bulletColor = 'accent' }: BulletListProps): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {items.map((item) => (
        <View key={item} role="listitem" style={styles.item}>
          <Text aria-hidden variant="bodyStrong" color={bulletColor}>
            {BULLET}
          </Text>
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  item: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
