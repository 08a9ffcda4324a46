import { NavigationContext } from 'expo-router/react-navigation';
import {
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/lib/hooks/useTheme';

import { ControlLockContext } from './ControlLockContext';
import { MaxFontScaleContext } from './Text';
import { Touchable } from './Touchable';

export interface SheetState {
  isVisible: boolean;
  /** The user asks to close the sheet. */
  onClose: () => void;
  /** The sheet has left the screen. iOS drops a modal transition that starts earlier. */
  onClosed?: () => void;
}

export interface SheetProps extends SheetState {
  children: ReactNode;
}

interface MountListenerProps {
  onChange: (isMounted: boolean) => void;
}

function MountListener({ onChange }: MountListenerProps): null {
  useEffect(() => {
    onChange(true);
    return () => onChange(false);
  }, [onChange]);
  return null;
}

/** The backdrop of a bottom sheet. A tap on it, or Android's back button, closes the sheet. */
export function SheetModal({ isVisible, onClose, onClosed, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  // Android has no `onDismiss`, but both platforms unmount the content once the Modal has closed.
  const [isContentMounted, setIsContentMounted] = useState(false);
  const wasContentMountedRef = useRef(false);
  const handleClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (wasContentMountedRef.current && !isContentMounted) {
      handleClosed();
    }
    wasContentMountedRef.current = isContentMounted;
  }, [isContentMounted]);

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
      <MountListener onChange={setIsContentMounted} />
      <ControlLockContext value={!isVisible}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, { paddingTop: insets.top }]}
        >
          <Touchable
            aria-label={t('common.dismiss')}
            onPress={onClose}
            style={styles.dismissArea}
          />
          {/* A sheet's content scrolls, so it does not inherit the limit of the bar that opens it. */}
          <MaxFontScaleContext value={undefined}>{children}</MaxFontScaleContext>
        </KeyboardAvoidingView>
      </ControlLockContext>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1 },
}));
