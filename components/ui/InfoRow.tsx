import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';

import { Icon } from './Icon';
import { Text } from './Text';

interface InfoRowProps {
  icon: IconName;
  title: string;
  text: string;
}

/** A statement with an explanation that is too long for the subtitle of a `ListRow`. */
export function InfoRow({ icon, title, text }: InfoRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.titleLine}>
        <Icon name={icon} size={18} />
        <Text variant="bodyStrong">{title}</Text>
      </View>
      <Text variant="secondary" color="textSecondary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, padding: SPACING.lg },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
