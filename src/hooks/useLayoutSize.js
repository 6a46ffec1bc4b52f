import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** Returns a view's size and its `onLayout` handler. The size is the window's until the first layout. */
export function useLayoutSize() {
  const windowSize = useWindowDimensions();
  const [layout, setLayout] = useState(null);
  const { width, height } = layout ?? windowSize;
  return [{ width, height }, ({ nativeEvent }) => setLayout(nativeEvent.layout)];
}
