import { Stack } from 'expo-router';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';

import { BottomBar } from './BottomBar';

interface ScreenProps {
  title: string;
  children: ReactNode;
  headerAction?: ReactNode;
  /** The main actions, fixed below the scrolling content. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A stack screen with a native header and scrolling content that stays clear of the keyboard. */
export function Screen({
  title,
  children,
  headerAction,
  footer,
  scrollRef,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const footerSize = useLayoutSize();
  return (
    <View style={styles.screen}>
      <Stack.Screen
        options={{
          title,
          headerRight: headerAction
            ? () => <View style={styles.headerAction}>{headerAction}</View>
            : undefined,
        }}
      />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerSize.height + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.xl + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? <BottomBar onLayout={footerSize.onLayout}>{footer}</BottomBar> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  headerAction: { paddingHorizontal: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
