import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { useHasExtraLargeText } from '@/lib/hooks/useHasLargeText';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  accessory,
  onPress,
  isDestructive = false,
  isDisabled,
}: ListRowProps): ReactElement {
  const hasExtraLargeText = useHasExtraLargeText();
  const content = (
    <>
      {icon && !hasExtraLargeText && (
        <IconTile icon={icon} color={isDestructive ? 'red' : 'accent'} />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDestructive ? 'red' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row}>
        {content}
        {accessory}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={subtitle === undefined ? title : `${title}, ${subtitle}`}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {accessory ?? <Icon name="chevronRight" size={16} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
