import { View } from 'react-native';

/** UIKit shows only the selected tab. expo-router marks the others with `pointerEvents="none"`. */
export function FakeTabScreen({ pointerEvents, children }) {
  return <View aria-hidden={pointerEvents === 'none'}>{children}</View>;
}
