import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { useHasExtraLargeText } from '@/lib/hooks/useHasLargeText';

import { IconTile } from './IconTile';
import { Text } from './Text';

interface BenefitListProps {
  benefits: { icon: IconName; text: string }[];
}

/** The short reasons in the explanation that precedes a permission prompt. */
export function BenefitList({ benefits }: BenefitListProps): ReactElement {
  const hasExtraLargeText = useHasExtraLargeText();
  return (
    <View style={styles.list}>
      {benefits.map(({ icon, text }) => (
        <View key={text} style={styles.row}>
          {!hasExtraLargeText && <IconTile icon={icon} />}
          <Text>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, marginBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
