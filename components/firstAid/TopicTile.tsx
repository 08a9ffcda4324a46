import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { TopicCard, type Topic } from './TopicCard';

interface TopicTileProps extends Topic {
  onPress: () => void;
}

/** A topic with its drawing above the text. With large text it is a `TopicCard`. */
export function TopicTile(props: TopicTileProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    return <TopicCard {...props} />;
  }

  const { Illustration, title, summary, onPress } = props;
  return (
    <Touchable aria-label={`${title}, ${summary}`} onPress={onPress} style={styles.tile}>
      <Thumbnail>
        <Illustration />
      </Thumbnail>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {summary}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  texts: { gap: 2, padding: SPACING.xs, paddingTop: SPACING.sm },
}));
