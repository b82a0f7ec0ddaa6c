import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

/** Returns the width of the view that is given `onLayout`, or the window's until it is measured. */
export function useLayoutWidth() {
  const window = useWindowDimensions();
  const [layoutWidth, setLayoutWidth] = useState(0);
  return {
    width: layoutWidth || window.width,
    onLayout: (event: LayoutChangeEvent) => setLayoutWidth(event.nativeEvent.layout.width),
  };
}
