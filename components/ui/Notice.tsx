import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { useHasExtraLargeText } from '@/lib/hooks/useHasLargeText';
import { useTheme } from '@/lib/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

interface NoticeProps {
  message: string;
  title?: string;
  subtitle?: string;
  tone?: Tone;
  icon?: IconName;
  /** Actions or details below the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  subtitle,
  tone = 'neutral',
  icon = 'info',
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  const isRow = !useHasExtraLargeText();
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <View style={[styles.content, isRow && styles.row]}>
        <Icon name={icon} size={22} color={content} />
        <View style={[styles.texts, isRow && styles.rowTexts]}>
          {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
          {subtitle !== undefined && (
            <Text variant="secondaryStrong" style={styles.subtitle}>
              {subtitle}
            </Text>
          )}
          <Text variant={title === undefined ? 'body' : 'secondary'}>{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
  content: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  texts: { gap: 2 },
  subtitle: { marginBottom: SPACING.xs },
  rowTexts: { flex: 1 },
});
