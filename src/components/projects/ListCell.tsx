import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A `CellRendererComponent` for a FlashList whose data can shrink. The list's `onLayout` captures the item's
 * index, and throws when a late event finds that index removed. This cell calls only its current handler.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
