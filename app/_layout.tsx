import { Figtree_300Light } from '@expo-google-fonts/figtree/300Light';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { NavigationTheme } from '@/components/navigation/NavigationTheme';
import { RootStack } from '@/components/navigation/RootStack';

export { CrashScreen as ErrorBoundary } from '@/components/states/CrashScreen';

// A deep link or notification opens above the tabs, so Back always has a target.
export const unstable_settings = { anchor: '(tabs)' };

void preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({
    Figtree_300Light,
    Figtree_400Regular,
    Figtree_600SemiBold,
    Figtree_700Bold,
  });
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <NavigationTheme>
          <RootStack />
        </NavigationTheme>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
