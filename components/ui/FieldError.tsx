import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Icon } from './Icon';
import { Text } from './Text';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  if (message === undefined) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="alertFilled" size={18} color="red" />
      <Text role="alert" aria-live="polite" variant="secondaryStrong" color="red">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
