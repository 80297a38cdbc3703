import { type RefObject, useCallback, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, TextInput, View } from 'react-native';

/** Centres the focused field in a scroll view, and again whenever the keyboard changes the viewport's height. */
export function useFocusedFieldScroll(scrollViewRef: RefObject<ScrollView | null>) {
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<TextInput>(null);
  const viewportHeightRef = useRef(0);

  const revealField = useCallback(
    (field: TextInput | null) => {
      focusedFieldRef.current = field;
      const content = contentRef.current;
      if (!field?.isFocused() || !content) return;
      // `measure`, unlike `measureLayout`, includes the transforms by which the lane rows are positioned.
      content.measure((_x, _y, _width, _height, _pageX, contentPageY) => {
        field.measure((_x, _y, _width, fieldHeight, _pageX, fieldPageY) => {
          const y = fieldPageY - contentPageY - (viewportHeightRef.current - fieldHeight) / 2;
          scrollViewRef.current?.scrollTo({ y: Math.max(0, y) });
        });
      });
    },
    [scrollViewRef],
  );

  function onViewportLayout(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    revealField(focusedFieldRef.current);
  }

  return { contentRef, revealField, onViewportLayout };
}
