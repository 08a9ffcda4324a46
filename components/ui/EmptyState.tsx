import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsShortWindow } from '@/lib/hooks/useIsShortWindow';

import { Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The actions that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.container}>
      <View style={[styles.illustration, isShortWindow && styles.smallIllustration]}>
        {illustration}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  illustration: { width: 216, maxWidth: '70%', alignItems: 'center', marginBottom: SPACING.sm },
  smallIllustration: { width: 132, marginBottom: SPACING.xs },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.md },
});
