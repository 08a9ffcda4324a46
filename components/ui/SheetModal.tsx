import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { MaxFontScaleContext } from './Text';

/** iOS drops a modal transition that starts while a sheet is still fading out. */
export const MODAL_TRANSITION_MS = 400;

export interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The backdrop of a bottom sheet. A tap on it, or Android's back button, closes the sheet. */
export function SheetModal({ isVisible, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);

  // iOS dismisses a Modal without an event when a notification tap presents another screen.
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', onClose) : undefined),
    [isVisible, navigation, onClose],
  );

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top }]}
      >
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          style={styles.dismissArea}
        />
        {/* A sheet scrolls, so it does not inherit the limit of the bar that opens it. */}
        <MaxFontScaleContext value={undefined}>{children}</MaxFontScaleContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, minHeight: MIN_TOUCH_TARGET },
}));
