import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface InfoCardProps {
  rows: { icon: IconName; title: string; text: string }[];
}

/** Statements whose explanations are too long for the subtitle of a `ListRow`. */
export function InfoCard({ rows }: InfoCardProps): ReactElement {
  return (
    <Card>
      {rows.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.row}>
          <View style={styles.titleLine}>
            <Icon name={icon} size={18} />
            <Text variant="bodyStrong">{title}</Text>
          </View>
          <Text variant="secondary" color="textSecondary">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, padding: SPACING.lg },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
