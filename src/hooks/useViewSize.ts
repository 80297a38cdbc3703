import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/logic/frameGeometry';

/** `viewSize` is undefined until the first layout. A hidden screen's empty layout keeps the last size. */
export function useViewSize(): { viewSize: Size | undefined; onLayout(event: LayoutChangeEvent): void } {
  const [viewSize, setViewSize] = useState<Size>();
  const onLayout = useCallback(
    ({
      nativeEvent: {
        layout: { width, height },
      },
    }: LayoutChangeEvent) => {
      if (width === 0 || height === 0) return;
      setViewSize((size) => (size?.width === width && size.height === height ? size : { width, height }));
    },
    [],
  );
  return { viewSize, onLayout };
}
