import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';

const NOTE_ICONS = {
  caution: { name: 'prohibitedFilled', color: 'red' },
  tip: { name: 'tip', color: 'accent' },
} as const;

interface StepNoteProps {
  kind: keyof typeof NOTE_ICONS;
  message: string;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StepNote({ kind, message, isCompact = false, style }: StepNoteProps): ReactElement {
  return (
    <View style={[styles.note, style]}>
      <Icon {...NOTE_ICONS[kind]} size={isCompact ? 18 : 22} />
      <Text variant={isCompact ? 'secondary' : 'body'}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
