import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { useHasExtraLargeText } from '@/lib/hooks/useHasLargeText';

import { IconTile } from './IconTile';
import { Text } from './Text';

interface SheetQuestionProps {
  icon: IconName;
  iconColor?: ColorToken;
  title: string;
  message: string;
}

/** The content of a sheet that asks a question. Extra large text takes the room of the icon. */
export function SheetQuestion({
  icon,
  iconColor,
  title,
  message,
}: SheetQuestionProps): ReactElement {
  const hasExtraLargeText = useHasExtraLargeText();
  return (
    <>
      {!hasExtraLargeText && <IconTile icon={icon} size={52} color={iconColor} />}
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
});
