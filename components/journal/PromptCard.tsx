import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_COLORS } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import type { Level } from '@/lib/domain/entities';
import { useTheme } from '@/lib/hooks/useTheme';

interface PromptCardProps {
  level: Level;
  icon: IconName;
  title: string;
  warning?: string;
  subtitle: string;
  onPress: () => void;
}

/** A card in the colour of `level` that leads to an action which is still open. */
export function PromptCard({
  level,
  icon,
  title,
  warning,
  subtitle,
  onPress,
}: PromptCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={[title, warning, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors[TONE_COLORS[level].fill] }]}
    >
      <Icon name={icon} size={22} color={level} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {warning !== undefined && (
          <Text variant="bodyStrong" color="red">
            {warning}
          </Text>
        )}
        <Text variant="secondary">{subtitle}</Text>
      </View>
      <Icon name="chevronRight" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
});
