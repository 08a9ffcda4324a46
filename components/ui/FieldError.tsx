import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="alertFilled" size={18} color="red" />
      <Text role="alert" variant="secondaryStrong" color="red">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
