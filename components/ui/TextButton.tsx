import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
}

/** An action without padding or fill, for card and screen headers. */
export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
