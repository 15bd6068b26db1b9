import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

// Android rounds the two heights to device pixels separately.
const HEIGHT_TOLERANCE = 1;

/** Tells whether the content of the ScrollView that receives `scrollViewProps` is taller than it. */
export function useVerticalOverflow() {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  return {
    hasOverflow: contentHeight > viewportHeight + HEIGHT_TOLERANCE,
    scrollViewProps: {
      onLayout: (event: LayoutChangeEvent) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) => setContentHeight(height),
    },
  };
}
