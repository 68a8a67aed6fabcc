import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../domain/marks';

/** A view's size, once known. A browser measures a covered screen as zero, which is ignored. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size>();
  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }
  return [size, onLayout] as const;
}
