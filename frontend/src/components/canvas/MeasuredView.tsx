import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import type { Size } from './camera';

/** A browser scrolls an `overflow: hidden` element to a focused child, which would offset the camera. */
const OVERFLOW = (Platform.OS === 'web' ? 'clip' : 'hidden') as ViewStyle['overflow'];

/** Fills its parent and renders `children` once its size is known. */
export function MeasuredView({ children }: { children: (size: Size) => ReactNode }): ReactElement {
  const [size, setSize] = useState<Size>();
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    const { width, height } = nativeEvent.layout;
    // A screen lower in the browser's stack reports a size of zero.
    const isShown = width > 0 && height > 0;
    if (isShown && (width !== size?.width || height !== size.height)) setSize({ width, height });
  };
  return (
    <View style={{ flex: 1, overflow: OVERFLOW }} onLayout={handleLayout}>
      {size && children(size)}
    </View>
  );
}
