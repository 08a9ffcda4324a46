import type { ComponentType, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { SceneProps } from '@/components/illustrations/Scene';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';

/** Below this window width, times the font scale, a long word does not fit beside the thumbnail. */
const MIN_WIDTH_WITH_THUMBNAIL = 260;

export interface Topic {
  Illustration: ComponentType<SceneProps>;
  title: string;
  summary: string;
}

interface TopicCardProps extends Topic {
  onPress: () => void;
  /** Defined when a press expands the topic in place instead of opening a page. */
  isExpanded?: boolean;
}

export function TopicCard({
  Illustration,
  title,
  summary,
  onPress,
  isExpanded,
}: TopicCardProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasThumbnail = !isExpanded && width >= MIN_WIDTH_WITH_THUMBNAIL * fontScale;
  const expansionIcon = isExpanded ? 'chevronUp' : 'chevronDown';
  return (
    <Touchable
      aria-label={`${title}, ${summary}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.card}
    >
      {hasThumbnail && (
        <Thumbnail style={styles.thumbnail}>
          <Illustration />
        </Thumbnail>
      )}
      <View style={styles.texts}>
        <Text variant="button">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {summary}
        </Text>
      </View>
      <Icon
        name={isExpanded === undefined ? 'chevronRight' : expansionIcon}
        size={16}
        color="textSecondary"
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  thumbnail: { width: '33%', marginRight: SPACING.xs },
  texts: { flex: 1, gap: 2, paddingHorizontal: SPACING.sm, paddingVertical: 2 },
}));
