import { useState } from 'react';
import { View } from 'react-native';

/**
 * UIKit shows only the selected tab. expo-router marks the others with `pointerEvents="none"`.
 * A tab mounts on its first selection, because mounting all four takes a third of a test's time.
 */
export function FakeTabScreen({ pointerEvents, children }) {
  const isSelected = pointerEvents !== 'none';
  const [isMounted, setIsMounted] = useState(isSelected);
  if (isSelected && !isMounted) {
    setIsMounted(true);
  }
  return <View aria-hidden={!isSelected}>{isMounted && children}</View>;
}
