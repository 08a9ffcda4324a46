import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Tracks the size of the view that receives `onLayout`. Both values are 0 before the first layout. */
export function useLayoutSize(): LayoutSize {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setWidth(nativeEvent.layout.width);
    setHeight(nativeEvent.layout.height);
  }

  return { width, height, onLayout: handleLayout };
}
